import { range } from 'es-toolkit/math';
import { useController } from 'react-hook-form';

import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { SegmentedControl } from '~/components/SegmentedControl';
import { MAX_STRESS } from '~/domain/records/dailyLog';
import { getText } from '~/i18n/getText';

import type { DailyLogControl } from './DailyLogControl';

/** Pressing the selected level clears it. */
export function StressCard({ control }: { control: DailyLogControl }) {
  const { field } = useController({ control, name: 'stress' });
  const title = getText('records.factors.stress');
  return (
    <Card>
      <CardHeader
        icon="flash"
        title={title}
        titleColor="onSurface"
        detail={getText('dailyLog.stress.hint')}
      />
      <SegmentedControl
        accessibilityLabel={title}
        segments={range(1, MAX_STRESS + 1).map((level) => ({
          value: level,
          label: String(level),
          accessibilityLabel: getText('dailyLog.stress.level', { level }),
        }))}
        value={field.value}
        onChange={(level) => field.onChange(level === field.value ? null : level)}
      />
    </Card>
  );
}

import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { DateField } from '~/components/forms/DateField';
import { SegmentedControl } from '~/components/SegmentedControl';
import { countDays, type DateRange } from '~/domain/calendarDate';
import { EXPORT_PRESETS, type ExportPreset } from '~/features/export/exportPresets';
import { getText } from '~/i18n/getText';

interface Props {
  /** Null for a range that the user picked. */
  preset: ExportPreset | null;
  range: DateRange;
  onSelectPreset: (preset: ExportPreset) => void;
  onChangeRange: (range: DateRange) => void;
}

export function PeriodCard({ preset, range, onSelectPreset, onChangeRange }: Props) {
  const dayCount = countDays(range);
  const isReversed = dayCount === 0;
  return (
    <Card>
      <CardHeader
        icon="calendar"
        title={getText('exporting.period')}
        detail={isReversed ? undefined : getText('common.dayCount', { count: dayCount })}
      />
      <SegmentedControl
        purpose="filter"
        accessibilityLabel={getText('exporting.period')}
        segments={EXPORT_PRESETS.map((value) => ({
          value,
          label: getText(`exporting.presets.${value}`),
        }))}
        value={preset}
        onChange={onSelectPreset}
      />
      <DateField
        label={getText('exporting.from')}
        value={range.from}
        onChange={(from) => onChangeRange({ ...range, from })}
      />
      <DateField
        label={getText('exporting.to')}
        value={range.to}
        onChange={(to) => onChangeRange({ ...range, to })}
        error={isReversed ? getText('exporting.reversedRange') : undefined}
      />
    </Card>
  );
}

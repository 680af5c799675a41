import { AppText } from '~/components/AppText';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { MIN_EPISODES, MIN_FACTOR_DAYS } from '~/domain/analyzeFactor';
import type { DataProgress } from '~/features/triggers/groupTriggerResults';
import { getText } from '~/i18n/getText';

import { LabelledBar } from './LabelledBar';

function formatProgress(count: number, requiredCount: number): string {
  return getText('common.valueOutOf', {
    value: Math.min(count, requiredCount),
    max: requiredCount,
  });
}

export function DataProgressCard({ dayCount, episodeCount }: DataProgress) {
  return (
    <Card>
      <CardHeader icon="search" title={getText('triggers.progress.title')} />
      <AppText variant="title1">{getText('triggers.notEnoughData')}</AppText>
      <Caption>
        {getText('triggers.progress.message', { days: MIN_FACTOR_DAYS, episodes: MIN_EPISODES })}
      </Caption>
      <LabelledBar
        label={getText('triggers.progress.days')}
        value={formatProgress(dayCount, MIN_FACTOR_DAYS)}
        fraction={dayCount / MIN_FACTOR_DAYS}
        color="primary"
      />
      <LabelledBar
        label={getText('triggers.progress.episodes')}
        value={formatProgress(episodeCount, MIN_EPISODES)}
        fraction={episodeCount / MIN_EPISODES}
        color="baseline"
      />
    </Card>
  );
}

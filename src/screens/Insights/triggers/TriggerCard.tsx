import { AppText } from '~/components/AppText';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import type { IconName } from '~/components/Icon';
import type { TriggerResult } from '~/features/triggers/analyzeTriggers';
import {
  describeTriggerResult,
  getEvidenceLevel,
  hasEvidence,
} from '~/features/triggers/describeTriggerResult';
import type { FactorId } from '~/features/triggers/factors';
import { useFormatter } from '~/hooks/useFormatter';

import { EvidenceBadge } from './EvidenceBadge';
import { OutcomeBars } from './OutcomeBars';

const FACTOR_ICONS: Record<FactorId, IconName> = {
  highSodium: 'restaurant',
  moderateSodium: 'restaurant',
  lowSodium: 'restaurant',
  highStress: 'flash',
  highCaffeine: 'cafe',
  alcohol: 'wine',
  shortSleep: 'moon',
  lowWater: 'water',
  muffledHearing: 'volume-low',
  pressureDrop: 'speedometer',
};

/** Only a result with evidence is drawn in colour. */
export function TriggerCard({ result }: { result: TriggerResult }) {
  const { name, sentence, effect, counts, missingData } = describeTriggerResult(
    result,
    useFormatter(),
  );
  const evidenceLevel = getEvidenceLevel(result);
  const directionColor = result.association === 'moreLikely' ? 'episode' : 'primary';
  const accentColor = hasEvidence(result) ? directionColor : null;
  const [beforeEffect, afterEffect] = effect ? sentence.split(effect) : [sentence];
  return (
    <Card>
      <CardHeader
        icon={FACTOR_ICONS[result.factorId]}
        color="onSurfaceVariant"
        title={name}
        accessory={evidenceLevel && <EvidenceBadge level={evidenceLevel} />}
      />
      {missingData ? (
        <Caption>{missingData}</Caption>
      ) : (
        <AppText variant="title3">
          {beforeEffect}
          <AppText variant="title3" color={accentColor ?? 'onSurface'}>
            {effect}
          </AppText>
          {afterEffect}
        </AppText>
      )}
      {counts && <OutcomeBars {...counts} accentColor={accentColor} />}
    </Card>
  );
}

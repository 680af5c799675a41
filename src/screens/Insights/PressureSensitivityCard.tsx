import { useNavigation } from '@react-navigation/native';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { Column } from '~/components/Column';
import { Divider } from '~/components/Divider';
import type { TriggerResult } from '~/features/triggers/analyzeTriggers';
import {
  describeTriggerResult,
  getEvidenceLevel,
  getPressureSensitivityLabel,
  hasEvidence,
} from '~/features/triggers/describeTriggerResult';
import { ForecastSection } from '~/features/weather/ForecastSection';
import { useWeatherState } from '~/features/weather/useWeatherState';
import { isLocationOff } from '~/features/weather/weatherState';
import { WeatherStatusRow } from '~/features/weather/WeatherStatusRow';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';

import { EvidenceBadge } from './triggers/EvidenceBadge';
import { OutcomeBars } from './triggers/OutcomeBars';

/** `result` is that of the `pressureDrop` factor. It stays visible after location is turned off. */
export function PressureSensitivityCard({ result }: { result: TriggerResult }) {
  const navigation = useNavigation();
  const needsLocation = isLocationOff(useWeatherState());
  const { name, sentence, counts, missingData } = describeTriggerResult(result, useFormatter());
  const evidenceLevel = getEvidenceLevel(result);
  if (needsLocation && !counts) return <WeatherStatusRow reason="locationOff" />;
  return (
    <Card>
      <CardHeader
        icon="speedometer"
        color="pressure"
        title={name}
        accessory={evidenceLevel && <EvidenceBadge level={evidenceLevel} />}
      />
      <Column gap="xxs">
        <AppText variant="title1">{getPressureSensitivityLabel(result)}</AppText>
        <Caption>{missingData ?? sentence}</Caption>
      </Column>
      {counts && <OutcomeBars {...counts} accentColor={hasEvidence(result) ? 'pressure' : null} />}
      <Divider />
      {needsLocation ? (
        <Button
          tone="tonal"
          shape="compact"
          label={getText('weather.statuses.locationOff')}
          onPress={() => navigation.navigate('Weather')}
        />
      ) : (
        <ForecastSection />
      )}
    </Card>
  );
}

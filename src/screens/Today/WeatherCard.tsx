import { useNavigation } from '@react-navigation/native';

import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { useWeatherSummary } from '~/features/weather/useWeatherSummary';
import { WeatherReadoutView } from '~/features/weather/WeatherReadoutView';
import { WeatherStatusRow } from '~/features/weather/WeatherStatusRow';
import { getText } from '~/i18n/getText';

export function WeatherCard() {
  const navigation = useNavigation();
  const summary = useWeatherSummary();
  if (summary.kind !== 'reading') return <WeatherStatusRow reason={summary.kind} />;
  return (
    <Card>
      <CardHeader
        icon="speedometer"
        color="pressure"
        title={getText('weather.title')}
        detail={summary.time}
        onPress={() => navigation.navigate('Weather')}
      />
      <WeatherReadoutView readout={summary.readout} />
      {!!summary.staleNote && <Caption variant="footnote">{summary.staleNote}</Caption>}
    </Card>
  );
}

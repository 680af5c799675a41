import { useNavigation } from '@react-navigation/native';

import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import type { DateRange } from '~/domain/calendarDate';
import { PressureChart } from '~/features/weather/PressureChart';
import { useDailyPressure } from '~/features/weather/useDailyPressure';
import { useWeatherState } from '~/features/weather/useWeatherState';
import { isLocationOff } from '~/features/weather/weatherState';
import { WeatherStatusRow } from '~/features/weather/WeatherStatusRow';
import { getText } from '~/i18n/getText';

export function PressureChartCard({ range }: { range: DateRange }) {
  const navigation = useNavigation();
  const weatherState = useWeatherState();
  const values = useDailyPressure(range);
  if (values.length === 0) {
    return <WeatherStatusRow reason={isLocationOff(weatherState) ? 'locationOff' : 'noReadings'} />;
  }
  return (
    <Card>
      <CardHeader
        icon="speedometer"
        color="pressure"
        title={getText('weather.title')}
        onPress={() => navigation.navigate('Weather')}
      />
      <PressureChart values={values} range={range} />
    </Card>
  );
}

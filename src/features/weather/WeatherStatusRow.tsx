import { useNavigation } from '@react-navigation/native';

import { EmptyRow } from '~/components/EmptyRow';
import { getText } from '~/i18n/getText';

import type { WeatherSummary } from './loadWeatherSummary';

interface Props {
  reason: Exclude<WeatherSummary['kind'], 'reading'> | 'noReadings';
}

/** Replaces a weather section that has no data, and opens the screen that can resolve it. */
export function WeatherStatusRow({ reason }: Props) {
  const navigation = useNavigation();
  return (
    <EmptyRow
      icon="speedometer-outline"
      title={getText('weather.title')}
      message={getText(`weather.statuses.${reason}`)}
      onPress={() => navigation.navigate('Weather')}
    />
  );
}

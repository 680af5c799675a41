import { Platform } from 'react-native';

import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import type { WeatherReadout } from '~/features/weather/buildWeatherReadout';
import { formatTrend } from '~/features/weather/formatWeather';
import { requestLocationPermission } from '~/features/weather/refreshWeather';
import { WeatherReadoutView } from '~/features/weather/WeatherReadoutView';
import { useFormatter } from '~/hooks/useFormatter';
import { useRuntime } from '~/hooks/useRuntime';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';

import { PermissionStep } from './PermissionStep';
import type { StepProps } from './StepProps';

const EXAMPLE_PRESSURES_HPA = [1018, 1018.3, 1017.6, 1017.1, 1016.8, 1015.2, 1014];
const EXAMPLE_TREND = { direction: 'falling', changeHpa: -1.2 } as const;

/** It has no humidity or wind, since a barometer measures neither. */
function buildExampleReadout(formatter: Formatter): WeatherReadout {
  return {
    pressure: String(EXAMPLE_PRESSURES_HPA.at(-1)),
    imperialPressure: null,
    trend: { direction: EXAMPLE_TREND.direction, text: formatTrend(EXAMPLE_TREND, formatter) },
    humidity: null,
    wind: null,
    history: EXAMPLE_PRESSURES_HPA.map((value, time) => ({ time, value })),
  };
}

export function LocationStep(stepProps: StepProps) {
  const runtime = useRuntime();
  const formatter = useFormatter();
  return (
    <PermissionStep
      {...stepProps}
      example={
        <Card>
          <CardHeader
            icon="speedometer"
            color="pressure"
            title={getText('weather.title')}
            detail={getText('onboarding.example')}
          />
          <WeatherReadoutView readout={buildExampleReadout(formatter)} />
        </Card>
      }
      title={getText('weather.onboarding.title')}
      message={getText('weather.onboarding.message')}
      assurances={[
        getText('weather.onboarding.coarse'),
        getText('weather.onboarding.foregroundOnly'),
        getText(
          Platform.OS === 'ios'
            ? 'weather.onboarding.motionPrompt'
            : 'weather.onboarding.changeable',
        ),
      ]}
      allowIcon="location"
      allowLabel={getText('weather.turnOnLocation')}
      requestPermission={() => requestLocationPermission(runtime)}
    />
  );
}

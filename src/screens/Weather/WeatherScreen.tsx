import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { LockCard } from '~/components/LockCard';
import { Screen } from '~/components/Screen';
import { TwoColumns } from '~/components/TwoColumns';
import { getTrailingRange } from '~/domain/calendarDate';
import { useTierLimits } from '~/features/entitlement/useTier';
import { ForecastSection } from '~/features/weather/ForecastSection';
import { PressureChart } from '~/features/weather/PressureChart';
import { useDailyPressure } from '~/features/weather/useDailyPressure';
import { useWeatherSummary } from '~/features/weather/useWeatherSummary';
import { WeatherReadoutView } from '~/features/weather/WeatherReadoutView';
import { useCurrentDate } from '~/hooks/useClockValue';
import { getText } from '~/i18n/getText';

import { WeatherProblemBanner } from './WeatherProblemBanner';

const CHART_DAY_COUNT = 30;

export function WeatherScreen() {
  const summary = useWeatherSummary();
  const { canViewTriggers } = useTierLimits();
  const range = getTrailingRange(useCurrentDate(), CHART_DAY_COUNT);
  const dailyPressure = useDailyPressure(range);

  const readings = (
    <>
      <WeatherProblemBanner />
      {summary.kind === 'reading' && (
        <Card>
          <CardHeader
            icon="speedometer"
            color="pressure"
            title={getText('weather.screen.now')}
            detail={summary.time}
          />
          <WeatherReadoutView readout={summary.readout} />
        </Card>
      )}
      {dailyPressure.length > 0 && (
        <Card>
          <CardHeader icon="analytics" color="pressure" title={getText('weather.screen.history')} />
          <PressureChart values={dailyPressure} range={range} />
        </Card>
      )}
    </>
  );
  const forecast = canViewTriggers ? (
    <Card>
      <ForecastSection />
    </Card>
  ) : (
    <LockCard
      icon="speedometer"
      title={getText('weather.screen.lockTitle')}
      message={getText('weather.screen.lockMessage')}
    />
  );

  return (
    <Screen isWide title={getText('weather.title')} back={{ label: getText('common.back') }}>
      <TwoColumns
        first={readings}
        second={
          <>
            {summary.kind === 'reading' && forecast}
            <Card>
              <CardHeader icon="information-circle" title={getText('weather.screen.aboutTitle')} />
              <Caption>{getText('weather.screen.about')}</Caption>
              <Caption>{getText('weather.screen.aboutAltitude')}</Caption>
            </Card>
          </>
        }
      />
    </Screen>
  );
}

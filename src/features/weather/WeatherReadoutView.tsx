import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { Caption } from '~/components/Caption';
import { Sparkline } from '~/components/charts/Sparkline';
import { Column } from '~/components/Column';
import { Divider } from '~/components/Divider';
import { Icon } from '~/components/Icon';
import { Metric } from '~/components/Metric';
import { Row } from '~/components/Row';
import { useScreenLayout } from '~/hooks/useScreenLayout';
import { getText, joinParts } from '~/i18n/getText';

import type { WeatherReadout } from './buildWeatherReadout';
import { WeatherCondition } from './WeatherCondition';

const MIN_SPARKLINE_POINTS = 3;
const SPARKLINE_MIN_SPAN_HPA = 4;
const ARROW_ANGLES = { rising: '-45deg', level: '0deg', falling: '45deg' } as const;

/** The body of a weather card: pressure and its trend, then humidity and wind where known. */
export function WeatherReadoutView({ readout }: { readout: WeatherReadout }) {
  const { pressure, imperialPressure, trend, humidity, wind, history } = readout;
  const { isNarrow } = useScreenLayout();
  return (
    <>
      <Row>
        <Column isFlexible>
          <Metric value={pressure} unit={joinParts(getText('weather.hpa'), imperialPressure)} />
          {trend ? (
            <Row gap="xxs">
              <Column style={{ transform: [{ rotate: ARROW_ANGLES[trend.direction] }] }}>
                <Icon name="arrow-forward" color="pressure" size={18} />
              </Column>
              <AppText variant="subhead" weight="semibold" style={styles.shrinking}>
                {trend.text}
              </AppText>
            </Row>
          ) : (
            <Caption>{getText('weather.noTrend')}</Caption>
          )}
        </Column>
        {!isNarrow && history.length >= MIN_SPARKLINE_POINTS && (
          <Sparkline samples={history} color="pressure" minSpan={SPARKLINE_MIN_SPAN_HPA} />
        )}
      </Row>
      {!!(humidity ?? wind) && (
        <>
          <Divider />
          <Row isSpread>
            {!!humidity && (
              <WeatherCondition
                icon="water-outline"
                label={getText('weather.humidity')}
                value={humidity}
              />
            )}
            {!!wind && (
              <WeatherCondition
                icon="compass-outline"
                label={getText('weather.wind')}
                value={wind}
              />
            )}
          </Row>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });

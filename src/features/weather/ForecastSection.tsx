import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { Caption } from '~/components/Caption';
import { CardHeader } from '~/components/CardHeader';
import { Icon } from '~/components/Icon';
import { Row } from '~/components/Row';
import { useCurrentDate, useCurrentMinuteMs } from '~/hooks/useClockValue';
import { useDeviceValue } from '~/hooks/useDiary';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';

import { buildForecast } from './buildForecast';
import { ForecastChart } from './ForecastChart';
import { forecastValue } from './weatherState';

/** The 7-day pressure forecast, as the children of a Card. */
export function ForecastSection() {
  const forecast = buildForecast(useDeviceValue(forecastValue), {
    nowMs: useCurrentMinuteMs(),
    currentDate: useCurrentDate(),
    formatter: useFormatter(),
  });
  if (!forecast) {
    return (
      <Row>
        <Icon name="calendar-outline" />
        <Caption style={styles.sentence}>{getText('weather.forecast.unavailable')}</Caption>
      </Row>
    );
  }
  const dropSentences = forecast.days.flatMap(({ drop }) => drop?.sentence ?? []);
  return (
    <>
      <CardHeader
        title={getText('weather.forecast.title')}
        titleColor="onSurface"
        detail={getText('weather.hpa')}
      />
      <ForecastChart forecast={forecast} />
      {dropSentences.map((sentence) => (
        <Row key={sentence}>
          <Icon name="arrow-down-circle" color="warning" />
          <AppText variant="subhead" weight="semibold" color="warning" style={styles.sentence}>
            {sentence}
          </AppText>
        </Row>
      ))}
      {!!forecast.noDropSentence && <Caption>{forecast.noDropSentence}</Caption>}
    </>
  );
}

const styles = StyleSheet.create({ sentence: { flexShrink: 1 } });

import { mean } from 'd3-array';

import type { CalendarDate } from '~/domain/calendarDate';
import { getInstantDate } from '~/domain/instant';
import { isPressureDrop, listPressureDays, type PressureDay } from '~/domain/pressure';
import { listObservations, type WeatherSample } from '~/domain/records/weatherSample';
import type { Formatter } from '~/i18n/createFormatter';
import { getText, joinParts } from '~/i18n/getText';

import {
  formatHectopascals,
  formatHumidity,
  formatImperialPressure,
  formatWind,
  type WeatherFormat,
} from './formatWeather';

function describeChange({ dropHpa }: PressureDay, formatter: Formatter): string | null {
  if (dropHpa === null) return null;
  if (dropHpa === 0) return getText('weather.day.unchanged');
  return getText(dropHpa > 0 ? 'weather.day.down' : 'weather.day.up', {
    change: formatter.formatNumber(Math.abs(dropHpa)),
  });
}

/** Returns the means of `date`, or null without a reading. `samples` must include the day before. */
export function describeDayPressure(
  date: CalendarDate,
  samples: readonly WeatherSample[],
  format: WeatherFormat,
) {
  const observations = listObservations(samples);
  const day = listPressureDays(observations).find((candidate) => candidate.date === date);
  if (!day) return null;
  const daySamples = observations.filter(({ observedAt }) => getInstantDate(observedAt) === date);
  const humidityPct = mean(daySamples, (sample) => sample.humidityPct);
  const windKmh = mean(daySamples, (sample) => sample.windKmh);
  const pressure = formatHectopascals(day.meanHpa, format.formatter);
  const conditions = joinParts(
    humidityPct !== undefined &&
      getText('weather.day.humidity', { value: formatHumidity(humidityPct) }),
    windKmh !== undefined &&
      getText('weather.day.wind', { value: formatWind(windKmh, format.units) }),
  );
  return {
    title: joinParts(
      getText('weather.title'),
      getText('weather.hpaValue', { value: pressure }),
      formatImperialPressure(day.meanHpa, format),
    ),
    details: [describeChange(day, format.formatter), conditions].filter(Boolean).join('\n'),
    isDropDay: isPressureDrop(day),
  };
}

import { describeDayPressure } from '~/features/weather/describeDayPressure';
import { createFormatter } from '~/i18n/createFormatter';

import { US_LOCALE } from '../../../dev/fakes/createFakeServices';
import { buildWeatherSample } from '../../support/weatherBuilders';

const format = { formatter: createFormatter(US_LOCALE), units: 'metric' } as const;
const previousDaySample = buildWeatherSample('2027-03-09T12:00:00+01:00', 1016.5);

it('states the daily means and the change from the previous day', () => {
  const samples = [
    previousDaySample,
    buildWeatherSample('2027-03-10T08:00:00+01:00', 1011, { humidityPct: 70, windKmh: 10 }),
    buildWeatherSample('2027-03-10T18:00:00+01:00', 1009, { windKmh: 20 }),
  ];

  expect(describeDayPressure('2027-03-10', samples, format)).toEqual({
    title: 'Air pressure · 1010 hPa',
    details: 'Down 6.5 hPa from the day before\nHumidity 70% · Wind 15 km/h',
    isDropDay: true,
  });
});

it('returns null for a day without a reading', () => {
  expect(describeDayPressure('2027-03-10', [previousDaySample], format)).toBeNull();
});

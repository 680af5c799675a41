import { addCalendarDays, MS_PER_DAY } from '~/domain/calendarDate';
import { buildForecast } from '~/features/weather/buildForecast';
import { createFormatter } from '~/i18n/createFormatter';

import { US_LOCALE } from '../../../dev/fakes/createFakeServices';
import { OTHER_LOCATION } from '../../support/weatherBuilders';

const context = { nowMs: 0, currentDate: '2027-03-17', formatter: createFormatter(US_LOCALE) };

/** The first pressure is that of the day before `context.currentDate`. */
function buildStoredForecast(dailyPressuresHpa: number[]) {
  const samples = dailyPressuresHpa.map((pressureHpa, index) => ({
    observedAt: `${addCalendarDays('2027-03-16', index)}T12:00:00+01:00`,
    pressureHpa,
  }));
  return { fetchedAtMs: 0, location: OTHER_LOCATION, samples };
}

it('marks only drops of 5 hPa or more', () => {
  const forecast = buildForecast(buildStoredForecast([1020, 1015, 1010.1, 1003]), context);

  expect(forecast?.days.map(({ drop }) => drop?.sentence)).toEqual([
    'Drop of 5 hPa expected today',
    undefined,
    'Drop of 7.1 hPa expected Friday',
  ]);
});

it('covers 7 days from the current date', () => {
  const forecast = buildForecast(buildStoredForecast(Array(10).fill(1013)), context);

  expect(forecast?.days.map(({ label }) => label).join()).toBe('Today,Thu,Fri,Sat,Sun,Mon,Tue');
});

it('returns null for an empty forecast', () => {
  expect(buildForecast(buildStoredForecast([]), context)).toBeNull();
});

it('returns null for a forecast that is over a day old', () => {
  const stored = buildStoredForecast([1013, 1013]);

  expect(buildForecast(stored, { ...context, nowMs: MS_PER_DAY + 1 })).toBeNull();
});

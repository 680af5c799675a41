import { addCalendarDays, getTrailingRange, listDates } from '~/domain/calendarDate';

import { buildDailyLog, buildEpisode } from './builders';
import { buildWeatherSample } from './weatherBuilders';

/**
 * Returns `dayCount` logged days that end on 10 March 2027. Every sixth day, from the third, has
 * high sodium and a pressure drop, and an episode starts on the day after it.
 */
export function buildTriggerDiary(dayCount: number) {
  const days = listDates(getTrailingRange('2027-03-10', dayCount)).map((date, index) => ({
    date,
    isTriggerDay: index % 6 === 2,
  }));
  return {
    dailyLogs: days.map(({ date, isTriggerDay }) =>
      buildDailyLog({ date, sodiumLevel: isTriggerDay ? 'high' : 'moderate' }),
    ),
    weatherSamples: days.map(({ date, isTriggerDay }) =>
      buildWeatherSample(`${date}T12:00:00+01:00`, isTriggerDay ? 1005 : 1015),
    ),
    episodes: days
      .filter(({ isTriggerDay }) => isTriggerDay)
      .map(({ date }) => buildEpisode({ startAt: `${addCalendarDays(date, 1)}T08:00:00+01:00` })),
    earChecks: [],
  };
}

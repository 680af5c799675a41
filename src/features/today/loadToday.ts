import { maxBy } from 'es-toolkit/array';

import { DAYS_PER_WEEK, getTrailingRange, type CalendarDate } from '~/domain/calendarDate';
import { listOpenEpisodes } from '~/domain/episodes';
import { getInstantDate, getInstantTime, toEpochMs } from '~/domain/instant';
import type { DailyLog } from '~/domain/records/dailyLog';
import type { EarCheck } from '~/domain/records/earCheck';
import type { Episode } from '~/domain/records/episode';
import { FACTOR_COUNT, listMissingFactors } from '~/features/dailyLog/listMissingFactors';
import { findLatestEarCheck } from '~/features/earCheck/earCheckForm';
import { buildStreak } from '~/features/streak/buildStreak';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';
import { getCurrentDate } from '~/services/clock/Clock';
import { getPreferences } from '~/state/preferences';
import type { Runtime } from '~/state/runtime';

/** Without an episode or an entry in this period, Today shows its first-run prompts. */
const RECENT_ENTRY_WINDOW_DAYS = 90;

export interface TaskStatus {
  headline: string;
  caption: string;
  actionLabel: string;
}

function describeDailyLog(log: DailyLog | undefined): TaskStatus {
  if (!log) {
    return {
      headline: getText('today.dailyLog.notYet'),
      caption: getText('today.dailyLog.prompt'),
      actionLabel: getText('today.dailyLog.start'),
    };
  }
  const missingFactors = listMissingFactors(log);
  const [firstMissingFactor] = missingFactors;
  const count = missingFactors.length;
  const headline = getText('common.valueOutOf', { value: FACTOR_COUNT - count, max: FACTOR_COUNT });
  if (!firstMissingFactor) {
    return {
      headline,
      caption: getText('today.dailyLog.complete'),
      actionLabel: getText('today.dailyLog.edit'),
    };
  }
  return {
    headline,
    caption: getText(`today.dailyLog.${count === 1 ? 'oneMissing' : 'severalMissing'}`, {
      count,
      factor: getText(`records.factors.${firstMissingFactor}`),
    }),
    actionLabel: getText('today.dailyLog.finish'),
  };
}

function describeEarCheck(check: EarCheck | undefined, formatter: Formatter): TaskStatus {
  if (!check) {
    return {
      headline: getText('today.earCheck.notYet'),
      caption: getText('today.earCheck.prompt'),
      actionLabel: getText('today.earCheck.start'),
    };
  }
  return {
    headline: getText('today.earCheck.done'),
    caption: getText('today.earCheck.doneAt', {
      time: formatter.formatTime(getInstantTime(check.takenAt)),
    }),
    actionLabel: getText('today.earCheck.again'),
  };
}

/** Returns the latest episode that ended in the last week without a severity. */
function findUnratedEpisode(episodes: readonly Episode[], currentDate: CalendarDate) {
  const { from } = getTrailingRange(currentDate, DAYS_PER_WEEK);
  return maxBy(
    episodes.filter(
      ({ severity, endAt }) => severity === null && endAt && getInstantDate(endAt) >= from,
    ),
    ({ startAt }) => toEpochMs(startAt),
  );
}

/** Reads the recent episodes and today's own entries, and returns what Today says about them. */
export function loadToday({ diary, services }: Runtime, formatter: Formatter) {
  const currentDate = getCurrentDate(services.clock);
  const episodes = diary.listRecentEpisodes();
  const openEpisodes = listOpenEpisodes(episodes);
  const earChecks = diary.listRecords('earChecks', { from: currentDate, to: currentDate });
  const recentRange = getTrailingRange(currentDate, RECENT_ENTRY_WINDOW_DAYS);
  return {
    currentDate,
    activeEpisode: openEpisodes.at(-1),
    otherOpenEpisodes: openEpisodes.slice(0, -1),
    unratedEpisode: openEpisodes.length > 0 ? undefined : findUnratedEpisode(episodes, currentDate),
    streak: buildStreak(episodes, services.clock.getNowMs()),
    isStreakHidden: getPreferences(diary).isStreakHidden,
    hasEntries:
      episodes.length > 0 ||
      diary.listIds('dailyLogs', recentRange).length > 0 ||
      diary.listIds('earChecks', recentRange).length > 0,
    dailyLog: describeDailyLog(diary.getRecord('dailyLogs', currentDate)),
    earCheck: describeEarCheck(findLatestEarCheck(earChecks), formatter),
  };
}

export type TodayModel = ReturnType<typeof loadToday>;

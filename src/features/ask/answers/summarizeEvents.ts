import { uniqBy } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';

import { countDays, type CalendarDate, type DateRange } from '~/domain/calendarDate';
import { listEpisodesInRange } from '~/domain/episodes';
import { getStartDate, listEpisodeDates } from '~/domain/episodeStatistics';
import { getIdDate } from '~/domain/records/recordTypes';
import { getText } from '~/i18n/getText';
import type { DiaryStore } from '~/state/diaryStore';

import { DAYS_PER_INTERVAL, isEarSymptom, type Intent, type Interval } from '../Query';
import type { AnswerContext } from './AnswerContext';
import { listEntries, listEpisodes, type Entry } from './listEntries';
import type { Summary } from './Summary';
import {
  describeEntryCount,
  describePeriod,
  formatDayCount,
  getEntryNoun,
  joinHeadline,
} from './wording';

/** A rate is stated by month from this length, and by week below it. */
const MONTHLY_RATE_MIN_DAYS = 56;

/** A rate needs a period of this share of its interval, which lets February count as a month. */
const MIN_INTERVAL_SHARE = 0.9;

/** Returns the date of the first episode, daily log or item of `entries`. */
function findDiaryStart(entries: Entry[], diary: DiaryStore): CalendarDate | undefined {
  const firstLogId = diary.listIds('dailyLogs').find((id) => diary.getRecord('dailyLogs', id));
  const dates = [
    ...diary.listRecords('episodes').map(getStartDate),
    ...entries.slice(0, 1).map(({ date }) => date),
    ...(firstLogId ? [getIdDate(firstLogId)] : []),
  ];
  return dates.reduce(
    (earliest, date) => (earliest && earliest < date ? earliest : date),
    dates[0],
  );
}

function countEventDays(
  intent: Intent,
  entries: Entry[],
  range: DateRange,
  context: AnswerContext,
) {
  return intent.subject === 'episode'
    ? listEpisodeDates(listEpisodes(intent, context.diary), range, context.currentDate).length
    : uniqBy(entries, ({ date }) => date).length;
}

/** Returns null when the question asks for no rate, or `dayCount` is too short for one. */
function chooseInterval({ kind, interval }: Intent, dayCount: number): Interval | null {
  if (!interval && kind !== 'average') return null;
  const choice = interval ?? (dayCount >= MONTHLY_RATE_MIN_DAYS ? 'month' : 'week');
  return dayCount >= MIN_INTERVAL_SHARE * DAYS_PER_INTERVAL[choice] ? choice : null;
}

function listEpisodeNotes(intent: Intent, range: DateRange, context: AnswerContext): string[] {
  const count = listEpisodesInRange(
    listEpisodes(intent, context.diary),
    range,
    context.currentDate,
  ).filter((episode) => getStartDate(episode) < range.from).length;
  return [
    ...(count > 0 && !intent.isDayCount ? [getText('ask.notes.startedEarlier', { count })] : []),
    ...(isEarSymptom(intent.symptom) ? [getText('ask.notes.withoutEarChecks')] : []),
  ];
}

/** Counts episodes, doses, ear checks or hearing tests, or gives their rate. */
export function summarizeEvents(
  intent: Intent,
  range: DateRange | null,
  context: AnswerContext,
): Summary {
  const { diary, formatter, currentDate } = context;
  const entries = listEntries(intent, range, diary);
  const period = describePeriod(range, context);
  const formatCount = (count: number) => ({
    value: formatter.formatInteger(count),
    unit: getEntryNoun(intent, count),
  });
  const diaryStart = findDiaryStart(entries, diary);
  const to = range?.to ?? currentDate;
  if (!diaryStart || diaryStart > to) {
    const statement = getText('ask.answers.noEvents', { entries: getEntryNoun(intent, 0), period });
    return { value: null, formatValue: formatCount, statement, notes: [] };
  }

  // The days before the diary began are unknown, so they must not lower a rate.
  const coveredRange = { from: range && range.from > diaryStart ? range.from : diaryStart, to };
  const date = formatter.formatRecentDate(diaryStart, currentDate);
  const notes = [
    ...(coveredRange.from === range?.from ? [] : [getText('ask.notes.diaryStart', { date })]),
    ...(intent.subject === 'episode' ? listEpisodeNotes(intent, coveredRange, context) : []),
    ...(intent.subject === 'dose' ? [getText('ask.notes.withoutSkippedDoses')] : []),
  ];
  const values = { entries: describeEntryCount(intent, entries.length, context), period };

  if (intent.isDayCount) {
    const value = countEventDays(intent, entries, coveredRange, context);
    const formatValue = (count: number) => formatDayCount(count, context);
    const days = joinHeadline(formatValue(value));
    const statement = getText('ask.answers.eventDays', { ...values, days });
    return { value, formatValue, statement, notes };
  }

  const interval = chooseInterval(intent, countDays(coveredRange));
  if (!interval) {
    const statement = getText('ask.answers.events', values);
    if (intent.kind === 'average') notes.push(getText('ask.notes.tooShortForRate'));
    return { value: entries.length, formatValue: formatCount, statement, notes };
  }

  const value = (entries.length * DAYS_PER_INTERVAL[interval]) / countDays(coveredRange);
  const formatValue = (rate: number) => ({
    value: formatter.formatNumber(rate, rate < 0.1 ? 2 : 1),
    unit: getText(`ask.per.${interval}`, { amount: getEntryNoun(intent, round(rate, 1)) }),
  });
  const rate = joinHeadline(formatValue(value));
  return { value, formatValue, statement: getText('ask.answers.rate', { ...values, rate }), notes };
}

import { countBy, uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import type { DateRange } from '~/domain/calendarDate';
import type { DailyValue } from '~/domain/periods';
import { SODIUM_LEVELS } from '~/domain/records/dailyLog';
import { getText } from '~/i18n/getText';

import {
  DAYS_PER_INTERVAL,
  isAmountSubject,
  isEarSymptom,
  type Intent,
  type MeasuredSubject,
} from '../Query';
import type { AnswerContext } from './AnswerContext';
import { listEntries, type Entry } from './listEntries';
import type { Summary } from './Summary';
import {
  describeEntryCount,
  describePeriod,
  formatDayCount,
  formatMeasurement,
  getEntryNoun,
  joinHeadline,
} from './wording';

type MeasuredIntent = Intent & { subject: MeasuredSubject };

/** Says which entries have no value, and so are in no average or total. */
function describeOmitted({ subject }: MeasuredIntent, omittedEntries: Entry[]): string[] {
  const count = omittedEntries.length;
  if (count === 0) return [];
  if (subject === 'severity') return [getText('ask.notes.unrated', { count })];
  if (subject === 'duration') return [getText('ask.notes.open', { count })];
  const countByLevel = countBy(omittedEntries, ({ sodiumLevel }) => String(sodiumLevel));
  const levels = SODIUM_LEVELS.filter((level) => countByLevel[level])
    .map((level) => `${countByLevel[level]} ${getText(`records.sodiumLevels.${level}`)}`)
    .join(', ');
  return [getText('ask.notes.levelOnly', { count, levels })];
}

/** Counts the days or the ear checks with a value above 0. */
function summarizeOccurrences(
  intent: MeasuredIntent,
  entries: Entry[],
  period: string,
  context: AnswerContext,
): Summary {
  const listUnits = (items: Entry[]) =>
    intent.isDayCount ? uniqBy(items, ({ date }) => date) : items;
  const value = listUnits(entries.filter((entry) => entry.value !== 0)).length;
  const formatValue = (count: number) =>
    intent.isDayCount
      ? formatDayCount(count, context)
      : { value: context.formatter.formatInteger(count), unit: getEntryNoun(intent, count) };
  const statement = getText('ask.answers.occurrences', {
    subject: getText(`ask.subjects.${intent.subject}`),
    occurrences: joinHeadline(formatValue(value)),
    entries: describeEntryCount(intent, entries.length, context),
    period,
  });
  return { value, formatValue, statement, notes: [] };
}

/** Gives the average, the total or the occurrences of a subject that has values. */
export function summarizeMeasurements(
  intent: MeasuredIntent,
  range: DateRange | null,
  context: AnswerContext,
): Summary {
  const { kind, subject, interval } = intent;
  const entries = listEntries(intent, range, context.diary);
  const period = describePeriod(range, context);
  const countsOccurrences = intent.isDayCount || (kind === 'count' && isEarSymptom(subject));
  if (countsOccurrences && entries.length > 0) {
    return summarizeOccurrences(intent, entries, period, context);
  }

  const measurements = entries.filter((entry): entry is DailyValue => entry.value !== null);
  const notes = describeOmitted(
    intent,
    entries.filter(({ value }) => value === null),
  );
  const isTotal = kind === 'count' || intent.isTotal;
  const isPerInterval = isAmountSubject(subject) && !isTotal && measurements.length > 1;
  const rateInterval = interval ?? (isPerInterval ? 'day' : undefined);
  const formatValue = (value: number) => {
    const headline = formatMeasurement(subject, value, context);
    if (!rateInterval) return headline;
    return { ...headline, unit: getText(`ask.per.${rateInterval}`, { amount: headline.unit }) };
  };
  const values = { subject: getText(`ask.subjects.${subject}`), period };
  if (measurements.length === 0) {
    return { value: null, formatValue, statement: getText('ask.answers.noValues', values), notes };
  }

  const total = sumBy(measurements, ({ value }) => value);
  const value = isTotal
    ? total
    : (total / measurements.length) * DAYS_PER_INTERVAL[interval ?? 'day'];
  const aggregate = isTotal ? 'total' : 'average';
  const statement = getText(
    `ask.answers.${measurements.length > 1 || interval ? aggregate : 'single'}`,
    {
      ...values,
      value: joinHeadline(formatValue(value)),
      entries: describeEntryCount(intent, measurements.length, context),
    },
  );
  return { value, formatValue, statement, notes };
}

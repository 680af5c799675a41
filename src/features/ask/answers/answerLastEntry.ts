import { maxBy } from 'es-toolkit/array';

import { toDayIndex, type CalendarDate } from '~/domain/calendarDate';
import { getInstantDate, getInstantTime, toEpochMs } from '~/domain/instant';
import type { Answer, AnswerHeadline } from '~/domain/records/question';
import { getText } from '~/i18n/getText';

import { isEarSymptom, isEventSubject, type Query, type Subject } from '../Query';
import type { AnswerContext } from './AnswerContext';
import { listEntries, type Entry } from './listEntries';
import {
  describeEntryCount,
  describePeriod,
  formatMeasurement,
  getEntryNoun,
  joinHeadline,
} from './wording';

function findLatestEntry(entries: Entry[]): Entry | undefined {
  const latestDate = entries.at(-1)?.date;
  return maxBy(
    entries.filter(({ date }) => date === latestDate),
    ({ instant }) => (instant ? toEpochMs(instant) : 0),
  );
}

function formatDateHeadline(date: CalendarDate, { formatter, currentDate }: AnswerContext) {
  const count = toDayIndex(currentDate) - toDayIndex(date);
  return {
    value: formatter.formatRecentDate(date, currentDate),
    unit: count < 0 ? '' : getText('ask.daysAgo', { count }),
    isUnitRelative: true,
  };
}

function formatEntryValue(
  subject: Subject,
  entry: Entry,
  context: AnswerContext,
): AnswerHeadline | null {
  if (isEventSubject(subject)) return null;
  if (entry.value !== null) return formatMeasurement(subject, entry.value, context);
  if (entry.sodiumLevel) {
    return { value: getText(`records.sodiumLevels.${entry.sodiumLevel}`), unit: '' };
  }
  return { value: getText(subject === 'duration' ? 'ask.ongoing' : 'ask.unrated'), unit: '' };
}

/** Answers with the date or the value of the latest entry. */
export function answerLastEntry(query: Query, context: AnswerContext): Answer {
  const { subject, range, isOccurrence } = query;
  const { diary, formatter, currentDate } = context;
  const entries = listEntries(query, range, diary);
  const entry = findLatestEntry(
    isOccurrence ? entries.filter(({ value }) => value !== 0) : entries,
  );
  const values = {
    subject: isEventSubject(subject) ? getEntryNoun(query, 1) : getText(`ask.subjects.${subject}`),
    entries: describeEntryCount(query, entries.length, context),
    period: describePeriod(range, context),
  };
  if (!entry) {
    if (entries.length > 0) return { answer: getText('ask.answers.alwaysZero', values) };
    return isEventSubject(subject)
      ? { answer: getText('ask.answers.noEvents', { ...values, entries: getEntryNoun(query, 0) }) }
      : { answer: getText('ask.answers.noValues', values) };
  }

  const date = entry.instant ? getInstantDate(entry.instant) : entry.date;
  const day = formatter.formatRecentDate(date, currentDate, 'full');
  const time = entry.instant && formatter.formatTime(getInstantTime(entry.instant));
  const valueHeadline = formatEntryValue(subject, entry, context);
  const statement = getText(valueHeadline ? 'ask.answers.lastValue' : 'ask.answers.lastEvent', {
    ...values,
    value: valueHeadline ? joinHeadline(valueHeadline) : '',
    when: time ? getText('ask.dayAndTime', { day, time }) : day,
  });
  const sentences = [
    statement,
    entry.medicationName && getText('ask.notes.medication', { name: entry.medicationName }),
    getText('ask.notes.entryCount', values),
    isEarSymptom(query.symptom) && getText('ask.notes.withoutEarChecks'),
  ];
  return {
    headline: valueHeadline && !isOccurrence ? valueHeadline : formatDateHeadline(date, context),
    answer: sentences.filter(Boolean).join(' '),
  };
}

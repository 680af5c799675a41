import { round } from 'es-toolkit/math';

import { AMOUNT_UNITS, getAmountUnits, toDisplayedAmount } from '~/domain/amountUnits';
import type { DateRange } from '~/domain/calendarDate';
import { MAX_STRESS } from '~/domain/records/dailyLog';
import { MAX_EAR_RATING } from '~/domain/records/earCheck';
import { MAX_SEVERITY } from '~/domain/records/episode';
import type { AnswerHeadline } from '~/domain/records/question';
import { getUnitLabel } from '~/features/dailyLog/formatAmount';
import { getSymptomLabel } from '~/features/episodes/getSymptomLabel';
import { formatDuration } from '~/i18n/formatDuration';
import { getText } from '~/i18n/getText';
import { getPreferences } from '~/state/preferences';

import {
  isAmountSubject,
  isEarSymptom,
  isEventSubject,
  type EventSubject,
  type Intent,
  type MeasuredSubject,
  type Subject,
} from '../Query';
import type { AnswerContext } from './AnswerContext';
import { LOG_FIELDS } from './listEntries';

export function describePeriod(range: DateRange | null, { formatter, currentDate }: AnswerContext) {
  if (!range) return getText('ask.period.wholeDiary');
  const from = formatter.formatRecentDate(range.from, currentDate);
  const to = formatter.formatRecentDate(range.to, currentDate);
  return getText(from === to ? 'ask.period.day' : 'ask.period.range', { from, to });
}

function getEntryType(subject: Subject): EventSubject | 'loggedDay' {
  if (isEventSubject(subject)) return subject;
  if (isEarSymptom(subject)) return 'earCheck';
  return subject === 'severity' || subject === 'duration' ? 'episode' : 'loggedDay';
}

/** Returns the noun for `count` entries, as in `episodes with vertigo`. */
export function getEntryNoun({ subject, symptom }: Intent, count: number): string {
  const entries = getText(`ask.entries.${getEntryType(subject)}`, { count });
  if (!symptom) return entries;
  return getText('ask.withSymptom', { entries, symptom: getSymptomLabel(symptom).toLowerCase() });
}

export function joinHeadline({ value, unit }: AnswerHeadline): string {
  return `${value} ${unit}`.trim();
}

export function describeEntryCount(intent: Intent, count: number, { formatter }: AnswerContext) {
  return joinHeadline({ value: formatter.formatInteger(count), unit: getEntryNoun(intent, count) });
}

export function formatDayCount(count: number, { formatter }: AnswerContext): AnswerHeadline {
  return { value: formatter.formatInteger(count), unit: getText('ask.entries.day', { count }) };
}

/** Formats a stored `value` in the user's unit, with at most one decimal. */
export function formatMeasurement(
  subject: MeasuredSubject,
  value: number,
  { diary, formatter }: AnswerContext,
): AnswerHeadline {
  if (subject === 'duration') return { value: formatDuration(value), unit: '' };
  if (isAmountSubject(subject)) {
    const unit = getAmountUnits(getPreferences(diary))[LOG_FIELDS[subject]];
    const fractionDigits = Math.min(1, AMOUNT_UNITS[unit].fractionDigits);
    const amount = round(toDisplayedAmount(value, unit), fractionDigits);
    return { value: formatter.formatNumber(amount), unit: getUnitLabel(unit, amount) };
  }
  const maxRatings = { severity: MAX_SEVERITY, stress: MAX_STRESS };
  const max = isEarSymptom(subject) ? MAX_EAR_RATING : maxRatings[subject];
  return { value: formatter.formatNumber(value), unit: getText('ask.outOf', { max }) };
}

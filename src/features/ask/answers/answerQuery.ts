import { uniq } from 'es-toolkit/array';

import { countDays, type DateRange } from '~/domain/calendarDate';
import type { Answer, AnswerHeadline } from '~/domain/records/question';
import { getText } from '~/i18n/getText';

import { isEventSubject, type Query } from '../Query';
import type { AnswerContext } from './AnswerContext';
import { answerLastEntry } from './answerLastEntry';
import { summarizeEvents } from './summarizeEvents';
import { summarizeMeasurements } from './summarizeMeasurements';
import type { Summary } from './Summary';
import { joinHeadline } from './wording';

function summarizePeriod(query: Query, range: DateRange | null, context: AnswerContext): Summary {
  const { subject } = query;
  return isEventSubject(subject)
    ? summarizeEvents(query, range, context)
    : summarizeMeasurements({ ...query, subject }, range, context);
}

function isSum({ subject, isDayCount, isTotal, interval }: Query): boolean {
  return !interval && Boolean(isEventSubject(subject) || isDayCount || isTotal);
}

/** Shows both values, earlier first. Returns undefined when a period has none. */
function compareSummaries(earlier: Summary, later: Summary): AnswerHeadline | undefined {
  if (earlier.value === null || later.value === null) return undefined;
  const [from, to] = [earlier.formatValue(earlier.value), later.formatValue(later.value)];
  if (from.value === to.value) return { value: getText('ask.change.same'), unit: joinHeadline(to) };
  return {
    value: getText(later.value > earlier.value ? 'ask.change.up' : 'ask.change.down'),
    unit: getText('ask.change.fromTo', { from: from.value, to: joinHeadline(to) }),
  };
}

function answerComparison(
  query: Query,
  [range, baselineRange]: [DateRange, DateRange],
  context: AnswerContext,
): Answer {
  const earlier = summarizePeriod(query, baselineRange, context);
  const later = summarizePeriod(query, range, context);
  const headline = compareSummaries(earlier, later);
  const dayCounts = { earlier: countDays(baselineRange), later: countDays(range) };
  const hasUnequalPeriods = headline && isSum(query) && dayCounts.earlier !== dayCounts.later;
  const sentences = [
    ...[earlier, later].flatMap(({ statement, notes }) => [statement, ...notes]),
    ...(hasUnequalPeriods ? [getText('ask.notes.unequalPeriods', dayCounts)] : []),
  ];
  return { headline, answer: uniq(sentences).join(' ') };
}

/** Computes the answer to `query` from the diary, in the user's units. */
export function answerQuery(query: Query, context: AnswerContext): Answer {
  const { kind, range, baselineRange } = query;
  if (kind === 'last') return answerLastEntry(query, context);
  if (range && baselineRange) return answerComparison(query, [range, baselineRange], context);
  const { value, formatValue, statement, notes } = summarizePeriod(query, range, context);
  return {
    headline: value === null ? undefined : formatValue(value),
    answer: [statement, ...notes].join(' '),
  };
}

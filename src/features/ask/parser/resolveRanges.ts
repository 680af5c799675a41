import { addCalendarDays, type DateRange } from '~/domain/calendarDate';

import { isAmountSubject, type DateContext, type QueryRanges, type Subject } from '../Query';
import { getCalendarPeriod, getPrecedingPeriod, type Period } from './periods';
import { isPeriod, type Token } from './tokenize';
import { CONNECTOR_PHRASES } from './vocabulary';

/** Returns the periods and their connectors in order, as in `from P to P`. */
function getLayout(tokens: readonly Token[]): string {
  return tokens
    .map((token) => (isPeriod(token) ? 'P' : token))
    .filter((name) => name === 'P' || name in CONNECTOR_PHRASES)
    .join(' ');
}

/** Ends `range` on the current date at the latest. Returns null for a future or reversed range. */
function clampRange({ from, to }: DateRange, { currentDate }: DateContext): DateRange | null {
  const lastDate = to < currentDate ? to : currentDate;
  return from <= lastDate ? { from, to: lastDate } : null;
}

/** Sleep is logged on the waking date. An event of last night could be on either date. */
function resolveLastNight(period: Period, subject: Subject, { currentDate }: DateContext) {
  if (subject === 'sleep') return { from: currentDate, to: currentDate };
  return isAmountSubject(subject) ? period : null;
}

function joinPeriods(layout: string, first: Period, second: Period, context: DateContext) {
  const { currentDate } = context;
  switch (layout) {
    case 'P':
    case 'from P':
      return first;
    case 'P untilNow':
    case 'since P':
    case 'since P untilNow':
    case 'from P untilNow':
      return { from: first.from, to: currentDate };
    case 'after P':
      return { from: addCalendarDays(first.to, 1), to: currentDate };
    case 'P to P':
    case 'from P to P':
    case 'since P to P':
    case 'between P and P':
    case 'between P to P':
      return first.from <= second.from ? { from: first.from, to: second.to } : null;
    case 'P P':
      // The same period twice, as in "last month (February)".
      return first.from === second.from && first.to === second.to ? first : null;
    case 'P and P':
      return addCalendarDays(first.to, 1) === second.from
        ? { from: first.from, to: second.to }
        : null;
    default:
      return null;
  }
}

/** Returns the single range of a question that is not a comparison. */
export function resolveRange(
  tokens: readonly Token[],
  subject: Subject,
  context: DateContext,
): QueryRanges | null {
  const layout = getLayout(tokens);
  const [first, second] = tokens.filter(isPeriod);
  if (!first) return layout === '' || layout === 'untilNow' ? { range: null } : null;
  const joinedRange =
    first.isLastNight && layout === 'P'
      ? resolveLastNight(first, subject, context)
      : joinPeriods(layout, first, second ?? first, context);
  const range = joinedRange && clampRange(joinedRange, context);
  return range && { range };
}

/** Returns the period that a comparison implies when it names only `period`. */
function inferOtherPeriod(tokens: readonly Token[], period: Period, context: DateContext) {
  const layout = getLayout(tokens);
  if (layout === 'P') {
    // "How many more doses today?" and "Do I get more attacks in January?" imply no baseline.
    const isOpenQuestion = (['count', 'which', 'when'] as const).some((tag) =>
      tokens.includes(tag),
    );
    const isHabitual = tokens.includes('present') && period.to < context.currentDate;
    // "Compare the last 2 months" and "this month to my average" mean other baselines.
    const hasOtherBaseline =
      period.unitCount === 2 || tokens.indexOf('average') > tokens.indexOf(period);
    return isOpenQuestion || isHabitual || hasOtherBaseline ? null : getPrecedingPeriod(period);
  }
  const isBaseline =
    /^(than|to|from) P$/.test(layout) || (layout === 'since P' && tokens.includes('change'));
  return isBaseline && period.unitCount === 1 ? getCalendarPeriod(period.unit, 0, context) : null;
}

const TWO_PERIOD_LAYOUT = /^((than|from|between) )?P ((than|to|and|or|from) )*P$/;

/** Returns the later period as `range` and the earlier one as `baselineRange`. */
export function resolveComparedRanges(
  tokens: readonly Token[],
  context: DateContext,
): QueryRanges | null {
  const [first, named] = tokens.filter(isPeriod);
  if (!first || (named && !TWO_PERIOD_LAYOUT.test(getLayout(tokens)))) return null;
  const second = named ?? inferOtherPeriod(tokens, first, context);
  if (!second || first.isLastNight || second.isLastNight) return null;
  // In "March this year vs last year", the second period is not the whole year.
  if ((first.unit === 'year') !== (second.unit === 'year')) return null;
  const [earlier, later] = first.from < second.from ? [first, second] : [second, first];
  const range = clampRange(later, context);
  const baselineRange = clampRange(earlier, context);
  return range && baselineRange && earlier.from !== later.from ? { range, baselineRange } : null;
}

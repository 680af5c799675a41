import { INTERVALS, isEarSymptom, isEventSubject, type Intent, type Subject } from '../Query';
import { CUE_SCOPES, type Cue } from './cueScopes';
import { resolveKind } from './resolveKind';
import { resolveTopic } from './resolveTopic';
import { COUNT_CUES, createTagLookup, UNIT_CUES, type HasAny } from './tagLookup';
import type { Token } from './tokenize';

const CUES = Object.keys(CUE_SCOPES) as Cue[];

/** Returns whether "how many days" or "how many times" asks for a number of days. */
function isDayCount({ kind, subject }: Intent, hasAny: HasAny): boolean {
  if (kind !== 'count' && kind !== 'comparison') return false;
  if (isEventSubject(subject) || isEarSymptom(subject)) return hasAny('days');
  // "How many sleep entries" counts days too, but "how many drinks did I log" does not.
  const countsEntries = hasAny('count') && hasAny('log') && !hasAny('alcohol', ...UNIT_CUES);
  return hasAny('days', 'frequency') || countsEntries;
}

/** Tells "When did I last have caffeine?" from "How much caffeine did I last log?". */
function asksForOccurrence(subject: Subject, hasAny: HasAny): boolean {
  const isConsumed = ['alcohol', 'caffeine', 'water'].includes(subject);
  return isConsumed && !hasAny('log', 'rating', 'amount', 'count');
}

/** Returns false for the combinations of valid cues that ask for what the diary does not hold. */
function isAnswerable(intent: Intent, hasAny: HasAny): boolean {
  const { kind, subject } = intent;
  // "How long do Ménière's attacks last?" and "How long does vertigo last?" are general questions.
  const namesCondition =
    hasAny('disease') ||
    (subject === 'duration' && hasAny('present') && !hasAny('episode', 'duration'));
  if (namesCondition && !hasAny('self', 'period')) return false;
  if (isEventSubject(subject)) {
    if (kind === 'last') return !hasAny('count', 'amount');
    // "Compare my hearing tests" is about their results.
    const isTest = subject === 'hearingTest' || subject === 'earCheck';
    return kind !== 'comparison' || !isTest || hasAny('more', ...COUNT_CUES);
  }
  if (subject === 'severity' || subject === 'duration') {
    return !hasAny('frequency', 'days') && (!hasAny('count') || hasAny('hours'));
  }
  // "How many days was I stressed?" and "When did I last eat salt?" imply a threshold.
  const needsThreshold =
    ['stress', 'sodium', 'sleep'].includes(subject) && !hasAny('log', 'rating');
  if (intent.isDayCount) return !needsThreshold && !hasAny(...UNIT_CUES);
  if (kind === 'last' && hasAny('when')) return !needsThreshold;
  if (hasAny('frequency')) return isEarSymptom(subject) && kind === 'count';
  return !hasAny('count') || hasAny(...UNIT_CUES, 'earCheck') || subject === 'alcohol';
}

function isInScope(cue: Cue, { kind, subject }: Intent): boolean {
  const { kinds, subjects } = CUE_SCOPES[cue];
  return (kinds?.includes(kind) ?? true) && (subjects?.includes(subject) ?? true);
}

/** Returns what `tokens` ask for, or null when no query accounts for all of them. */
export function resolveIntent(tokens: readonly Token[]): Intent | null {
  const hasAny = createTagLookup(tokens);
  const topic = resolveTopic(hasAny);
  const kind = topic && resolveKind(topic.subject, hasAny);
  const [interval, otherInterval] = INTERVALS.filter((name) => hasAny(name));
  if (!kind || otherInterval) return null;
  const intent: Intent = { kind, ...topic };
  if (isDayCount(intent, hasAny)) intent.isDayCount = true;
  if (!isEventSubject(topic.subject)) {
    if (kind === 'comparison' && hasAny('total')) intent.isTotal = true;
    if (kind === 'last' && asksForOccurrence(topic.subject, hasAny)) intent.isOccurrence = true;
  }
  // A measured subject is averaged by day in any case.
  if (interval && (interval !== 'day' || isEventSubject(topic.subject))) intent.interval = interval;
  const areCuesInScope = CUES.every((cue) => !hasAny(cue) || isInScope(cue, intent));
  return areCuesInScope && isAnswerable(intent, hasAny) ? intent : null;
}

import { PRESET_SYMPTOMS } from '~/domain/records/episode';

import {
  INTERVALS,
  isEarSymptom,
  isEventSubject,
  type Intent,
  type QueryKind,
  type Subject,
} from '../Query';
import { CUE_SCOPES, type Cue } from './cueScopes';
import type { Tag } from './phraseIndex';
import { isPeriod, type Token } from './tokenize';
import { SUBJECT_PHRASES, SYMPTOM_PHRASES } from './vocabulary';

type Topic = Pick<Intent, 'subject' | 'symptom'>;

/** Returns whether the question has any of `tags`. `period` stands for any date phrase. */
type HasAny = (...tags: (Tag | 'period')[]) => boolean;

const NAMED_SUBJECTS = Object.keys(SUBJECT_PHRASES) as (keyof typeof SUBJECT_PHRASES)[];
const CUES = Object.keys(CUE_SCOPES) as Cue[];
const COUNT_CUES = ['count', 'frequency', 'days'] as const;
const UNIT_CUES = ['hours', 'mass', 'liquid'] as const;
const RATING_CUES = ['severity', 'howBad', 'worse', 'rating'] as const;

/** In "how long do my attacks usually last", "last" follows its subject and is the verb. */
function retagLastAsVerb(tokens: readonly Token[]): Token[] {
  const asksDuration = tokens.includes('howLong') || tokens.includes('hours');
  const subjectIndex = tokens.findIndex(
    (token) => token === 'episode' || (!isPeriod(token) && token in SYMPTOM_PHRASES),
  );
  return tokens.map((token, index) =>
    token === 'last' && asksDuration && subjectIndex >= 0 && index > subjectIndex
      ? 'howLong'
      : token,
  );
}

function resolveEpisodeSubject(hasAny: HasAny): Subject {
  if (hasAny('duration', 'howLong', 'hours')) return 'duration';
  return hasAny(...RATING_CUES) ? 'severity' : 'episode';
}

/** Ringing, fullness and muffled hearing are both ratings of an ear check and tags of an episode. */
function isAboutEarRating(hasAny: HasAny): boolean {
  if (hasAny('episode')) return false;
  if (hasAny('earCheck', 'loudness', ...RATING_CUES)) return true;
  return !hasAny(...COUNT_CUES) && !(hasAny('last') && hasAny('when') && !hasAny('log'));
}

function resolveTopic(hasAny: HasAny): Topic | null {
  const [subject, otherSubject] = NAMED_SUBJECTS.filter((name) => hasAny(name));
  const [symptom, otherSymptom] = PRESET_SYMPTOMS.filter((name) => hasAny(name));
  if (otherSubject || otherSymptom) return null;
  if (isEarSymptom(symptom) && isAboutEarRating(hasAny)) {
    return !subject || subject === 'earCheck' ? { subject: symptom } : null;
  }
  if (hasAny('room') && symptom !== 'vertigo') return null;
  if (hasAny('ear') && !isEarSymptom(symptom) && subject !== 'earCheck') return null;
  if (subject && subject !== 'episode') return symptom ? null : { subject };
  if (!subject && !symptom) {
    if (hasAny('drink', 'alcoholUnits')) return { subject: 'alcohol' };
    if (!hasAny('severity', 'duration')) return null;
  }
  const episodeSubject = resolveEpisodeSubject(hasAny);
  if (!symptom) return { subject: episodeSubject };
  // An episode's severity and duration describe its vertigo, not its nausea or its ringing.
  const describesEpisode =
    ['vertigo', 'dizziness'].includes(symptom) || (subject && !isEarSymptom(symptom));
  return episodeSubject === 'episode' || describesEpisode
    ? { subject: episodeSubject, symptom }
    : null;
}

function resolveEventKind(subject: Subject, hasAny: HasAny): QueryKind | null {
  if (hasAny(...INTERVALS)) return 'average';
  if (hasAny('average')) return hasAny(...COUNT_CUES, 'period') ? 'average' : null;
  // "How many doses do I have today?" is about the schedule.
  if (subject !== 'episode' && hasAny('present') && !hasAny('log', 'wholeDiary')) {
    return subject !== 'dose' && hasAny(...COUNT_CUES) ? 'count' : null;
  }
  if (hasAny(...COUNT_CUES, 'total')) return 'count';
  return hasAny('period', 'wholeDiary') && !hasAny('what', 'amount') ? 'count' : null;
}

function resolveMeasuredKind(subject: Subject, hasAny: HasAny): QueryKind | null {
  if (hasAny('average', ...INTERVALS)) return 'average';
  if (hasAny('frequency', 'days', 'total')) return 'count';
  if (subject === 'duration' && !hasAny('howLong', 'duration')) return 'count';
  if (hasAny('count') && !hasAny(...UNIT_CUES)) return 'count';
  if (subject === 'alcohol' && !hasAny('amount', 'rating'))
    return hasAny('period') && !(hasAny('what') && !hasAny('alcohol')) ? 'count' : null;
  if (hasAny('period', 'wholeDiary')) return 'average';
  const asksValue = hasAny('amount', 'count', 'duration', 'howLong', 'loudness', ...RATING_CUES);
  // "How much water?" without "I" or a period may be a request for advice.
  const isAboutDiary = hasAny('self', 'rating') || subject === 'duration';
  return asksValue && isAboutDiary ? 'average' : null;
}

function resolveKind(subject: Subject, hasAny: HasAny): QueryKind | null {
  if (hasAny('comparison', 'change', 'more', 'worse', 'than')) return 'comparison';
  if (hasAny('last')) return 'last';
  return isEventSubject(subject)
    ? resolveEventKind(subject, hasAny)
    : resolveMeasuredKind(subject, hasAny);
}

/** Returns whether "how many days" or "how many times" asks for a number of days. */
function isDayCount({ kind, subject }: Intent, hasAny: HasAny): boolean {
  if (kind !== 'count' && kind !== 'comparison') return false;
  if (isEventSubject(subject) || isEarSymptom(subject)) return hasAny('days');
  return (
    hasAny('days', 'frequency') ||
    (hasAny('count') && hasAny('log') && subject !== 'alcohol' && !hasAny(...UNIT_CUES))
  );
}

/** Tells "When did I last have caffeine?" from "How much caffeine did I last log?". */
function asksForOccurrence(subject: Subject, hasAny: HasAny): boolean {
  const isConsumed = ['alcohol', 'caffeine', 'water'].includes(subject);
  return isConsumed && !hasAny('log', 'rating', 'amount', 'count');
}

/** Finds the combinations of valid cues that ask for something that the diary does not hold. */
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
  const tags = new Set(
    retagLastAsVerb(tokens).map((token) => (isPeriod(token) ? 'period' : token)),
  );
  const hasAny: HasAny = (...candidates) => candidates.some((tag) => tags.has(tag));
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

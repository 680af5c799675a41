import { INTERVALS, isEventSubject, type QueryKind, type Subject } from '../Query';
import { COUNT_CUES, RATING_CUES, UNIT_CUES, type HasAny } from './tagLookup';

function resolveEventKind(subject: Subject, hasAny: HasAny): QueryKind | null {
  if (hasAny(...INTERVALS)) return 'average';
  if (hasAny('average')) return hasAny(...COUNT_CUES, 'period') ? 'average' : null;
  // "How many doses do I have today?" is about the schedule.
  if (subject === 'dose' && hasAny('present') && !hasAny('log', 'wholeDiary')) return null;
  if (hasAny(...COUNT_CUES, 'total')) return 'count';
  return hasAny('period', 'wholeDiary') && !hasAny('what', 'amount') ? 'count' : null;
}

function resolveMeasuredKind(subject: Subject, hasAny: HasAny): QueryKind | null {
  if (hasAny('average')) return 'average';
  // "How much water a day?" without "I" or a period may be a request for advice.
  const isAboutDiary = hasAny('self', 'period', 'wholeDiary', 'rating') || subject === 'duration';
  if (hasAny(...INTERVALS)) return isAboutDiary || !hasAny('amount', 'count') ? 'average' : null;
  if (hasAny('frequency', 'days', 'total')) return 'count';
  const asksTotalTime = hasAny('timeSpent') || !hasAny('howLong', 'duration');
  if (subject === 'duration' && asksTotalTime) return 'count';
  if (hasAny('count') && !hasAny(...UNIT_CUES)) return 'count';
  if (subject === 'alcohol' && !hasAny('amount', 'rating')) {
    // "What did I drink yesterday?" asks for more than a number.
    const asksWhichDrink = hasAny('what') && !hasAny('alcohol');
    return hasAny('period') && !asksWhichDrink ? 'count' : null;
  }
  if (hasAny('period', 'wholeDiary')) return 'average';
  const asksValue = hasAny('amount', 'count', 'duration', 'howLong', 'loudness', ...RATING_CUES);
  return asksValue && isAboutDiary ? 'average' : null;
}

/** Without a cue, a subject and a period imply a count of events or an average of values. */
export function resolveKind(subject: Subject, hasAny: HasAny): QueryKind | null {
  if (hasAny('comparison', 'change', 'more', 'worse', 'than')) return 'comparison';
  if (hasAny('last')) return 'last';
  return isEventSubject(subject)
    ? resolveEventKind(subject, hasAny)
    : resolveMeasuredKind(subject, hasAny);
}

import { PRESET_SYMPTOMS } from '~/domain/records/episode';

import { isEarSymptom, type Intent, type Subject } from '../Query';
import { COUNT_CUES, RATING_CUES, type HasAny } from './tagLookup';
import { SUBJECT_PHRASES } from './vocabulary';

type Topic = Pick<Intent, 'subject' | 'symptom'>;

const NAMED_SUBJECTS = Object.keys(SUBJECT_PHRASES) as (keyof typeof SUBJECT_PHRASES)[];

function resolveEpisodeSubject(hasAny: HasAny): Subject {
  if (hasAny('duration', 'howLong', 'hours', 'timeSpent')) return 'duration';
  return hasAny(...RATING_CUES) ? 'severity' : 'episode';
}

/** Ringing, fullness and muffled hearing are both ratings of an ear check and tags of an episode. */
function isAboutEarRating(hasAny: HasAny): boolean {
  if (hasAny('episode')) return false;
  if (hasAny('earCheck', 'loudness', ...RATING_CUES)) return true;
  return !hasAny(...COUNT_CUES) && !(hasAny('last') && hasAny('when') && !hasAny('log'));
}

/** Returns the one subject of the question. A second subject or symptom would be a condition. */
export function resolveTopic(hasAny: HasAny): Topic | null {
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

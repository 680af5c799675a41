import { EAR_SYMPTOMS } from '~/domain/records/earCheck';

import { AMOUNT_SUBJECTS, EVENT_SUBJECTS, type QueryKind, type Subject } from '../Query';
import type { CUE_PHRASES } from './vocabulary';

export type Cue = keyof typeof CUE_PHRASES;

interface CueScope {
  kinds?: readonly QueryKind[];
  subjects?: readonly Subject[];
}

const RATED = ['severity', 'stress', ...EAR_SYMPTOMS] as const;
const SUMMED = [...EVENT_SUBJECTS, ...AMOUNT_SUBJECTS, 'duration'] as const;
const MEASURED = [...RATED, ...AMOUNT_SUBJECTS, 'duration'] as const;
const RATE_SCOPE: CueScope = {
  kinds: ['average', 'comparison'],
  subjects: [...EVENT_SUBJECTS, ...AMOUNT_SUBJECTS],
};

/**
 * The queries that account for each cue. An omitted list allows every value. A cue outside its
 * scope makes the question unmatched, as "how loud" does in a question about sleep.
 */
export const CUE_SCOPES: Record<Cue, CueScope> = {
  count: {},
  frequency: { kinds: ['count', 'average', 'comparison'] },
  days: { kinds: ['count', 'comparison'] },
  total: { kinds: ['count', 'average', 'comparison'], subjects: SUMMED },
  average: { kinds: ['average', 'comparison'] },
  day: { kinds: ['average', 'comparison'] },
  week: RATE_SCOPE,
  month: RATE_SCOPE,
  year: RATE_SCOPE,
  last: { kinds: ['last'] },
  when: { kinds: ['last', 'comparison'] },
  comparison: {},
  which: { kinds: ['comparison'] },
  change: { subjects: [...MEASURED, 'episode'] },
  more: {},
  worse: { subjects: MEASURED },
  severity: { subjects: RATED },
  howBad: { subjects: [...RATED, 'sleep'] },
  duration: { subjects: ['duration', 'sleep'] },
  howLong: { subjects: ['duration', 'sleep'] },
  rating: { subjects: [...RATED, ...AMOUNT_SUBJECTS] },
  loudness: { subjects: ['ringing'] },
  amount: {},
  hours: { subjects: ['duration', 'sleep'] },
  timeSpent: { subjects: ['duration', 'sleep'] },
  mass: { subjects: ['sodium', 'caffeine'] },
  liquid: { subjects: ['water'] },
  alcoholUnits: { subjects: ['alcohol'] },
  drink: { subjects: ['alcohol', 'caffeine', 'water'] },
  eat: { subjects: ['sodium'] },
  ear: { subjects: [...EAR_SYMPTOMS, 'episode', 'earCheck'] },
  room: { subjects: ['episode', 'severity', 'duration'] },
  log: {},
  elapsed: { kinds: [] },
};

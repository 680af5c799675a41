import { xor } from 'es-toolkit/array';

import { MS_PER_MINUTE } from '~/domain/calendarDate';
import { findOpenEpisode } from '~/domain/episodes';
import { compareInstants, shiftInstant } from '~/domain/instant';
import type { Episode } from '~/domain/records/episode';
import { getCurrentInstant } from '~/services/clock/Clock';
import { createRecordId } from '~/state/createRecordId';
import type { Runtime } from '~/state/runtime';

export const START_ADJUSTMENTS_MINUTES = [5, 15, 30, 60];

/** A second start within this time is a repeat of the same tap, not a new request. */
const REPEATED_START_WINDOW_MS = 2000;

/** Stores an open episode unless one exists. */
export function startEpisode({ diary, services }: Runtime): 'started' | 'alreadyOpen' {
  const now = getCurrentInstant(services.clock);
  const openEpisode = findOpenEpisode(diary.listRecentEpisodes());
  if (openEpisode) {
    const ageMs = Math.abs(compareInstants(now, openEpisode.createdAt));
    return ageMs <= REPEATED_START_WINDOW_MS ? 'started' : 'alreadyOpen';
  }
  diary.saveRecord('episodes', {
    id: createRecordId(),
    createdAt: now,
    startAt: now,
    endAt: null,
    severity: null,
    symptoms: [],
    ear: 'unknown',
    notes: '',
  });
  return 'started';
}

/** Applies the changes to the stored episode. Does nothing if it has ended or been deleted. */
function updateOpenEpisode(
  { diary }: Runtime,
  episodeId: string,
  getChanges: (episode: Episode) => Partial<Episode>,
): void {
  const episode = diary.getRecord('episodes', episodeId);
  if (episode?.endAt === null) diary.saveRecord('episodes', { ...episode, ...getChanges(episode) });
}

/** Stores the current time as `endAt`, or `startAt` if the clock was set back past it. */
export function endEpisode(runtime: Runtime, episodeId: string): void {
  const now = getCurrentInstant(runtime.services.clock);
  updateOpenEpisode(runtime, episodeId, ({ startAt }) => ({
    endAt: compareInstants(now, startAt) < 0 ? startAt : now,
  }));
}

export function toggleEpisodeSymptom(runtime: Runtime, episodeId: string, symptom: string): void {
  updateOpenEpisode(runtime, episodeId, ({ symptoms }) => ({ symptoms: xor(symptoms, [symptom]) }));
}

export function moveStartEarlier(runtime: Runtime, episodeId: string, minutes: number): void {
  updateOpenEpisode(runtime, episodeId, ({ startAt }) => ({
    startAt: shiftInstant(startAt, -minutes * MS_PER_MINUTE, runtime.services.clock),
  }));
}

import { uniq } from 'es-toolkit/array';
import type { z } from 'zod';

import { MS_PER_MINUTE, type CalendarDate } from '~/domain/calendarDate';
import { listOpenEpisodes } from '~/domain/episodes';
import {
  compareInstants,
  resolveWallTime,
  shiftInstant,
  toEpochMs,
  type Instant,
} from '~/domain/instant';
import { episodeFieldsSchema, PRESET_SYMPTOMS, type Episode } from '~/domain/records/episode';
import { getText } from '~/i18n/getText';
import { getCurrentDate, getCurrentInstant, type Clock } from '~/services/clock/Clock';
import { createRecordId } from '~/state/createRecordId';
import type { Runtime } from '~/state/runtime';

import { getSymptomLabel } from './getSymptomLabel';

export type EpisodeFormValues = z.infer<typeof episodeFieldsSchema>;

const DEFAULT_DURATION_MS = 30 * MS_PER_MINUTE;

/** Returns the values of a new episode that ends now, or after noon on an earlier `date`. */
export function createBlankEpisodeValues(date: CalendarDate, clock: Clock): EpisodeFormValues {
  const endAt =
    date >= getCurrentDate(clock)
      ? getCurrentInstant(clock)
      : resolveWallTime({ date, time: '12:30' }, clock);
  const startAt = shiftInstant(endAt, -DEFAULT_DURATION_MS, clock);
  return { startAt, endAt, severity: null, symptoms: [], ear: 'unknown', notes: '' };
}

/** `original` is the episode being edited, if any. */
export function createEpisodeFormSchema({ diary, services }: Runtime, original?: Episode) {
  return episodeFieldsSchema.superRefine(({ startAt, endAt }, context) => {
    const addIssue = (field: keyof EpisodeFormValues, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    // A stored time is accepted, so that an episode can be rated after the clock was set back.
    const isNewFutureTime = (instant: Instant, storedInstant?: Instant | null) =>
      instant !== storedInstant && toEpochMs(instant) > services.clock.getNowMs();

    if (isNewFutureTime(startAt, original?.startAt)) {
      addIssue('startAt', getText('common.validation.futureTime'));
    }
    if (endAt === null) {
      const isOpening = original?.endAt !== null;
      if (isOpening && listOpenEpisodes(diary.listRecentEpisodes()).length > 0) {
        addIssue('endAt', getText('episodes.form.otherEpisodeOpen'));
      }
    } else if (compareInstants(endAt, startAt) < 0) {
      addIssue('endAt', getText('episodes.form.endBeforeStart'));
    } else if (isNewFutureTime(endAt, original?.endAt)) {
      addIssue('endAt', getText('common.validation.futureTime'));
    }
  });
}

export function saveEpisode(
  { diary, services }: Runtime,
  values: EpisodeFormValues,
  original?: Episode,
): void {
  diary.saveRecord('episodes', {
    ...values,
    id: original?.id ?? createRecordId(),
    createdAt: original?.createdAt ?? getCurrentInstant(services.clock),
  });
}

/** Returns the presets, then each of the user's own symptoms in `episodes` and `selected`. */
export function listSymptomOptions(
  episodes: readonly Episode[],
  selected: readonly string[],
): string[] {
  return uniq([...PRESET_SYMPTOMS, ...episodes.flatMap(({ symptoms }) => symptoms), ...selected]);
}

/** Returns the option that `text` names, ignoring case, or else the trimmed text. */
export function resolveSymptom(text: string, options: readonly string[]): string {
  const label = text.trim();
  const isMatch = (option: string) => getSymptomLabel(option).toLowerCase() === label.toLowerCase();
  return options.find(isMatch) ?? label;
}

export function getSeverityBand(severity: number | null) {
  if (severity === null) return 'none';
  if (severity <= 3) return 'mild';
  if (severity <= 6) return 'moderate';
  return severity <= 8 ? 'severe' : 'extreme';
}

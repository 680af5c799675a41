import { median } from 'd3-array';
import { countBy } from 'es-toolkit/array';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '~/domain/calendarDate';
import { getEpisodeDurationMs } from '~/domain/episodes';
import type { Episode } from '~/domain/records/episode';

/** The limits are those of the Bárány Society's criteria (2015). */
const MIN_SPELL_MS = 20 * MS_PER_MINUTE;
const MAX_DEFINITE_SPELL_MS = 12 * MS_PER_HOUR;

export const DURATION_BANDS = ['under20Minutes', 'to12Hours', 'to24Hours', 'longer'] as const;
type DurationBand = (typeof DURATION_BANDS)[number] | 'ongoing';

function classifyDuration(episode: Episode): DurationBand {
  const durationMs = getEpisodeDurationMs(episode);
  if (durationMs === null) return 'ongoing';
  if (durationMs < MIN_SPELL_MS) return 'under20Minutes';
  if (durationMs <= MAX_DEFINITE_SPELL_MS) return 'to12Hours';
  return durationMs <= MS_PER_DAY ? 'to24Hours' : 'longer';
}

/** An open episode has no duration, and an unrated one has no severity. */
export function summarizeEpisodes(episodes: readonly Episode[]) {
  const severities = episodes.flatMap(({ severity }) => severity ?? []);
  const countByBand: Partial<Record<DurationBand, number>> = countBy(episodes, classifyDuration);
  return {
    vertigoSpellCount: episodes.filter(
      (episode) =>
        episode.symptoms.includes('vertigo') &&
        (getEpisodeDurationMs(episode) ?? 0) >= MIN_SPELL_MS,
    ).length,
    dropAttackCount: episodes.filter(({ symptoms }) => symptoms.includes('dropAttack')).length,
    medianSeverity: median(severities) ?? null,
    ratedCount: severities.length,
    countByBand,
  };
}

import { orderBy } from 'es-toolkit/array';
import { attempt } from 'es-toolkit/util';
import { z } from 'zod';

import { toEpochMs } from '~/domain/instant';
import type { Episode } from '~/domain/records/episode';
import type { KeyValueStorage } from '~/services/storage/KeyValueStorage';

const PARTITION = 'meta';
const KEY = 'recentEpisodeIndex';
const REBUILT_ID_COUNT = 10;
const MAX_ID_COUNT = 40;

/** Invariant: every episode that is not in `ids` ended at or before `cutoffMs`. */
const indexSchema = z.object({ ids: z.array(z.string()), cutoffMs: z.number() });

interface EpisodeReader {
  getEpisode(id: string): Episode | undefined;
  listAllEpisodes(): readonly Episode[];
}

const getEndMs = ({ endAt }: Episode) => (endAt === null ? Infinity : toEpochMs(endAt));

/** Lets launch find the open and the latest episodes without reading every episode. */
export function createRecentEpisodeIndex(storage: KeyValueStorage) {
  function readIndex() {
    const json = storage.getString(PARTITION, KEY);
    const [, index] = attempt(() => (json ? indexSchema.parse(JSON.parse(json)) : null));
    return index;
  }

  /** Must precede the write of episode `id`, so that process death cannot break the invariant. */
  function addId(id: string): void {
    const index = readIndex();
    if (!index || index.ids.includes(id)) return;
    const ids = [...index.ids, id];
    if (ids.length > MAX_ID_COUNT) storage.removeKey(PARTITION, KEY);
    else storage.setString(PARTITION, KEY, JSON.stringify({ ...index, ids }));
  }

  function rebuildIndex(allEpisodes: readonly Episode[]): void {
    const endedEpisodes = allEpisodes.filter(({ endAt }) => endAt !== null);
    const cutoffEpisode = orderBy(endedEpisodes, [getEndMs], ['desc'])[REBUILT_ID_COUNT - 1];
    if (!cutoffEpisode) return;
    const cutoffMs = getEndMs(cutoffEpisode);
    const ids = allEpisodes.filter((episode) => getEndMs(episode) >= cutoffMs).map(({ id }) => id);
    // A full disk must not prevent reading. The previous index, if any, stays valid.
    attempt(() => storage.setString(PARTITION, KEY, JSON.stringify({ ids, cutoffMs })));
  }

  /** Returns episodes that include every open one and those that ended last, in no order. */
  function listRecentEpisodes({ getEpisode, listAllEpisodes }: EpisodeReader): readonly Episode[] {
    const index = readIndex();
    const episodes = index?.ids.flatMap((id) => getEpisode(id) ?? []) ?? [];
    const containsLatestEnd = episodes.some(
      (episode) => index && episode.endAt !== null && getEndMs(episode) >= index.cutoffMs,
    );
    if (containsLatestEnd) return episodes;
    const allEpisodes = listAllEpisodes();
    rebuildIndex(allEpisodes);
    return allEpisodes;
  }

  return { addId, listRecentEpisodes };
}

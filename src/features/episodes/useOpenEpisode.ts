import { findOpenEpisode } from '~/domain/episodes';
import type { Episode } from '~/domain/records/episode';
import { useDiarySelector } from '~/hooks/useDiary';

export function useOpenEpisode(): Episode | undefined {
  return useDiarySelector((diary) => findOpenEpisode(diary.listRecentEpisodes()));
}

export function useHasOpenEpisode(): boolean {
  return useDiarySelector((diary) => findOpenEpisode(diary.listRecentEpisodes()) !== undefined);
}

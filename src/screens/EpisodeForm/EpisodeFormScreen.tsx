import type { StaticScreenProps } from '@react-navigation/native';

import type { EpisodeFormSource } from '~/features/episodes/useEpisodeForm';
import { getText } from '~/i18n/getText';

import { EpisodeForm } from './EpisodeForm';

export function EpisodeFormScreen({ route: { params } }: StaticScreenProps<EpisodeFormSource>) {
  const title = getText(params.episodeId ? 'episodes.form.editTitle' : 'episodes.form.addTitle');
  return <EpisodeForm key={params.episodeId} title={title} {...params} />;
}

import type { StaticScreenProps } from '@react-navigation/native';

import { ThemeScope } from '~/components/ThemeScope';
import { getText } from '~/i18n/getText';

import { EpisodeForm } from './EpisodeForm';

/** Opens from End, which has already stored `endAt`. It stays dark for light-sensitive eyes. */
export function EpisodeFinishScreen({ route }: StaticScreenProps<{ episodeId: string }>) {
  return (
    <ThemeScope paletteName="dark">
      <EpisodeForm
        key={route.params.episodeId}
        episodeId={route.params.episodeId}
        title={getText('episodes.form.finishTitle')}
        cancelLabel={getText('episodes.form.later')}
      />
    </ThemeScope>
  );
}

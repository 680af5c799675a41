import { MessageScreen } from '~/components/MessageScreen';
import { ThemeScope } from '~/components/ThemeScope';
import { getText } from '~/i18n/getText';

/** Replaces the app when storage holds a newer schema version, so that nothing overwrites it. */
export function NewerDiaryScreen() {
  return (
    <ThemeScope paletteName="dark">
      <MessageScreen
        icon="arrow-up-circle"
        title={getText('common.newerData.title')}
        message={getText('common.newerData.message')}
      />
    </ThemeScope>
  );
}

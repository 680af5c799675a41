import type { FallbackProps } from 'react-error-boundary';

import { Button } from '~/components/Button';
import { MessageScreen } from '~/components/MessageScreen';
import { ThemeScope } from '~/components/ThemeScope';
import { getText } from '~/i18n/getText';

/** Always dim, since the crash may have happened during an episode. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <ThemeScope paletteName="attack">
      <MessageScreen
        icon="refresh-circle"
        title={getText('common.crash.title')}
        message={getText('common.crash.message')}
      >
        <Button label={getText('common.tryAgain')} onPress={() => resetErrorBoundary()} />
      </MessageScreen>
    </ThemeScope>
  );
}

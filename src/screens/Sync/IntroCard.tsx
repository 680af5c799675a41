import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { LockCard } from '~/components/LockCard';
import { useTierLimits } from '~/features/entitlement/useTier';
import { resumeSync } from '~/features/sync/syncSetup';
import type { SyncState } from '~/features/sync/useSyncState';
import { useSaveAction } from '~/hooks/useSaveAction';
import { getText } from '~/i18n/getText';

import { DevicesIllustration } from './DevicesIllustration';
import { useTurnOnSync } from './useTurnOnSync';

/** Offers to turn sync on, or to resume it on a device that is still linked to an account. */
export function IntroCard({ state }: { state: SyncState }) {
  const { canSync } = useTierLimits();
  const turnOn = useTurnOnSync();
  const runSave = useSaveAction();
  const isPaused = state.account !== null;
  const isSettingUp = state.activity?.kind === 'settingUp';

  if (!canSync && !isPaused) {
    return (
      <LockCard
        icon="cloud"
        title={getText('sync.intro.lockedTitle')}
        message={getText('sync.intro.message')}
      />
    );
  }
  return (
    <Card>
      {!isPaused && <DevicesIllustration />}
      <AppText role="heading" variant="title2">
        {getText(isPaused ? 'sync.intro.pausedTitle' : 'sync.intro.title')}
      </AppText>
      <Caption>{getText(isPaused ? 'sync.intro.pausedMessage' : 'sync.intro.message')}</Caption>
      <Button
        label={getText(isSettingUp ? 'sync.intro.turningOn' : 'sync.intro.turnOn')}
        isDisabled={isSettingUp}
        onPress={() => (isPaused ? runSave(resumeSync) : turnOn())}
      />
    </Card>
  );
}

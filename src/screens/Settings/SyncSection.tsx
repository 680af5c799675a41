import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { SectionHeader } from '~/components/SectionHeader';
import { SwitchRow } from '~/components/SwitchRow';
import { pauseSync, resumeSync } from '~/features/sync/syncSetup';
import { useSyncState } from '~/features/sync/useSyncState';
import { useSyncSummary } from '~/features/sync/useSyncSummary';
import { useSaveAction } from '~/hooks/useSaveAction';
import { getText } from '~/i18n/getText';

import { SyncNotes } from '../Sync/SyncNotes';
import { UnavailableRow } from '../Sync/UnavailableRow';

export function SyncSection() {
  const { navigate } = useNavigation();
  const runSave = useSaveAction();
  const state = useSyncState();
  const { icon, color, title, detail, message } = useSyncSummary(state);
  const isEnabled = state.account?.isEnabled ?? false;

  /** A device without an account first chooses between turning on and joining. */
  function setEnabled(shouldEnable: boolean) {
    if (state.account) runSave(shouldEnable ? resumeSync : pauseSync);
    else navigate('Sync');
  }

  return (
    <>
      <SectionHeader title={getText('more.sync')} />
      {state.isAvailable ? (
        <ListGroup>
          <SwitchRow
            icon="cloud"
            title={getText('sync.switchTitle')}
            subtitle={isEnabled ? undefined : getText('sync.switchSubtitle')}
            value={isEnabled}
            onChange={setEnabled}
          />
          {isEnabled && (
            <ListRow
              icon={icon}
              iconColor={color}
              title={title}
              subtitle={state.pendingCount > 0 ? `${detail}\n${message}` : detail}
              onPress={() => navigate('Sync')}
            />
          )}
        </ListGroup>
      ) : (
        <UnavailableRow />
      )}
      <SyncNotes state={state} />
    </>
  );
}

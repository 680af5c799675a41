import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Banner } from '~/components/Banner';
import type { ButtonProps } from '~/components/Button';
import { buildSyncNotes, type SyncNoteAction } from '~/features/sync/buildSyncNotes';
import { stopReasonValue } from '~/features/sync/syncAccount';
import type { SyncState } from '~/features/sync/useSyncState';
import { useSaveAction } from '~/hooks/useSaveAction';
import { getText } from '~/i18n/getText';

import { ConfirmationDialog } from './ConfirmationDialog';
import { useTurnOnSync } from './useTurnOnSync';

export function SyncNotes({ state }: { state: SyncState }) {
  const { navigate } = useNavigation();
  const runSave = useSaveAction();
  const turnOn = useTurnOnSync();
  const [isStartOverOpen, setIsStartOverOpen] = useState(false);

  const buttons: Record<SyncNoteAction, ButtonProps> = {
    join: { label: getText('sync.notes.enterKey'), onPress: () => navigate('SyncJoin') },
    startOver: { label: getText('sync.notes.keyLost'), onPress: () => setIsStartOverOpen(true) },
    renew: { label: getText('common.seePro'), onPress: () => navigate('Paywall') },
    dismiss: {
      label: getText('sync.notes.keepLocalCopy'),
      onPress: () => runSave(({ diary }) => diary.setDeviceValue(stopReasonValue, null)),
    },
  };

  return (
    <>
      {buildSyncNotes(state).map(({ actions, ...note }) => (
        <Banner key={note.message} {...note} actions={actions?.map((action) => buttons[action])} />
      ))}
      {isStartOverOpen && (
        <ConfirmationDialog
          kind="startOver"
          onConfirm={() => turnOn({ shouldMovePurchase: true })}
          onClose={() => setIsStartOverOpen(false)}
        />
      )}
    </>
  );
}

import { useState } from 'react';

import { Button } from '~/components/Button';
import { deleteSyncedCopy } from '~/features/sync/accountDeletion';
import { pauseSync } from '~/features/sync/syncSetup';
import { useRuntime } from '~/hooks/useRuntime';
import { useSaveAction } from '~/hooks/useSaveAction';
import { getText } from '~/i18n/getText';
import { showNotice } from '~/state/runtime';

import { ConfirmationDialog } from './ConfirmationDialog';

export function AccountActions({ isEnabled }: { isEnabled: boolean }) {
  const runtime = useRuntime();
  const runSave = useSaveAction();
  const [dialogKind, setDialogKind] = useState<'turnOff' | 'deleteSynced' | null>(null);
  const confirmedActions = {
    turnOff: () => runSave(pauseSync),
    deleteSynced: () =>
      deleteSyncedCopy(runtime).catch(() =>
        showNotice(runtime, { message: getText('common.saveFailed') }),
      ),
  };
  return (
    <>
      {isEnabled && (
        <Button
          tone="surface"
          label={getText('sync.turnOff.button')}
          onPress={() => setDialogKind('turnOff')}
        />
      )}
      <Button
        tone="destructive"
        icon="trash-outline"
        label={getText('sync.deleteSynced.button')}
        onPress={() => setDialogKind('deleteSynced')}
      />
      {dialogKind && (
        <ConfirmationDialog
          kind={dialogKind}
          onConfirm={confirmedActions[dialogKind]}
          onClose={() => setDialogKind(null)}
        />
      )}
    </>
  );
}

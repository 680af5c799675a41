import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AppDialog } from '~/components/AppDialog';
import { Button, type ButtonProps } from '~/components/Button';
import { deleteAllData } from '~/features/settings/deleteAllData';
import { useRuntime } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';
import { dismissNotice, showNotice } from '~/state/runtime';

/** Asks twice. The two dialogs order their buttons differently, so a double tap deletes nothing. */
export function DeleteAllButton() {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const [openDialog, setOpenDialog] = useState<'first' | 'second' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const keepAction: ButtonProps = {
    label: getText('settings.deleteAll.keep'),
    onPress: closeDialog,
  };

  function deleteEverything() {
    closeDialog();
    // A pending Undo would write its record back.
    dismissNotice(runtime);
    navigation.dispatch(StackActions.popToTop());
    deleteAllData(runtime).catch(() =>
      showNotice(runtime, { message: getText('settings.deleteAll.failed') }),
    );
  }

  return (
    <>
      <Button
        tone="destructive"
        icon="trash-outline"
        label={getText('settings.deleteAll.action')}
        onPress={() => setOpenDialog('first')}
      />
      {openDialog === 'first' && (
        <AppDialog
          title={getText('settings.deleteAll.firstTitle')}
          message={getText('settings.deleteAll.firstMessage')}
          onDismiss={closeDialog}
          actions={[
            keepAction,
            {
              label: getText('common.delete'),
              tone: 'destructive',
              onPress: () => setOpenDialog('second'),
            },
          ]}
        />
      )}
      {openDialog === 'second' && (
        <AppDialog
          title={getText('settings.deleteAll.secondTitle')}
          message={getText('settings.deleteAll.secondMessage')}
          onDismiss={closeDialog}
          actions={[
            {
              label: getText('settings.deleteAll.confirm'),
              tone: 'destructive',
              onPress: deleteEverything,
            },
            keepAction,
          ]}
        />
      )}
    </>
  );
}

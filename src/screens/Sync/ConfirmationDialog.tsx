import { AppDialog } from '~/components/AppDialog';
import { getText } from '~/i18n/getText';

interface Props {
  kind: 'turnOff' | 'deleteSynced' | 'startOver';
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmationDialog({ kind, onConfirm, onClose }: Props) {
  function confirmAndClose() {
    onClose();
    onConfirm();
  }

  return (
    <AppDialog
      title={getText(`sync.${kind}.title`)}
      message={getText(`sync.${kind}.message`)}
      onDismiss={onClose}
      actions={[
        { label: getText('common.cancel'), tone: 'tonal', onPress: onClose },
        {
          label: getText(`sync.${kind}.confirm`),
          tone: kind === 'turnOff' ? 'text' : 'destructive',
          onPress: confirmAndClose,
        },
      ]}
    />
  );
}

import { getText } from '~/i18n/getText';

import { AppDialog } from '../AppDialog';

interface Props {
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({ onDiscard, onKeep }: Props) {
  return (
    <AppDialog
      title={getText('common.discard.title')}
      message={getText('common.discard.message')}
      onDismiss={onKeep}
      actions={[
        { label: getText('common.discard.cancel'), onPress: onKeep },
        { label: getText('common.discard.confirm'), tone: 'destructive', onPress: onDiscard },
      ]}
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import { Badge } from '~/components/Badge';
import { ListRow } from '~/components/ListRow';
import { useTierLimits } from '~/features/entitlement/useTier';
import { getSyncLabel } from '~/features/sync/getSyncLabel';
import { useSyncState } from '~/features/sync/useSyncState';
import { getText } from '~/i18n/getText';

export function SyncRow() {
  const navigation = useNavigation();
  const label = getSyncLabel(useSyncState(), useTierLimits().canSync);
  return (
    <ListRow
      icon="cloud"
      title={getText('more.sync')}
      detail={label ?? undefined}
      accessory={
        label === null && <Badge tone="neutral" icon="lock-closed" label={getText('common.pro')} />
      }
      onPress={() => navigation.navigate('Sync')}
    />
  );
}

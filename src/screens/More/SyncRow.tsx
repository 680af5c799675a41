import { useNavigation } from '@react-navigation/native';

import { ListRow } from '~/components/ListRow';
import { getText } from '~/i18n/getText';

export function SyncRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="cloud"
      title={getText('more.sync')}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}

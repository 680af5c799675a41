import { useNavigation } from '@react-navigation/native';

import { EmptyRow } from '~/components/EmptyRow';
import { getText } from '~/i18n/getText';

export function RestoreRow() {
  const navigation = useNavigation();
  return (
    <EmptyRow
      icon="phone-portrait-outline"
      title={getText('backup.newPhone.title')}
      message={getText('backup.newPhone.message')}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}

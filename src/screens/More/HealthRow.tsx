import { useNavigation } from '@react-navigation/native';

import { ListRow } from '~/components/ListRow';
import { getText } from '~/i18n/getText';

export function HealthRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="heart"
      title={getText('more.health')}
      onPress={() => navigation.navigate('Health')}
    />
  );
}

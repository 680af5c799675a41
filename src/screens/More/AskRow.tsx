import { useNavigation } from '@react-navigation/native';

import { ListRow } from '~/components/ListRow';
import { getText } from '~/i18n/getText';

export function AskRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="chatbubble-ellipses"
      title={getText('more.ask')}
      onPress={() => navigation.navigate('Ask')}
    />
  );
}

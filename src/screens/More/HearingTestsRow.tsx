import { useNavigation } from '@react-navigation/native';

import { ListRow } from '~/components/ListRow';
import { getText } from '~/i18n/getText';

export function HearingTestsRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="headset"
      title={getText('more.hearingTests')}
      onPress={() => navigation.navigate('HearingTests')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import { ListRow } from '~/components/ListRow';
import { useQuestionQuota } from '~/features/ask/useQuestionQuota';
import { getText } from '~/i18n/getText';

export function AskRow() {
  const navigation = useNavigation();
  const quota = useQuestionQuota();
  return (
    <ListRow
      icon="chatbubble-ellipses"
      title={getText('more.ask')}
      detail={quota ? getText('ask.quota.short', { ...quota }) : undefined}
      onPress={() => navigation.navigate('Ask')}
    />
  );
}

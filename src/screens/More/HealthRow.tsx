import { useNavigation } from '@react-navigation/native';

import { ListRow } from '~/components/ListRow';
import { useHealthStatus } from '~/features/health/useHealthStatus';
import { getText } from '~/i18n/getText';

export function HealthRow() {
  const navigation = useNavigation();
  const status = useHealthStatus();
  return (
    <ListRow
      icon="heart"
      title={getText('more.health')}
      detail={getText(`health.status.${status}`)}
      onPress={() => navigation.navigate('Health')}
    />
  );
}

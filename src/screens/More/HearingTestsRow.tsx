import { useNavigation } from '@react-navigation/native';
import { max } from 'd3-array';

import { ListRow } from '~/components/ListRow';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useRecords } from '~/hooks/useDiary';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';

export function HearingTestsRow() {
  const navigation = useNavigation();
  const { formatRecentDate } = useFormatter();
  const currentDate = useCurrentDate();
  const latestDate = max(useRecords('hearingTests'), ({ date }) => date);
  return (
    <ListRow
      icon="headset"
      title={getText('more.hearingTests')}
      detail={latestDate && formatRecentDate(latestDate, currentDate)}
      onPress={() => navigation.navigate('HearingTests')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import { IconButton } from '~/components/IconButton';
import { ListGroup } from '~/components/ListGroup';
import { ListScreen } from '~/components/ListScreen';
import { HearingVisitRow } from '~/features/hearing/HearingVisitRow';
import { NoHearingTestRow } from '~/features/hearing/NoHearingTestRow';
import { useHearingVisits } from '~/features/hearing/useHearingVisits';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';

import { HearingCharts } from './HearingCharts';

export function HearingTestsScreen() {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const visits = useHearingVisits();
  return (
    <ListScreen
      back={{ label: getText('common.back') }}
      title={getText('hearing.tests')}
      headerAccessory={
        <IconButton
          icon="add"
          accessibilityLabel={getText('hearing.add')}
          onPress={() => navigation.navigate('HearingTestForm', {})}
        />
      }
      items={[...visits].reverse()}
      getItemKey={({ date }) => date}
      renderItem={(visit) => (
        <ListGroup>
          <HearingVisitRow visit={visit} title={formatDate(visit.date, 'shortWithYear')} />
        </ListGroup>
      )}
      emptyState={<NoHearingTestRow message={getText('hearing.empty')} />}
    >
      <HearingCharts visits={visits} />
    </ListScreen>
  );
}

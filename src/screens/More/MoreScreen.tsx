import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { Screen } from '~/components/Screen';
import { TwoColumns } from '~/components/TwoColumns';
import { getText } from '~/i18n/getText';

import { AskRow } from './AskRow';
import { HealthRow } from './HealthRow';
import { HearingTestsRow } from './HearingTestsRow';
import { ProCard } from './ProCard';
import { SyncRow } from './SyncRow';

export function MoreScreen() {
  const { navigate } = useNavigation();
  return (
    <Screen title={getText('common.tabs.more')} isWide>
      <TwoColumns
        first={
          <>
            <ProCard />
            <ListGroup>
              <AskRow />
              <ListRow
                icon="share"
                title={getText('more.export')}
                onPress={() => navigate('Export')}
              />
              <HearingTestsRow />
              <ListRow
                icon="bandage"
                title={getText('more.treatments')}
                onPress={() => navigate('Treatments')}
              />
            </ListGroup>
          </>
        }
        second={
          <>
            <ListGroup>
              <ListRow
                icon="hand-left"
                title={getText('more.helpCard')}
                onPress={() => navigate('HelpCard')}
              />
              <ListRow
                icon="book"
                title={getText('more.articles')}
                onPress={() => navigate('Articles')}
              />
            </ListGroup>
            <ListGroup>
              <HealthRow />
              <SyncRow />
              <ListRow
                icon="settings"
                title={getText('more.settings')}
                onPress={() => navigate('Settings')}
              />
            </ListGroup>
          </>
        }
      />
    </Screen>
  );
}

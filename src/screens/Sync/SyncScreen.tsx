import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { Screen } from '~/components/Screen';
import { TwoColumns } from '~/components/TwoColumns';
import { useSyncState } from '~/features/sync/useSyncState';
import { getText } from '~/i18n/getText';

import { AccountActions } from './AccountActions';
import { IntroCard } from './IntroCard';
import { PrivacySummary } from './PrivacySummary';
import { StatusCard } from './StatusCard';
import { SyncNotes } from './SyncNotes';
import { UnavailableRow } from './UnavailableRow';
import { DeleteAllButton } from '../Settings/DeleteAllButton';

export function SyncScreen() {
  const { navigate } = useNavigation();
  const state = useSyncState();
  const isEnabled = state.account?.isEnabled ?? false;
  const screenProps = { title: getText('more.sync'), back: { label: getText('common.back') } };

  if (!state.isAvailable) {
    return (
      <Screen {...screenProps}>
        <UnavailableRow />
      </Screen>
    );
  }
  return (
    <Screen {...screenProps} subtitle={getText('sync.subtitle')} isWide>
      <TwoColumns
        first={
          <>
            {isEnabled && <StatusCard state={state} />}
            <SyncNotes state={state} />
            {state.stopReason === 'accountDeleted' && <DeleteAllButton />}
            {!isEnabled && <IntroCard state={state} />}
            <ListGroup>
              {state.account && (
                <ListRow
                  icon="key"
                  title={getText('sync.key.row')}
                  subtitle={getText('sync.key.rowSubtitle')}
                  onPress={() => navigate('SyncKey')}
                />
              )}
              {!isEnabled && (
                <ListRow
                  icon="link"
                  title={getText('sync.join.row')}
                  subtitle={getText('sync.join.rowSubtitle')}
                  onPress={() => navigate('SyncJoin')}
                />
              )}
            </ListGroup>
          </>
        }
        second={
          <>
            <PrivacySummary />
            {state.account && <AccountActions isEnabled={isEnabled} />}
          </>
        }
      />
    </Screen>
  );
}

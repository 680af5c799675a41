import { Banner } from '~/components/Banner';
import { Caption } from '~/components/Caption';
import { Screen } from '~/components/Screen';
import { TwoColumns } from '~/components/TwoColumns';
import { useSyncKey } from '~/features/sync/useSyncKey';
import { getText } from '~/i18n/getText';

import { KeyCard } from './KeyCard';
import { PairingSteps } from './PairingSteps';

export function SyncKeyScreen() {
  const storedKey = useSyncKey();
  return (
    <Screen
      title={getText('sync.key.title')}
      subtitle={getText('sync.key.subtitle')}
      back={{ label: getText('common.back') }}
      isWide
    >
      <TwoColumns
        first={
          <>
            {storedKey.status === 'loading' && <Caption>{getText('sync.key.loading')}</Caption>}
            {storedKey.status === 'unreadable' && (
              <Banner message={getText('sync.key.unreadable')} />
            )}
            {storedKey.status === 'loaded' && <KeyCard syncKey={storedKey.syncKey} />}
            <Banner
              icon="key"
              title={getText('sync.key.warningTitle')}
              message={getText('sync.key.warning')}
            />
          </>
        }
        second={<PairingSteps />}
      />
    </Screen>
  );
}

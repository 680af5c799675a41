import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { SectionHeader } from '~/components/SectionHeader';
import { SwitchRow } from '~/components/SwitchRow';
import { HealthStatusBanner } from '~/features/health/HealthStatusBanner';
import { useHealthActions } from '~/features/health/useHealthActions';
import { useHealthStatus } from '~/features/health/useHealthStatus';
import { getText } from '~/i18n/getText';

export function HealthSection() {
  const status = useHealthStatus();
  const { storeName, enableHealth, disableHealth, openStoreSettings } = useHealthActions();
  const isEnabled = status !== 'off';
  return (
    <>
      <SectionHeader title={getText('more.health')} />
      <ListGroup>
        <SwitchRow
          icon="heart"
          title={getText('health.toggle', { store: storeName })}
          subtitle={getText('health.toggleHint')}
          value={isEnabled}
          onChange={isEnabled ? disableHealth : enableHealth}
        />
        {status === 'connected' && (
          <ListRow
            icon="options"
            title={getText('health.manageAccess')}
            onPress={openStoreSettings}
          />
        )}
      </ListGroup>
      {isEnabled && <HealthStatusBanner status={status} />}
    </>
  );
}

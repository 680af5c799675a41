import { Banner } from '~/components/Banner';
import { useServices } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';

import { describeHealthStatus } from './describeHealthStatus';
import type { HealthStatus } from './healthState';
import { useHealthActions } from './useHealthActions';

export function HealthStatusBanner({ status }: { status: HealthStatus }) {
  const { storeName, enableHealth, retryImport, openStoreSettings } = useHealthActions();
  const note = describeHealthStatus(status, useServices().healthSource.store);
  if (!note) return null;
  const values = { store: storeName };
  const buttons = {
    connect: { label: getText('health.connect.action', values), onPress: enableHealth },
    allowAccess: { label: getText('health.allowAccess'), onPress: enableHealth },
    retry: { label: getText('common.tryAgain'), onPress: retryImport },
    openStore: { label: getText('health.openStore', values), onPress: openStoreSettings },
  };
  return <Banner {...note} actions={note.actions.map((action) => buttons[action])} />;
}

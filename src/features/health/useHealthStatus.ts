import { useStore } from 'zustand';

import { useDeviceValue } from '~/hooks/useDiary';
import { useRuntime } from '~/hooks/useRuntime';

import { getImportState, isHealthEnabledValue, type HealthStatus } from './healthState';

export function useHealthStatus(): HealthStatus {
  const isEnabled = useDeviceValue(isHealthEnabledValue);
  const importStatus = useStore(getImportState(useRuntime()), ({ status }) => status);
  return isEnabled ? importStatus : 'off';
}

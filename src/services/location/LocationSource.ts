import type { CoarseLocation } from '~/domain/records/weatherSample';

import type { PermissionState } from '../PermissionState';

export interface LocationSource {
  /** `denied` means that only the system settings can grant the permission. */
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Never opens a prompt. It rejects without permission, and has no timeout of its own. */
  getCoarseLocation(): Promise<CoarseLocation>;
}

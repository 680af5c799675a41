import type { PermissionState } from '../PermissionState';

export interface Notifier {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  cancelAllReminders(): Promise<void>;
}

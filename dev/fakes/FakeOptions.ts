import type { Tier } from '~/domain/entitlement';
import type { Clock } from '~/services/clock/Clock';
import type { PermissionState } from '~/services/PermissionState';

/** The initial state that all fakes share. */
export interface FakeOptions {
  clock: Clock;
  tier: Tier;
  isOnline: boolean;
  permission: PermissionState;
  /** Selects further states of single fakes. Each fake documents the flags that it reads. */
  flags: readonly string[];
}

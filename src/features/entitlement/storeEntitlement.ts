import { isEqual } from 'es-toolkit/predicate';

import { confirmEntitlement, type Entitlement } from '~/domain/entitlement';
import type { DeviceValue } from '~/state/deviceValue';
import type { Runtime } from '~/state/runtime';

/** Stores an `answer` that the store or the server has just given. Throws when the write fails. */
export function storeEntitlement(
  { diary, services }: Runtime,
  definition: DeviceValue<Entitlement>,
  answer: Entitlement,
): void {
  const entitlement = confirmEntitlement(answer, services.clock.getNowMs());
  if (!isEqual(entitlement, diary.getDeviceValue(definition))) {
    diary.setDeviceValue(definition, entitlement);
  }
}

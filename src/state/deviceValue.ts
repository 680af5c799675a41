import { attempt } from 'es-toolkit/util';
import type { z } from 'zod';

import type { KeyValueStorage } from '~/services/storage/KeyValueStorage';

const DEVICE_PARTITION = 'device';

/** Describes a stored value that stays on this device: it is never synced or backed up. */
export interface DeviceValue<T> {
  key: string;
  schema: z.ZodType<T>;
  defaultValue: T;
}

export function defineDeviceValue<T>(
  key: string,
  schema: z.ZodType<T>,
  defaultValue: NoInfer<T>,
): DeviceValue<T> {
  return { key, schema, defaultValue };
}

/** Returns `defaultValue` when the stored value is missing or invalid. */
export function readDeviceValue<T>(storage: KeyValueStorage, definition: DeviceValue<T>): T {
  const json = storage.getString(DEVICE_PARTITION, definition.key);
  if (json === undefined) return definition.defaultValue;
  const [error, value] = attempt(() => definition.schema.parse(JSON.parse(json)));
  return error ? definition.defaultValue : (value as T);
}

export function writeDeviceValue<T>(
  storage: KeyValueStorage,
  definition: DeviceValue<T>,
  value: T,
): void {
  storage.setString(DEVICE_PARTITION, definition.key, JSON.stringify(value));
}

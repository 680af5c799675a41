import { memoize } from 'es-toolkit/function';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { calendarDateSchema } from '~/domain/calendarDate';
import { defineDeviceValue } from '~/state/deviceValue';
import type { Runtime } from '~/state/runtime';

/** Delete all resets it, which stops the import although the system's permission remains. */
export const isHealthEnabledValue = defineDeviceValue('isHealthEnabled', z.boolean(), false);

/** The date on which the import of older values last finished. */
export const historyImportDateValue = defineDeviceValue(
  'healthHistoryImportDate',
  calendarDateSchema.nullable(),
  null,
);

export type ImportStatus =
  | 'importing'
  | 'connected'
  /** Nothing recent was found. On HealthKit, a denied permission has this status too. */
  | 'empty'
  | 'denied'
  | 'unavailable'
  | 'readFailed'
  /** The recent values were imported, but older ones were not. */
  | 'historyFailed'
  | 'saveFailed';

export type HealthStatus = ImportStatus | 'off';

interface ImportState {
  status: ImportStatus;
  /** Identifies the latest import. An earlier one that is still running discards its results. */
  importId: number;
}

/** The state is kept in memory, so that it can report a storage failure. */
export const getImportState = memoize((_runtime: Runtime) =>
  createStore<ImportState>(() => ({ status: 'importing', importId: 0 })),
);

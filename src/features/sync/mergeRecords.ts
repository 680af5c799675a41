import { isEqual } from 'es-toolkit/predicate';

import { PREFILLABLE_FIELDS, type DailyLog } from '~/domain/records/dailyLog';
import { isEntryQueued, type RecordEntry } from '~/state/recordRepository';

import type { RecordVersion } from './documentCipher';

/** Grams and level are two forms of one answer, so they come from the same log. */
function fillBlankFields(newer: DailyLog, older: DailyLog): DailyLog {
  const hasSodium = newer.sodiumGrams !== null || newer.sodiumLevel !== null;
  const { sodiumGrams, sodiumLevel } = hasSodium ? newer : older;
  return {
    ...newer,
    sodiumGrams,
    sodiumLevel,
    stress: newer.stress ?? older.stress,
    caffeineMg: newer.caffeineMg ?? older.caffeineMg,
    alcoholDrinks: newer.alcoholDrinks ?? older.alcoholDrinks,
    sleepHours: newer.sleepHours ?? older.sleepHours,
    waterL: newer.waterL ?? older.waterL,
    prefilled: [
      ...newer.prefilled,
      ...PREFILLABLE_FIELDS.filter(
        (field) => newer[field] === null && older.prefilled.includes(field),
      ),
    ],
  };
}

/** Returns null when the older log adds nothing to the newer one. */
function mergeDailyLogs(local: DailyLog, remote: DailyLog): RecordEntry | null {
  const [newer, older] = local.updatedAt > remote.updatedAt ? [local, remote] : [remote, local];
  const mergedLog = fillBlankFields(newer, older);
  if (isEqual(mergedLog, newer)) return null;
  const updatedAt = newer.updatedAt + 1;
  return { updatedAt, syncedUpdatedAt: remote.updatedAt, record: { ...mergedLog, updatedAt } };
}

/**
 * Returns the entry to store for a pulled version, or null to keep `local`. The last write wins,
 * and the server wins a tie. In the first pull, two daily logs have no common history and combine.
 */
export function resolveConflict(
  local: RecordEntry | undefined,
  { type, updatedAt, record }: RecordVersion,
  isFirstPull: boolean,
): RecordEntry | null {
  const remote = { updatedAt, syncedUpdatedAt: updatedAt, record };
  if (!local) return remote;
  const isUnrelated = isFirstPull && local.syncedUpdatedAt === null;
  if (isUnrelated && type === 'dailyLogs' && local.record && record) {
    const merged = mergeDailyLogs(local.record as DailyLog, record as DailyLog);
    if (merged) return merged;
  }
  if (updatedAt === local.updatedAt) return isEntryQueued(local) ? remote : null;
  return updatedAt > local.updatedAt ? remote : null;
}

import { sortBy } from 'es-toolkit/array';

import { countActiveMedications } from '~/domain/medications';
import type { Medication } from '~/domain/records/medication';
import { getTierLimits } from '~/features/entitlement/tier';
import { getCurrentInstant } from '~/services/clock/Clock';
import { createRecordId } from '~/state/createRecordId';
import type { Runtime } from '~/state/runtime';

import type { MedicationFormValues } from './medicationForm';

export function canActivateMedication(runtime: Runtime): boolean {
  const activeCount = countActiveMedications(runtime.diary.listRecords('medications'));
  return activeCount < getTierLimits(runtime).maxActiveMedications;
}

/**
 * Creates a medication, or replaces `original`. Adding or reactivating one beyond the tier's limit
 * writes nothing, while one that is already active stays editable. Throws on a failed write.
 */
export function saveMedication(
  runtime: Runtime,
  values: MedicationFormValues,
  original?: Medication,
): 'saved' | 'limitReached' {
  const isActivation = values.active && !original?.active;
  if (isActivation && !canActivateMedication(runtime)) return 'limitReached';
  runtime.diary.saveRecord('medications', {
    ...values,
    id: original?.id ?? createRecordId(),
    createdAt: original?.createdAt ?? getCurrentInstant(runtime.services.clock),
    reminders: values.kind === 'scheduled' ? sortBy(values.reminders, ['time']) : [],
  });
  return 'saved';
}

/**
 * Undoes a deletion. The medication returns paused if another was activated meanwhile and the
 * tier has no room for both. `previousActiveCount` is the count before the deletion.
 */
export function restoreMedication(
  runtime: Runtime,
  medication: Medication,
  previousActiveCount: number,
): void {
  const hasRoom =
    countActiveMedications(runtime.diary.listRecords('medications')) < previousActiveCount ||
    canActivateMedication(runtime);
  runtime.diary.saveRecord('medications', { ...medication, active: medication.active && hasRoom });
}

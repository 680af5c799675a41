import { sortBy } from 'es-toolkit/array';

import type { DoseEvent } from '~/domain/records/doseEvent';
import type { Medication } from '~/domain/records/medication';

export interface MedicationSummary {
  name: string;
  dose: string;
  /** The active medication with this name and dose, if there is one. */
  currentMedication: Medication | null;
  takenCount: number;
  skippedCount: number;
}

/** Returns one row for each name and dose that is active now or has a dose in `doseEvents`. */
export function summarizeMedications(
  medications: readonly Medication[],
  doseEvents: readonly DoseEvent[],
): MedicationSummary[] {
  const summaryByKey = new Map<string, MedicationSummary>();

  function getSummary({ name, dose }: Medication | DoseEvent): MedicationSummary {
    const key = `${name}\n${dose}`;
    let summary = summaryByKey.get(key);
    if (!summary) {
      summary = { name, dose, currentMedication: null, takenCount: 0, skippedCount: 0 };
      summaryByKey.set(key, summary);
    }
    return summary;
  }

  for (const medication of medications) {
    if (medication.active) getSummary(medication).currentMedication = medication;
  }
  for (const doseEvent of doseEvents) {
    getSummary(doseEvent)[doseEvent.status === 'taken' ? 'takenCount' : 'skippedCount'] += 1;
  }
  return sortBy([...summaryByKey.values()], ['name']);
}

import { type TestDeviceOptions } from './createTestDevice';
import { buildDoseEvent, buildMedication } from './medicationBuilders';
import { openTab, pressControl, renderApp } from './renderApp';

export const medication = buildMedication();
export const takenDose = buildDoseEvent(medication, '2027-03-17T08:00:00+01:00');

export function renderWithMedication(options: TestDeviceOptions = {}) {
  return renderApp({
    permission: 'granted',
    ...options,
    records: { medications: [medication], ...options.records },
  });
}

export async function openMedication(rowName = /once a day/) {
  await openTab('Meds');
  await pressControl(rowName);
}

export async function openNewMedication() {
  await openTab('Meds');
  await pressControl('Add medicine');
}

import { range } from 'es-toolkit/math';

import { listDates } from '~/domain/calendarDate';
import { loadDoses } from '~/features/medications/loadDoses';
import { logDose } from '~/features/medications/logDose';
import {
  appendReminder,
  createMedicationFormSchema,
  getMedicationFormValues,
  type MedicationFormValues,
} from '~/features/medications/medicationForm';
import { restoreMedication, saveMedication } from '~/features/medications/saveMedication';
import { createFormatter } from '~/i18n/createFormatter';

import { GB_LOCALE } from '../../../dev/fakes/createFakeServices';
import { createTestRuntime } from '../../support/createTestDevice';
import {
  buildDoseEvent,
  buildMedication,
  buildMedications,
  buildReminders,
} from '../../support/medicationBuilders';

const TODAY = '2027-03-17';
const formatter = createFormatter(GB_LOCALE);

function buildValues(overrides: Partial<MedicationFormValues> = {}): MedicationFormValues {
  return { ...getMedicationFormValues(undefined), name: 'Meclizine', ...overrides };
}

describe('medication form', () => {
  function listErrors(overrides: Partial<MedicationFormValues>, otherReminderCount = 0) {
    const times = range(otherReminderCount).map(
      (minute) => `06:${String(minute).padStart(2, '0')}`,
    );
    const schema = createMedicationFormSchema([buildMedication({ times })], formatter);
    return schema.safeParse(buildValues(overrides)).error?.issues.map(({ message }) => message);
  }

  it('refuses a name of only spaces', () => {
    expect(listErrors({ name: '  ' })).toEqual([expect.stringContaining('medicine’s name')]);
  });

  it('refuses a name over 60 characters', () => {
    expect(listErrors({ name: 'x'.repeat(61) })).toEqual(['Use 60 characters or fewer.']);
  });

  it('names a duplicate time', () => {
    const reminders = buildReminders(['08:00', '20:00', '08:00']);

    expect(listErrors({ reminders })).toEqual(['08:00 is listed twice. Change or remove one.']);
  });

  it('requires a time for a scheduled medication', () => {
    expect(listErrors({ reminders: [] })).toEqual([expect.stringContaining('at least one time')]);
  });

  it('requires no time for an as-needed medication', () => {
    expect(listErrors({ kind: 'asNeeded', reminders: [] })).toBeUndefined();
  });

  it('accepts the 60th reminder', () => {
    expect(listErrors({}, 59)).toBeUndefined();
  });

  it('refuses the 61st reminder with the reason', () => {
    expect(listErrors({}, 60)).toEqual([expect.stringMatching(/only 60 daily reminders.*61/)]);
  });

  it('does not count the reminders of a paused medication', () => {
    expect(listErrors({ active: false }, 60)).toBeUndefined();
  });
});

describe('free limit', () => {
  it('refuses a third active medication, also an as-needed one', () => {
    const runtime = createTestRuntime({ records: { medications: buildMedications('A', 'B') } });

    expect(saveMedication(runtime, buildValues({ kind: 'asNeeded' }))).toBe('limitReached');
    expect(runtime.diary.listRecords('medications')).toHaveLength(2);
  });

  it('refuses to reactivate a third medication', () => {
    const paused = buildMedication({ active: false });
    const runtime = createTestRuntime({
      records: { medications: [...buildMedications('A', 'B'), paused] },
    });

    expect(saveMedication(runtime, buildValues(), paused)).toBe('limitReached');
  });

  it('does not count a paused medication', () => {
    const medications = [buildMedication(), buildMedication({ active: false })];

    expect(saveMedication(createTestRuntime({ records: { medications } }), buildValues())).toBe(
      'saved',
    );
  });

  it('keeps a medication beyond the limit editable after a downgrade', () => {
    const medications = buildMedications('A', 'B', 'C');
    const runtime = createTestRuntime({ records: { medications } });

    expect(saveMedication(runtime, buildValues(), medications[2])).toBe('saved');
  });

  it('restores a deleted medication as paused if another was added meanwhile', () => {
    const deleted = buildMedication();
    const runtime = createTestRuntime({ records: { medications: buildMedications('A', 'B') } });

    restoreMedication(runtime, deleted, 2);

    expect(runtime.diary.getRecord('medications', deleted.id)?.active).toBe(false);
  });

  it('restores a deleted medication unchanged after a downgrade', () => {
    const deleted = buildMedication();
    const runtime = createTestRuntime({ records: { medications: buildMedications('A', 'B') } });

    restoreMedication(runtime, deleted, 3);

    expect(runtime.diary.getRecord('medications', deleted.id)?.active).toBe(true);
  });
});

describe('history after an edit', () => {
  it('edge case 11: keeps seven doses of 16 mg after a change to 24 mg', () => {
    const medication = buildMedication({ dose: '16 mg' });
    const runtime = createTestRuntime({ records: { medications: [medication] } });
    for (const date of listDates({ from: '2027-01-01', to: '2027-01-07' })) {
      runtime.services.clock.setNow(`${date}T08:00:00+01:00`);
      logDose(runtime, loadDoses(runtime, date)[0]!, 'taken');
    }
    runtime.services.clock.setNow('2027-01-08T07:00:00+01:00');

    saveMedication(runtime, { ...medication, dose: '24 mg' }, medication);

    expect(runtime.diary.listRecords('doseEvents').map(({ dose }) => dose)).toEqual(
      Array(7).fill('16 mg'),
    );
    expect(loadDoses(runtime, '2027-01-08')).toMatchObject([{ dose: '24 mg' }]);
  });

  it('edge case 22: offers no second dose when a taken time is removed and another added', () => {
    const medication = buildMedication();
    const doseEvents = [buildDoseEvent(medication, `${TODAY}T08:00:00+01:00`)];
    const runtime = createTestRuntime({ records: { medications: [medication], doseEvents } });
    const reminders = appendReminder([], medication.reminders).map(({ id }) => ({
      id,
      time: '09:00',
    }));

    saveMedication(runtime, { ...medication, reminders }, medication);

    expect(loadDoses(runtime, TODAY)).toMatchObject([{ status: 'taken' }]);
  });
});

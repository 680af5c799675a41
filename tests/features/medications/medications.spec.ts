import { range } from 'es-toolkit/math';

import { listDates, MS_PER_MINUTE } from '~/domain/calendarDate';
import {
  createDoseFormSchema,
  getDoseFormValues,
  listDoseOptions,
  saveDoseForm,
} from '~/features/medications/doseForm';
import { loadDoseHistory } from '~/features/medications/doseHistory';
import { loadDoses } from '~/features/medications/loadDoses';
import { logDose } from '~/features/medications/logDose';
import {
  appendReminder,
  createMedicationFormSchema,
  getMedicationFormValues,
  type MedicationFormValues,
} from '~/features/medications/medicationForm';
import { loadMedicationList } from '~/features/medications/medicationList';
import { restoreMedication, saveMedication } from '~/features/medications/saveMedication';
import { loadTodayDoses } from '~/features/medications/todayDoses';
import { logAsNeededDose, logRescueDose } from '~/features/medications/unscheduledDoses';
import { createFormatter } from '~/i18n/createFormatter';

import { GB_LOCALE } from '../../../dev/fakes/createFakeServices';
import { createTestRuntime, TEST_NOW } from '../../support/createTestDevice';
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

describe('logDose', () => {
  it('dismisses the delivered notification of the dose', () => {
    const runtime = createTestRuntime({ records: { medications: [buildMedication()] } });
    const dose = loadDoses(runtime, TODAY)[0]!;

    logDose(runtime, dose, 'taken');

    expect(runtime.services.notifier.dismissedIds).toEqual([dose.reminderId]);
  });

  it('reports an Undo that fails to write', () => {
    const runtime = createTestRuntime({ records: { medications: [buildMedication()] } });
    logDose(runtime, loadDoses(runtime, TODAY)[0]!, 'taken');
    runtime.services.storage.failWritesAfter(0);

    runtime.notices.getState().notice?.action?.onPress();

    expect(runtime.notices.getState().notice?.message).toContain('wasn’t saved');
  });
});

describe('logAsNeededDose', () => {
  it('answers a second press with "Already taken"', () => {
    const medication = buildMedication({ name: 'Meclizine', kind: 'asNeeded' });
    const runtime = createTestRuntime();
    logAsNeededDose(runtime, medication, formatter);

    logAsNeededDose(runtime, medication, formatter);

    expect(runtime.diary.listRecords('doseEvents')).toHaveLength(1);
    expect(runtime.notices.getState().notice?.message).toBe('Already taken: Meclizine at 09:41');
  });
});

describe('logRescueDose', () => {
  const meclizine = buildMedication({ name: 'Meclizine', dose: '25 mg', kind: 'asNeeded' });

  it('logs the only as-needed medication', () => {
    const runtime = createTestRuntime({ records: { medications: [meclizine, buildMedication()] } });

    logRescueDose(runtime);

    expect(runtime.diary.listRecords('doseEvents')).toMatchObject([
      { medicationId: meclizine.id, dose: '25 mg', takenAt: TEST_NOW },
    ]);
  });

  it('does not guess between two as-needed medications', () => {
    const medications = [meclizine, buildMedication({ kind: 'asNeeded' })];
    const runtime = createTestRuntime({ records: { medications } });

    logRescueDose(runtime);

    expect(runtime.diary.listRecords('doseEvents')).toMatchObject([
      { medicationId: null, name: 'Rescue medicine' },
    ]);
  });

  it.each([
    [MS_PER_MINUTE - 1, 1],
    [MS_PER_MINUTE, 2],
  ])('after a second press %i ms later, %i doses are stored', (delayMs, expectedCount) => {
    const runtime = createTestRuntime();
    logRescueDose(runtime);
    runtime.services.clock.advanceBy(delayMs);

    logRescueDose(runtime);

    expect(runtime.diary.listRecords('doseEvents')).toHaveLength(expectedCount);
  });

  it('shows as the last dose of the medication', () => {
    const runtime = createTestRuntime({ records: { medications: [meclizine] } });
    logRescueDose(runtime);
    runtime.services.clock.setNow('2027-03-20T09:00:00+01:00');

    expect(loadMedicationList(runtime, formatter).asNeeded).toMatchObject([
      { detail: '25 mg · last on 17 Mar' },
    ]);
  });
});

describe('dose form', () => {
  function createRuntimeWithRescueDose() {
    const runtime = createTestRuntime();
    logRescueDose(runtime);
    return { runtime, doseId: runtime.diary.listRecords('doseEvents')[0]!.id };
  }

  it('offers the unlogged doses of the date, the as-needed medications and a rescue dose', () => {
    const scheduled = buildMedication({ times: ['08:00', '20:00'] });
    const runtime = createTestRuntime({
      records: {
        medications: [scheduled, buildMedication({ name: 'Meclizine', kind: 'asNeeded' })],
        doseEvents: [buildDoseEvent(scheduled, '2027-03-16T08:00:00+01:00')],
      },
    });

    expect(listDoseOptions(runtime, '2027-03-16')).toMatchObject([
      { name: 'Betahistine', scheduledAt: '2027-03-16T20:00:00+01:00' },
      { name: 'Meclizine' },
      { name: 'Rescue medicine' },
    ]);
  });

  it('refuses a future time', () => {
    const values = {
      optionIndex: 0,
      dose: '',
      status: 'taken',
      takenAt: `${TODAY}T09:42:00+01:00`,
    };

    const { error } = createDoseFormSchema(createTestRuntime().services.clock).safeParse(values);

    expect(error?.issues).toMatchObject([{ path: ['takenAt'] }]);
  });

  it('assigns a medication to an unnamed rescue dose', () => {
    const { runtime, doseId } = createRuntimeWithRescueDose();
    saveMedication(runtime, buildValues({ kind: 'asNeeded' }));
    const option = listDoseOptions(runtime, TODAY, doseId)[1]!;

    saveDoseForm(runtime, option, getDoseFormValues(option, 1, runtime.services.clock));

    expect(runtime.diary.listRecords('doseEvents')).toMatchObject([
      { id: doseId, name: 'Meclizine' },
    ]);
  });

  it('moves an unscheduled dose to the date on which it was taken', () => {
    const { runtime, doseId } = createRuntimeWithRescueDose();
    const [option] = listDoseOptions(runtime, TODAY, doseId);
    const takenAt = '2027-03-16T23:50:00+01:00';

    saveDoseForm(runtime, option, { optionIndex: 0, dose: '', status: 'taken', takenAt });

    expect(loadDoses(runtime, TODAY)).toEqual([]);
    expect(loadDoses(runtime, '2027-03-16')).toMatchObject([{ takenAt }]);
  });
});

describe('loading', () => {
  const medication = buildMedication();
  const doseEvents = listDates({ from: '2027-03-10', to: TODAY }).map((date) =>
    buildDoseEvent(medication, `${date}T08:00:00+01:00`),
  );

  it('returns the latest dates of the history, without deleted doses', () => {
    const { diary } = createTestRuntime({ records: { doseEvents } });
    diary.deleteRecord('doseEvents', doseEvents.at(-2)!.id);

    expect(loadDoseHistory(diary, 2).map(({ date }) => date)).toEqual([TODAY, '2027-03-15']);
  });

  it('reads only the doses of the current date for Today', () => {
    const runtime = createTestRuntime({ records: { medications: [medication], doseEvents } });
    const getString = jest.spyOn(runtime.services.storage, 'getString');

    loadTodayDoses(runtime, formatter);

    expect(
      getString.mock.calls.filter(([partition]) => partition.startsWith('doseEvents')),
    ).toEqual([['doseEvents.2027', doseEvents.at(-1)!.id]]);
  });
});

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
  getMedicationFormValues,
  type MedicationFormValues,
} from '~/features/medications/medicationForm';
import { loadMedicationList } from '~/features/medications/medicationList';
import { saveMedication } from '~/features/medications/saveMedication';
import { loadTodayDoses } from '~/features/medications/todayDoses';
import { logAsNeededDose, logRescueDose } from '~/features/medications/unscheduledDoses';
import { createFormatter } from '~/i18n/createFormatter';

import { GB_LOCALE } from '../../../dev/fakes/createFakeServices';
import { createTestRuntime, TEST_NOW } from '../../support/createTestDevice';
import { buildDoseEvent, buildMedication } from '../../support/medicationBuilders';

const TODAY = '2027-03-17';
const formatter = createFormatter(GB_LOCALE);

function buildValues(overrides: Partial<MedicationFormValues> = {}): MedicationFormValues {
  return { ...getMedicationFormValues(undefined), name: 'Meclizine', ...overrides };
}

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

import { MS_PER_DAY } from '~/domain/calendarDate';
import { FREE_ENTITLEMENT } from '~/domain/entitlement';
import { refreshEntitlement } from '~/features/entitlement/refreshEntitlement';
import { storeEntitlement } from '~/features/entitlement/storeEntitlement';
import { billingEntitlementValue, serverEntitlementValue } from '~/features/entitlement/tier';
import { loadDoses } from '~/features/medications/loadDoses';
import { handleReminderResponse } from '~/features/reminders/handleReminderResponse';
import { getNotifierStatusStore } from '~/features/reminders/notifierStatus';
import { reconcileReminders } from '~/features/reminders/reconcileReminders';
import { EVENING_REMINDER_ID, planReminders } from '~/features/reminders/reminderPlan';
import { updateReminderSettings } from '~/features/reminders/reminderSettings';
import { deleteAllData } from '~/features/settings/deleteAllData';
import { createFormatter } from '~/i18n/createFormatter';
import type { ReminderResponse } from '~/services/notifier/Notifier';

import { GB_LOCALE } from '../../../dev/fakes/createFakeServices';
import {
  createTestRuntime,
  TEST_NOW,
  type TestDeviceOptions,
} from '../../support/createTestDevice';
import {
  buildDoseEvent,
  buildMedication,
  buildMedications,
  getFirstReminderId,
} from '../../support/medicationBuilders';

const formatter = createFormatter(GB_LOCALE);
const medication = buildMedication();
const reminderId = getFirstReminderId(medication);

function createReminderRuntime(options: TestDeviceOptions = {}) {
  return createTestRuntime({
    permission: 'granted',
    records: { medications: [medication] },
    ...options,
  });
}

describe('planReminders', () => {
  it('hides the medication name by default', () => {
    expect(planReminders(createReminderRuntime().diary, formatter)).toEqual([
      {
        id: reminderId,
        kind: 'dose',
        time: '08:00',
        title: 'Check your 08:00 dose',
        body: 'Mark it as taken or skipped.',
      },
    ]);
  });

  it('shows the medication name when that is turned on', () => {
    const { diary } = createReminderRuntime();

    updateReminderSettings(diary, { isMedicationNameShown: true });

    expect(planReminders(diary, formatter)).toMatchObject([{ body: 'Betahistine · 16 mg' }]);
  });

  it('keeps the evening reminder when dose reminders are off', () => {
    const { diary } = createReminderRuntime();

    updateReminderSettings(diary, { areDoseRemindersOn: false, isEveningReminderOn: true });

    expect(planReminders(diary, formatter)).toMatchObject([{ kind: 'dailyLog', time: '20:30' }]);
  });
});

describe('after the subscription expires', () => {
  const medications = buildMedications('First', 'Second', 'Third');
  const entitlement = { isPro: true, productId: 'monthly', expiresAt: '2027-03-18T00:00:00Z' };

  function createExpiredRuntime(definition = billingEntitlementValue) {
    const runtime = createReminderRuntime({ records: { medications } });
    storeEntitlement(runtime, definition, entitlement);
    runtime.services.clock.advanceBy(2 * MS_PER_DAY);
    return runtime;
  }

  it('keeps every reminder while the store is unreachable', async () => {
    const runtime = createExpiredRuntime();
    runtime.services.billingSource.setReachable(false);

    await refreshEntitlement(runtime);

    expect(planReminders(runtime.diary, formatter)).toHaveLength(3);
  });

  it.each([
    ['no subscription', FREE_ENTITLEMENT],
    ['the expired subscription', entitlement],
  ])('keeps the two oldest medications when the store reports %s', async (_name, answer) => {
    const runtime = createExpiredRuntime();
    runtime.services.billingSource.setEntitlement(answer);

    await refreshEntitlement(runtime);

    expect(planReminders(runtime.diary, formatter).map(({ id }) => id)).toEqual(
      medications.slice(0, 2).map(getFirstReminderId),
    );
  });

  it('keeps every reminder of a synced entitlement until the server answers', async () => {
    const runtime = createExpiredRuntime(serverEntitlementValue);

    await refreshEntitlement(runtime);

    expect(planReminders(runtime.diary, formatter)).toHaveLength(3);
  });
});

describe('reconcileReminders', () => {
  it('edge case 3: keeps one reminder, at 08:00 New York time, after travel from London', async () => {
    const runtime = createReminderRuntime({
      now: '2027-01-10T20:00:00Z',
      timeZone: 'Europe/London',
    });
    await reconcileReminders(runtime, formatter);
    runtime.services.clock.setTimeZone('America/New_York');

    await reconcileReminders(runtime, formatter);

    const expectedInstant = '2027-01-11T08:00:00-05:00';
    expect(
      runtime.services.notifier.listDeliveries({ from: '2027-01-11', to: '2027-01-11' }),
    ).toEqual([expectedInstant]);
    expect(loadDoses(runtime, '2027-01-11')).toMatchObject([{ scheduledAt: expectedInstant }]);
  });

  it('edge case 3: does not offer a dose again that was taken in London that day', () => {
    const doseEvents = [buildDoseEvent(medication, '2027-01-11T08:00:00+00:00')];
    const runtime = createReminderRuntime({
      timeZone: 'America/New_York',
      records: { medications: [medication], doseEvents },
    });

    expect(loadDoses(runtime, '2027-01-11')).toMatchObject([{ status: 'taken' }]);
  });

  it('cancels the reminders of a deleted medication', async () => {
    const runtime = createReminderRuntime();
    await reconcileReminders(runtime, formatter);
    runtime.diary.deleteRecord('medications', medication.id);

    await reconcileReminders(runtime, formatter);

    expect(runtime.services.notifier.listReminders()).toEqual([]);
  });

  it('schedules the other reminders when one is refused', async () => {
    const runtime = createReminderRuntime({ records: { medications: buildMedications('A', 'B') } });
    jest.spyOn(runtime.services.notifier, 'scheduleReminder').mockRejectedValueOnce(new Error());

    await reconcileReminders(runtime, formatter);

    expect(runtime.services.notifier.listReminders()).toHaveLength(1);
    expect(getNotifierStatusStore(runtime).getState().hasFailed).toBe(true);
  });

  it('leaves no reminder when Delete all runs meanwhile', async () => {
    const runtime = createReminderRuntime();

    await Promise.all([reconcileReminders(runtime, formatter), deleteAllData(runtime)]);

    expect(runtime.services.notifier.listReminders()).toEqual([]);
  });
});

describe('handleReminderResponse', () => {
  function buildResponse(
    action: ReminderResponse['action'],
    deliveredAt = '2027-03-17T08:00:00+01:00',
  ): ReminderResponse {
    return { reminderId, action, deliveredAtMs: Date.parse(deliveredAt) };
  }

  it.each([
    ['taken', TEST_NOW],
    ['skipped', null],
  ] as const)('stores the action %s', (status, takenAt) => {
    const runtime = createReminderRuntime();

    handleReminderResponse(runtime, buildResponse(status), formatter);

    expect(runtime.diary.listRecords('doseEvents')).toMatchObject([{ status, takenAt }]);
  });

  it('changes nothing when an action is delivered twice', () => {
    const runtime = createReminderRuntime();
    handleReminderResponse(runtime, buildResponse('taken'), formatter);
    const expectedEvents = runtime.diary.listRecords('doseEvents');
    runtime.services.clock.advanceBy(60_000);

    handleReminderResponse(runtime, buildResponse('taken'), formatter);

    expect(runtime.diary.listRecords('doseEvents')).toEqual(expectedEvents);
  });

  it('changes nothing for a deleted medication', () => {
    const runtime = createReminderRuntime();
    runtime.diary.deleteRecord('medications', medication.id);

    handleReminderResponse(runtime, buildResponse('taken'), formatter);

    expect(runtime.diary.listRecords('doseEvents')).toEqual([]);
  });

  it('logs the dose of the delivery date when the action comes a day later', () => {
    const runtime = createReminderRuntime({ now: '2027-03-18T07:00:00+01:00' });

    handleReminderResponse(runtime, buildResponse('taken'), formatter);

    expect(loadDoses(runtime, '2027-03-17')).toMatchObject([{ status: 'taken' }]);
    expect(loadDoses(runtime, '2027-03-18')).toMatchObject([{ status: 'pending' }]);
  });

  it('opens the form of a pending dose of an earlier date', () => {
    const runtime = createReminderRuntime({ now: '2027-03-18T07:00:00+01:00' });

    expect(handleReminderResponse(runtime, buildResponse('open'), formatter)).toMatchObject({
      screen: 'DoseForm',
      date: '2027-03-17',
    });
  });

  it('opens the daily log of the evening on which the reminder was delivered', () => {
    const response = {
      ...buildResponse('open', '2027-03-16T20:30:00+01:00'),
      reminderId: EVENING_REMINDER_ID,
    };

    expect(handleReminderResponse(createReminderRuntime(), response, formatter)).toEqual({
      screen: 'DailyLog',
      date: '2027-03-16',
    });
  });
});

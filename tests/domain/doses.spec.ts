import fc from 'fast-check';

import { fromDayIndex, MS_PER_MINUTE } from '~/domain/calendarDate';
import { getDoseState, getReminderDate, listDoses } from '~/domain/doses';
import { resolveWallTime, toEpochMs } from '~/domain/instant';

import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { TEST_NOW } from '../support/createTestDevice';
import { buildDoseEvent, buildMedication } from '../support/medicationBuilders';

const berlin = createFakeClock(TEST_NOW, 'Europe/Berlin');

function listScheduledInstants(time: string, date: string) {
  return listDoses([buildMedication({ times: [time] })], [], date, berlin).map(
    ({ scheduledAt }) => scheduledAt,
  );
}

describe('listDoses', () => {
  it('edge case 1: keeps 07:00 local across the start of summer time', () => {
    expect(listScheduledInstants('07:00', '2027-03-27')).toEqual(['2027-03-27T07:00:00+01:00']);
    expect(listScheduledInstants('07:00', '2027-03-28')).toEqual(['2027-03-28T07:00:00+02:00']);
  });

  it('edge case 2: gives one dose when 02:30 is skipped', () => {
    expect(listScheduledInstants('02:30', '2027-03-28')).toEqual(['2027-03-28T03:30:00+02:00']);
  });

  it('edge case 2: gives one dose when 02:30 occurs twice', () => {
    expect(listScheduledInstants('02:30', '2026-10-25')).toEqual(['2026-10-25T02:30:00+02:00']);
  });

  it('derives no dose from a paused or an as-needed medication', () => {
    const medications = [buildMedication({ active: false }), buildMedication({ kind: 'asNeeded' })];

    expect(listDoses(medications, [], '2027-03-17', berlin)).toEqual([]);
  });

  it('keeps the logged dose of a deleted medication', () => {
    const doseEvent = buildDoseEvent(buildMedication(), '2027-03-17T08:00:00+01:00');

    expect(listDoses([], [doseEvent], '2027-03-17', berlin)).toEqual([doseEvent]);
  });

  it('orders the doses of all medications by time', () => {
    const medications = [
      buildMedication({ name: 'Twice', times: ['08:00', '20:00'] }),
      buildMedication({ name: 'Once', times: ['09:30'] }),
    ];

    const doses = listDoses(medications, [], '2027-03-17', berlin);

    expect(doses.map(({ name }) => name)).toEqual(['Twice', 'Once', 'Twice']);
  });
});

describe('getDoseState', () => {
  it.each([
    ['07:29', 'upcoming'],
    ['07:30', 'due'],
    ['09:59', 'due'],
    ['10:00', 'overdue'],
  ])('at %s, a pending 08:00 dose is %s', (time, expectedState) => {
    const [dose] = listDoses([buildMedication()], [], '2027-03-17', berlin);

    expect(getDoseState(dose!, Date.parse(`2027-03-17T${time}:00+01:00`))).toBe(expectedState);
  });
});

describe('getReminderDate', () => {
  it('returns the scheduled date for any delivery up to three hours late', () => {
    const dates = fc.integer({ min: 20_000, max: 22_000 }).map(fromDayIndex);
    const times = fc
      .integer({ min: 0, max: 1439 })
      .map((minute) => new Date(minute * MS_PER_MINUTE).toISOString().slice(11, 16));
    const zones = fc.constantFrom('Europe/Berlin', 'America/New_York', 'Australia/Lord_Howe');

    fc.assert(
      fc.property(dates, times, zones, fc.nat(180), (date, time, zone, delayMinutes) => {
        const clock = createFakeClock(TEST_NOW, zone);
        const dueMs = toEpochMs(resolveWallTime({ date, time }, clock));

        expect(getReminderDate(time, dueMs + delayMinutes * MS_PER_MINUTE, clock)).toBe(date);
      }),
    );
  });

  it('returns the delivery date when the reminder has since moved to a later time', () => {
    const deliveredAtMs = Date.parse('2027-03-17T08:00:00+01:00');

    expect(getReminderDate('22:00', deliveredAtMs, berlin)).toBe('2027-03-17');
  });
});

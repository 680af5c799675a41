import fc from 'fast-check';

import {
  createInstant,
  editInstant,
  getWallTime,
  instantSchema,
  resolveWallTime,
  toEpochMs,
} from '~/domain/instant';

import { createFakeClock } from '../../dev/fakes/createFakeClock';

const getZone = (name: string) => createFakeClock('2027-01-01T00:00:00Z', name);
const berlin = getZone('Europe/Berlin');

const zones = fc
  .constantFrom('Europe/Berlin', 'America/St_Johns', 'Asia/Kathmandu', 'Australia/Lord_Howe', 'UTC')
  .map(getZone);
const epochValues = fc
  .integer({ min: Date.UTC(2015, 0) / 1000, max: Date.UTC(2040, 0) / 1000 })
  .map((seconds) => seconds * 1000);

describe('createInstant', () => {
  it('preserves the epoch value in every zone', () => {
    fc.assert(
      fc.property(epochValues, zones, (epochMs, zone) => {
        expect(toEpochMs(instantSchema.parse(createInstant(epochMs, zone)))).toBe(epochMs);
      }),
    );
  });

  it('writes a negative offset with minutes', () => {
    expect(createInstant(Date.UTC(2027, 0, 1), getZone('America/St_Johns'))).toBe(
      '2026-12-31T20:30:00-03:30',
    );
  });
});

describe('resolveWallTime', () => {
  it('preserves every wall time that exists', () => {
    fc.assert(
      fc.property(epochValues, zones, (epochMs, zone) => {
        const wallTime = getWallTime(createInstant(epochMs, zone));

        expect(getWallTime(resolveWallTime(wallTime, zone))).toEqual(wallTime);
      }),
    );
  });

  it('moves a skipped time forward', () => {
    expect(resolveWallTime({ date: '2027-03-28', time: '02:30' }, berlin)).toBe(
      '2027-03-28T03:30:00+02:00',
    );
  });

  it('chooses the first occurrence of a repeated time', () => {
    expect(resolveWallTime({ date: '2026-10-25', time: '02:30' }, berlin)).toBe(
      '2026-10-25T02:30:00+02:00',
    );
  });
});

describe('editInstant', () => {
  it('keeps the offset of a record from another zone', () => {
    const wallTime = { date: '2027-04-12', time: '08:00' };

    expect(editInstant('2027-04-12T07:00:00+08:00', wallTime, berlin)).toBe(
      '2027-04-12T08:00:00+08:00',
    );
  });

  it('follows daylight saving for a record from the device zone', () => {
    const wallTime = { date: '2027-07-01', time: '07:00' };

    expect(editInstant('2027-01-10T07:00:00+01:00', wallTime, berlin)).toBe(
      '2027-07-01T07:00:00+02:00',
    );
  });

  it('keeps the seconds when the wall time is unchanged', () => {
    const instant = '2027-01-10T07:00:42+01:00';

    expect(editInstant(instant, getWallTime(instant), berlin)).toBe(instant);
  });
});

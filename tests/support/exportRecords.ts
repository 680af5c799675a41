import { buildEarCheck, buildEpisode } from './builders';

export const SPECIAL_NOTES = ['Ménière, "bad" one\nslept after', '=1+1', '<b>not bold</b>'];

export const JANUARY_RANGE = { from: '2027-01-01', to: '2027-01-10' };

/** One episode and one ear check just inside `JANUARY_RANGE`, and one of each just outside it. */
export const JANUARY_BOUNDARY_RECORDS = {
  episodes: [
    buildEpisode({ startAt: '2026-12-31T22:00:00+01:00', endAt: '2027-01-01T03:00:00+01:00' }),
    buildEpisode({ startAt: '2026-12-31T18:00:00+01:00', endAt: '2026-12-31T19:00:00+01:00' }),
  ],
  earChecks: [
    buildEarCheck({ takenAt: '2027-01-10T23:59:00+01:00' }),
    buildEarCheck({ takenAt: '2027-01-11T00:01:00+01:00' }),
  ],
};

import { groups } from 'd3-array';
import { sortBy } from 'es-toolkit/array';
import { mean } from 'es-toolkit/math';

import type { CalendarDate } from './calendarDate';
import {
  TESTED_EARS,
  type HearingTest,
  type TestedEar,
  type Threshold,
  type Thresholds,
} from './records/hearingTest';

/** The smallest change of the pure-tone average that AAO-HNS (1995) calls significant. */
export const SIGNIFICANT_CHANGE_DB = 10;

export interface EarResult {
  test: HearingTest;
  averageDb: number | null;
  /** The change since the same ear's latest earlier average. A positive change is a loss. */
  change: { deltaDb: number; sinceDate: CalendarDate; isSignificant: boolean } | null;
}

/** The tests of one date: at most one for each ear, left first. */
export interface HearingVisit {
  date: CalendarDate;
  results: EarResult[];
}

function computeMeanDb(thresholds: (Threshold | null | undefined)[]): number | null {
  return thresholds.every((threshold) => typeof threshold === 'number') ? mean(thresholds) : null;
}

/**
 * Returns the unrounded mean of 500, 1000, 2000 and 3000 Hz, or null when one is missing or
 * `noResponse`. An untested 3000 Hz is the mean of 2000 and 4000 Hz.
 */
export function computePureToneAverage(thresholds: Thresholds): number | null {
  const thresholdAt3000Hz = thresholds[3000] ?? computeMeanDb([thresholds[2000], thresholds[4000]]);
  return computeMeanDb([thresholds[500], thresholds[1000], thresholds[2000], thresholdAt3000Hz]);
}

/**
 * Groups `tests` by date, oldest first. When a sync or a restore leaves two tests of one ear on one
 * date, the one with the greater `updatedAt` is used.
 */
export function listHearingVisits(tests: readonly HearingTest[]): HearingVisit[] {
  const latestAverageByEar = new Map<TestedEar, { date: CalendarDate; averageDb: number }>();

  function buildResult(test: HearingTest): EarResult {
    const averageDb = computePureToneAverage(test.thresholds);
    if (averageDb === null) return { test, averageDb, change: null };
    const previous = latestAverageByEar.get(test.ear);
    latestAverageByEar.set(test.ear, { date: test.date, averageDb });
    if (!previous) return { test, averageDb, change: null };
    const deltaDb = averageDb - previous.averageDb;
    const isSignificant = Math.abs(deltaDb) >= SIGNIFICANT_CHANGE_DB;
    return { test, averageDb, change: { deltaDb, sinceDate: previous.date, isSignificant } };
  }

  return groups(sortBy(tests, ['date', 'updatedAt']), (test) => test.date).map(
    ([date, dateTests]) => ({
      date,
      results: TESTED_EARS.flatMap(
        (ear) => dateTests.findLast((test) => test.ear === ear) ?? [],
      ).map(buildResult),
    }),
  );
}

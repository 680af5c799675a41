import { groups } from 'd3-array';
import { sortBy } from 'es-toolkit/array';
import { meanBy } from 'es-toolkit/math';

import { isDateInRange, type DateRange } from './calendarDate';
import { getInstantDate } from './instant';
import type { DailyValue } from './periods';
import type { Ear } from './records/commonFields';
import type { EarCheck, EarSymptom } from './records/earCheck';

/** Returns the checks that describe `ear`. A check of both ears describes the left and the right. */
export function filterChecksByEar(earChecks: readonly EarCheck[], ear: Ear): EarCheck[] {
  const isOneSide = ear === 'left' || ear === 'right';
  return earChecks.filter((check) => check.ear === ear || (isOneSide && check.ear === 'both'));
}

/** Returns each symptom's mean rating on the dates of `range` that have a check, in date order. */
export function listDailyEarRatings(
  earChecks: readonly EarCheck[],
  range: DateRange,
): Record<EarSymptom, DailyValue[]> {
  const days = sortBy(
    groups(earChecks, (check) => getInstantDate(check.takenAt))
      .map(([date, checks]) => ({ date, checks }))
      .filter(({ date }) => isDateInRange(date, range)),
    ['date'],
  );
  const listRatings = (symptom: EarSymptom) =>
    days.map(({ date, checks }) => ({ date, value: meanBy(checks, (check) => check[symptom]) }));
  return {
    ringing: listRatings('ringing'),
    fullness: listRatings('fullness'),
    muffled: listRatings('muffled'),
  };
}

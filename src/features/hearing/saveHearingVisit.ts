import { partition } from 'es-toolkit/array';

import { TESTED_EARS } from '~/domain/records/hearingTest';
import type { Runtime } from '~/state/runtime';

import { hasResults, type HearingTestFormOutput } from './hearingTestForm';

/** Stores one test for each ear with a result, then deletes the test of an ear that was cleared. */
export function saveHearingVisit({ diary }: Runtime, { date, ears, notes }: HearingTestFormOutput) {
  const [testedEars, blankEars] = partition(TESTED_EARS, (ear) => hasResults(ears[ear]));
  for (const ear of testedEars)
    diary.saveRecord('hearingTests', { ...ears[ear], date, ear, notes });
  for (const { id } of blankEars.map((ear) => ears[ear])) {
    if (diary.getRecord('hearingTests', id)) diary.deleteRecord('hearingTests', id);
  }
}

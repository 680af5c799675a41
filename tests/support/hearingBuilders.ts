import type { HearingTest } from '~/domain/records/hearingTest';
import type { Treatment } from '~/domain/records/treatment';
import { createRecordId } from '~/state/createRecordId';

/** Returns thresholds whose pure-tone average is `levelDb`. */
export function buildFlatThresholds(levelDb: number) {
  return { 500: levelDb, 1000: levelDb, 2000: levelDb, 4000: levelDb };
}

export function buildHearingTest(overrides: Partial<HearingTest> = {}): HearingTest {
  return {
    id: createRecordId(),
    updatedAt: 1,
    date: '2027-03-10',
    ear: 'left',
    thresholds: buildFlatThresholds(40),
    wordRecognitionPct: null,
    notes: '',
    ...overrides,
  };
}

export function buildTreatment(overrides: Partial<Treatment> = {}): Treatment {
  return {
    id: createRecordId(),
    updatedAt: 1,
    date: '2027-03-10',
    kind: 'injection',
    label: 'Steroid injection',
    ...overrides,
  };
}

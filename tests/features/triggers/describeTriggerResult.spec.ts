import type { FactorComparison } from '~/domain/analyzeFactor';
import type { TriggerResult } from '~/features/triggers/analyzeTriggers';
import {
  describeTriggerResult,
  getPressureSensitivityLabel,
} from '~/features/triggers/describeTriggerResult';
import { createFormatter } from '~/i18n/createFormatter';

import { US_LOCALE } from '../../../dev/fakes/createFakeServices';

const formatter = createFormatter(US_LOCALE);

function buildResult(overrides: Partial<FactorComparison> = {}): TriggerResult {
  return {
    factorId: 'highSodium',
    factorDayCount: 90,
    episodeCount: 15,
    association: 'moreLikely',
    bucketDayCount: 21,
    bucketOutcomeCount: 9,
    otherDayCount: 69,
    otherOutcomeCount: 14,
    ratio: 2.112,
    zScore: 3,
    evidenceLevel: 'strong',
    ...overrides,
  };
}

it.each([
  ['moreLikely', 2.112, 'Episodes 2.1× more likely after high-salt days'],
  ['moreLikely', null, 'Episodes more likely after high-salt days'],
  ['lessLikely', 0.63, 'Episodes 37% less likely after high-salt days'],
  ['lessLikely', 0, 'Episodes less likely after high-salt days'],
  ['none', 1.1, 'No clear link after high-salt days'],
] as const)('describes %s with ratio %s', (association, ratio, sentence) => {
  expect(describeTriggerResult(buildResult({ association, ratio }), formatter).sentence).toBe(
    sentence,
  );
});

it('states both counts', () => {
  expect(describeTriggerResult(buildResult(), formatter).counts).toMatchObject({
    bucket: { label: 'Sodium over 4 g', text: '9 of 21 days' },
    other: { label: 'Other days', text: '14 of 69 days' },
  });
});

it.each([
  ['moreLikely', 'strong', 'Consistent pattern'],
  ['moreLikely', 'weak', 'Early sign'],
  ['lessLikely', 'none', 'Could be chance'],
  ['none', 'none', null],
] as const)('labels %s with %s evidence as %s', (association, evidenceLevel, label) => {
  const result = buildResult({ association, evidenceLevel });

  expect(describeTriggerResult(result, formatter).evidenceLabel).toBe(label);
});

it.each([
  [10, 5, 'Needs 20 more logged days'],
  [30, 3, 'Needs 5 episodes to compare, and you’ve logged 3'],
  [30, 5, 'Needs both days with alcohol and other days to compare'],
])('says what %d days and %d episodes lack', (factorDayCount, episodeCount, missingData) => {
  const result: TriggerResult = {
    association: 'notEnoughData',
    factorId: 'alcohol',
    factorDayCount,
    episodeCount,
  };

  expect(describeTriggerResult(result, formatter).missingData).toBe(missingData);
});

it.each([
  ['moreLikely', 'weak', 'Likely affects you'],
  ['moreLikely', 'none', 'No clear effect'],
  ['lessLikely', 'strong', 'No clear effect'],
] as const)('labels pressure that is %s with %s evidence', (association, evidenceLevel, label) => {
  expect(getPressureSensitivityLabel(buildResult({ association, evidenceLevel }))).toBe(label);
});

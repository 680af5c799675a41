import { analyzeTriggers, type TriggerAnalysis } from '~/features/triggers/analyzeTriggers';
import { groupTriggerResults } from '~/features/triggers/groupTriggerResults';

import { buildTriggerDiary } from '../../support/triggerBuilders';

const CURRENT_DATE = '2027-03-17';

function getHighSodiumResult({ results }: TriggerAnalysis) {
  return results.find(({ factorId }) => factorId === 'highSodium');
}

it('finds a factor that precedes every episode', () => {
  const analysis = analyzeTriggers(buildTriggerDiary(60), CURRENT_DATE);

  expect(getHighSodiumResult(analysis)).toMatchObject({
    association: 'moreLikely',
    ratio: 5,
    evidenceLevel: 'strong',
  });
});

it('sorts by evidence, then by direction', () => {
  const { results } = analyzeTriggers(buildTriggerDiary(60), CURRENT_DATE);

  expect(results.slice(0, 4).map(({ factorId }) => factorId)).toEqual([
    'highSodium',
    'pressureDrop',
    'moderateSodium',
    'lowSodium',
  ]);
});

it('ignores records after lastDate', () => {
  const analysis = analyzeTriggers(buildTriggerDiary(60), CURRENT_DATE, '2027-02-20');

  expect(analysis).toMatchObject({
    period: { from: '2027-01-10', to: '2027-02-20' },
    loggedDayCount: 42,
    episodeCount: 7,
  });
});

it('does not count a day whose outcome window extends past lastDate', () => {
  const analysis = analyzeTriggers(buildTriggerDiary(60), CURRENT_DATE, '2027-02-20');

  expect(getHighSodiumResult(analysis)).toMatchObject({ bucketDayCount: 7, otherDayCount: 33 });
});

it('reports the progress of an empty diary', () => {
  const analysis = analyzeTriggers(buildTriggerDiary(0), CURRENT_DATE);

  expect(groupTriggerResults(analysis).progress).toEqual({ dayCount: 0, episodeCount: 0 });
});

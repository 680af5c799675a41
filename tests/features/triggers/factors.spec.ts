import { listFactorDays, type FactorRecords } from '~/features/triggers/factors';

import { buildDailyLog, buildEarCheck } from '../../support/builders';
import { buildWeatherSample, OTHER_LOCATION } from '../../support/weatherBuilders';

function listDays(records: Partial<FactorRecords>) {
  return listFactorDays({ dailyLogs: [], earChecks: [], weatherSamples: [], ...records });
}

it.each([
  ['highSodium', { sodiumGrams: 4.1 }, { sodiumGrams: 4, sodiumLevel: 'high' }],
  ['moderateSodium', { sodiumGrams: 2 }, { sodiumLevel: 'high' }],
  ['lowSodium', { sodiumLevel: 'low' }, { sodiumGrams: 2 }],
  ['highStress', { stress: 4 }, { stress: 3 }],
  ['highCaffeine', { caffeineMg: 200 }, { caffeineMg: 199 }],
  ['alcohol', { alcoholDrinks: 0.5 }, { alcoholDrinks: 0 }],
  ['shortSleep', { sleepHours: 5.9 }, { sleepHours: 6 }],
  ['lowWater', { waterL: 1.49 }, { waterL: 1.5 }],
] as const)('%s includes %j and excludes %j', (factorId, included, excluded) => {
  const dailyLogs = [
    buildDailyLog({ date: '2027-03-01', ...included }),
    buildDailyLog({ date: '2027-03-02', ...excluded }),
  ];

  expect(listDays({ dailyLogs })[factorId].map((day) => day.isInBucket)).toEqual([true, false]);
});

it('omits a blank field from its factor', () => {
  expect(Object.values(listDays({ dailyLogs: [buildDailyLog()] })).flat()).toEqual([]);
});

it('dates sleep on the day before waking', () => {
  const dailyLogs = [buildDailyLog({ date: '2027-03-01', sleepHours: 4 })];

  expect(listDays({ dailyLogs }).shortSleep).toEqual([{ date: '2027-02-28', isInBucket: true }]);
});

it('uses the highest muffled reading of a day', () => {
  const earChecks = [buildEarCheck({ muffled: 5 }), buildEarCheck({ muffled: 0 })];

  expect(listDays({ earChecks }).muffledHearing).toEqual([
    { date: '2027-03-10', isInBucket: true },
  ]);
});

it.each([
  ['a forecast', { source: 'forecast' }],
  ['another location', { location: OTHER_LOCATION }],
] as const)('derives no pressure day from %s', (_name, overrides) => {
  const weatherSamples = [
    buildWeatherSample('2027-03-01T12:00:00+01:00', 1020),
    buildWeatherSample('2027-03-02T12:00:00+01:00', 1000, overrides),
  ];

  expect(listDays({ weatherSamples }).pressureDrop).toEqual([]);
});

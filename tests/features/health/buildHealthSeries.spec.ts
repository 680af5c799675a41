import { buildHealthSeries, listMissingTypes } from '~/features/health/buildHealthSeries';

import { buildHealthSample } from '../../support/healthData';

describe('buildHealthSeries', () => {
  it('prefers the device’s store on a date that both stores have', () => {
    const samples = [
      buildHealthSample({ store: 'healthConnect', value: 100 }),
      buildHealthSample({ store: 'healthKit', value: 200 }),
    ];

    expect(buildHealthSeries(samples, 'healthKit')).toMatchObject([{ values: [{ value: 200 }] }]);
  });

  it('fills other dates from the other store', () => {
    const samples = [
      buildHealthSample({ store: 'healthConnect', date: '2027-03-09' }),
      buildHealthSample({ store: 'healthKit', date: '2027-03-10' }),
    ];

    expect(buildHealthSeries(samples, 'healthKit')[0].values).toHaveLength(2);
  });

  it('never mixes the HRV of two stores', () => {
    const samples = [
      buildHealthSample({ type: 'hrv', store: 'healthConnect', date: '2027-03-09', value: 30 }),
      buildHealthSample({ type: 'hrv', store: 'healthKit', date: '2027-03-10', value: 50 }),
    ];

    expect(buildHealthSeries(samples, 'healthKit')).toEqual([
      { type: 'hrv', store: 'healthKit', values: [{ date: '2027-03-10', value: 50 }] },
    ]);
  });

  it('omits an implausible sample that a restore added', () => {
    const samples = [buildHealthSample({ type: 'heartRate', value: 900 })];

    expect(buildHealthSeries(samples, 'healthKit')).toEqual([]);
  });
});

describe('listMissingTypes', () => {
  it('omits the types with values, and noise on Health Connect', () => {
    const seriesList = buildHealthSeries([buildHealthSample({ type: 'steps' })], 'healthConnect');

    expect(listMissingTypes(seriesList, 'healthConnect')).toEqual([
      'sleep',
      'heartRate',
      'hrv',
      'bpSys',
      'bpDia',
      'sodium',
      'caffeine',
    ]);
  });
});

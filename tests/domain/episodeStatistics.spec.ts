import { countEpisodesByMonth, countSymptoms, listEpisodeDates } from '~/domain/episodeStatistics';

import { buildEpisode } from '../support/builders';

it('counts an episode in the month in which it starts', () => {
  const episodes = [
    buildEpisode({ startAt: '2027-01-31T23:00:00+01:00', endAt: '2027-02-01T04:00:00+01:00' }),
  ];

  expect(countEpisodesByMonth(episodes, { from: '2027-01-01', to: '2027-02-28' })).toEqual([
    { month: '2027-01', count: 1 },
    { month: '2027-02', count: 0 },
  ]);
});

it('counts each symptom once for an episode, most frequent first', () => {
  const episodes = [
    buildEpisode({ symptoms: ['nausea', 'nausea', 'vertigo'] }),
    buildEpisode({ symptoms: ['vertigo'] }),
  ];

  expect(countSymptoms(episodes)).toEqual([
    { symptom: 'vertigo', count: 2 },
    { symptom: 'nausea', count: 1 },
  ]);
});

it('counts a custom symptom that is named like an Object property', () => {
  const episodes = [buildEpisode({ symptoms: ['constructor'] })];

  expect(countSymptoms(episodes)).toEqual([{ symptom: 'constructor', count: 1 }]);
});

it('lists the dates of overlapping episodes once, clipped to the range', () => {
  const episodes = [
    buildEpisode({ startAt: '2027-03-08T22:00:00+01:00', endAt: null }),
    buildEpisode({ startAt: '2027-03-10T08:00:00+01:00' }),
  ];
  const range = { from: '2027-03-10', to: '2027-03-31' };

  expect(listEpisodeDates(episodes, range, '2027-03-11')).toEqual(['2027-03-10', '2027-03-11']);
});

import { shiftInstant } from '~/domain/instant';
import { getPageLayout } from '~/features/report/pageLayout';
import { summarizeEpisodes } from '~/features/report/summarizeEpisodes';
import { summarizeMedications } from '~/features/report/summarizeMedications';

import { buildEpisode } from '../../support/builders';

function buildEpisodeLasting(minutes, overrides = {}) {
  const episode = buildEpisode(overrides);
  const endAt = shiftInstant(episode.startAt, minutes * 60_000, { getUtcOffsetMinutes: () => 60 });
  return { ...episode, endAt };
}

describe('summarizeEpisodes', () => {
  it.each([
    [19, 'under20Minutes'],
    [20, 'to12Hours'],
    [720, 'to12Hours'],
    [721, 'to24Hours'],
    [1440, 'to24Hours'],
    [1441, 'longer'],
  ])('classifies %i minutes as %s', (minutes, band) => {
    expect(summarizeEpisodes([buildEpisodeLasting(minutes)]).countByBand).toEqual({ [band]: 1 });
  });

  it('puts an open episode in no duration band', () => {
    expect(summarizeEpisodes([buildEpisode({ endAt: null })]).countByBand).toEqual({ ongoing: 1 });
  });

  it('counts only vertigo of 20 minutes or more as a spell', () => {
    const episodes = [
      buildEpisodeLasting(20),
      buildEpisodeLasting(19),
      buildEpisodeLasting(60, { symptoms: ['dizziness'] }),
    ];

    expect(summarizeEpisodes(episodes).vertigoSpellCount).toBe(1);
  });

  it('takes the median of rated episodes only', () => {
    const episodes = [4, 7, null].map((severity) => buildEpisode({ severity }));

    expect(summarizeEpisodes(episodes)).toMatchObject({ medianSeverity: 5.5, ratedCount: 2 });
  });
});

describe('summarizeMedications', () => {
  const medication = { name: 'Betahistine', dose: '24 mg', active: true };

  it('keeps an earlier dose separate from the current one', () => {
    const doseEvents = [
      { name: 'Betahistine', dose: '16 mg', status: 'taken' },
      { name: 'Betahistine', dose: '24 mg', status: 'skipped' },
    ];

    expect(summarizeMedications([medication], doseEvents)).toMatchObject([
      { dose: '24 mg', currentMedication: medication, takenCount: 0, skippedCount: 1 },
      { dose: '16 mg', currentMedication: null, takenCount: 1, skippedCount: 0 },
    ]);
  });

  it('omits an inactive medication without doses', () => {
    expect(summarizeMedications([{ ...medication, active: false }], [])).toEqual([]);
  });
});

it.each([
  ['US', 792],
  ['CA', 792],
  ['GB', 842],
  [null, 842],
])('gives region %s a page height of %i points', (regionCode, height) => {
  expect(getPageLayout(regionCode).height).toBe(height);
});

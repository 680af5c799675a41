import type { DoseEvent } from '~/domain/records/doseEvent';
import { DEFAULT_PREFERENCES } from '~/domain/records/preferences';
import { questionSchema } from '~/domain/records/question';
import type { DiaryRecords } from '~/domain/records/recordTypes';
import { answerQuery } from '~/features/ask/answers/answerQuery';
import { parseQuestion } from '~/features/ask/parseQuestion';
import type { Query } from '~/features/ask/Query';
import { createFormatter } from '~/i18n/createFormatter';

import { US_LOCALE } from '../../../dev/fakes/createFakeServices';
import { generateSampleDiary } from '../../../dev/sampleDiary/generateSampleDiary';
import variants from '../../fixtures/ask-question-variants.json';
import { buildDailyLog, buildEarCheck, buildEpisode } from '../../support/builders';
import { createTestDevice, createTestRuntime } from '../../support/createTestDevice';

const formatter = createFormatter(US_LOCALE);
const { currentDate } = variants.context;

function getAnswer(text: string, records: Partial<DiaryRecords>) {
  const { diary } = createTestRuntime({ records });
  return answerQuery(parseQuestion(text, variants.context)!, { diary, formatter, currentDate });
}

function buildEpisodes(...dates: string[]) {
  return dates.map((date) => buildEpisode({ startAt: `${date}T08:00:00+01:00` }));
}

function buildDose(time: string, overrides: Partial<DoseEvent> = {}): DoseEvent {
  const scheduledAt = `2027-03-16T${time}:00+01:00`;
  return {
    id: `2027-03-16_${time}`,
    updatedAt: 1,
    medicationId: null,
    reminderId: null,
    name: 'Betahistine',
    dose: '',
    scheduledAt,
    status: 'taken',
    takenAt: scheduledAt,
    ...overrides,
  };
}

describe('count', () => {
  it('counts the episodes that start in the period, and restates it', () => {
    const episodes = buildEpisodes('2027-02-28', '2027-03-01', '2027-03-17');

    expect(getAnswer('episodes this month', { episodes })).toEqual({
      headline: { value: '2', unit: 'episodes' },
      answer: 'You logged 2 episodes from Mar 1 to Mar 17.',
    });
  });

  it('counts only the episodes with the symptom', () => {
    const episodes = [buildEpisode({ symptoms: ['nausea'] }), buildEpisode()];

    expect(getAnswer('how many times was I nauseous', { episodes }).headline?.value).toBe('1');
  });

  it('mentions an episode that began before the period', () => {
    const episodes = [buildEpisode({ startAt: '2027-03-15T22:00:00+01:00', endAt: null })];

    expect(getAnswer('any attacks yesterday', { episodes }).answer).toContain(
      '1 more began earlier',
    );
  });

  it('counts every day that an episode touches', () => {
    const episodes = [
      buildEpisode({ startAt: '2027-03-01T22:00:00+01:00', endAt: '2027-03-03T03:00:00+01:00' }),
    ];

    expect(getAnswer('how many days did I have vertigo', { episodes }).headline).toEqual({
      value: '3',
      unit: 'days',
    });
  });

  it('gives no figure for a period before the diary began', () => {
    const episodes = buildEpisodes('2027-03-01');

    expect(getAnswer('episodes in January', { episodes }).headline).toBeUndefined();
  });

  it('excludes skipped doses', () => {
    const doseEvents = [
      buildDose('08:00'),
      buildDose('20:00', { status: 'skipped', takenAt: null }),
    ];

    expect(getAnswer('doses yesterday', { doseEvents }).headline?.value).toBe('1');
  });

  it('counts both ears of one visit as one hearing test', () => {
    const hearingTests = (['left', 'right'] as const).map((ear) => ({
      id: ear,
      updatedAt: 1,
      date: '2027-02-02',
      ear,
      thresholds: { 500: 20 },
      wordRecognitionPct: null,
      notes: '',
    }));

    expect(getAnswer('how many hearing tests', { hearingTests }).headline?.value).toBe('1');
  });

  describe('of alcohol', () => {
    const dailyLogs = [
      buildDailyLog({ date: '2027-03-08', alcoholDrinks: 3 }),
      buildDailyLog({ date: '2027-03-09', alcoholDrinks: 2 }),
      buildDailyLog({ date: '2027-03-10', alcoholDrinks: 0 }),
    ];

    it('sums the drinks', () => {
      expect(getAnswer('how many drinks last week', { dailyLogs }).headline?.value).toBe('5');
    });

    it('counts the days above zero', () => {
      expect(getAnswer('how many days did I drink', { dailyLogs }).headline?.value).toBe('2');
    });
  });
});

describe('average', () => {
  it('omits a blank and includes a zero', () => {
    const dailyLogs = [
      buildDailyLog({ date: '2027-03-08', caffeineMg: 200 }),
      buildDailyLog({ date: '2027-03-09', caffeineMg: 0 }),
      buildDailyLog({ date: '2027-03-10', caffeineMg: null }),
    ];

    expect(getAnswer('average caffeine last week', { dailyLogs })).toEqual({
      headline: { value: '100', unit: 'mg a day' },
      answer: 'Your average caffeine from Mar 8 to Mar 14 was 100 mg a day, over 2 logged days.',
    });
  });

  it('gives no figure when every value is blank', () => {
    expect(getAnswer('average sleep', { dailyLogs: [buildDailyLog()] })).toEqual({
      answer: 'There’s no figure for sleep in your whole diary.',
    });
  });

  it.each([
    ['average water', { units: 'imperial' }, { value: '67.6', unit: 'fl oz' }],
    ['average salt', { sodiumUnit: 'saltGrams' }, { value: '5', unit: 'g salt' }],
    ['average salt', { sodiumUnit: 'sodiumMilligrams' }, { value: '2000', unit: 'mg sodium' }],
  ] as const)('answers "%s" in the unit of %j', (text, units, headline) => {
    const dailyLogs = [buildDailyLog({ waterL: 2, sodiumGrams: 2 })];
    const preferences = [{ ...DEFAULT_PREFERENCES, ...units }];

    expect(getAnswer(text, { dailyLogs, preferences }).headline).toEqual(headline);
  });

  it('lists the days on which sodium has only a level', () => {
    const dailyLogs = [buildDailyLog({ sodiumLevel: 'high' })];

    expect(getAnswer('average salt', { dailyLogs }).answer).toContain('no amount: 1 High');
  });

  it('omits unrated episodes from severity', () => {
    const episodes = [4, 7, null].map((severity) => buildEpisode({ severity }));

    expect(getAnswer('average severity', { episodes }).answer).toBe(
      'Your average severity in your whole diary was 5.5 out of 10, over 2 episodes. 1 unrated episode is left out.',
    );
  });

  it('omits an open episode from duration', () => {
    const episodes = ['2027-03-10T09:30:00+01:00', null].map((endAt) => buildEpisode({ endAt }));

    expect(getAnswer('how long are my attacks', { episodes }).headline?.value).toBe('1 h 30 min');
  });

  it('computes a rate over the days since the diary began', () => {
    const episodes = buildEpisodes('2027-03-04', '2027-03-05', '2027-03-12');

    expect(getAnswer('episodes per week this year', { episodes }).headline).toEqual({
      value: '1.5',
      unit: 'episodes a week',
    });
  });

  it('does not extrapolate a monthly rate from a few days', () => {
    const episodes = buildEpisodes('2027-03-15');

    expect(getAnswer('episodes per month', { episodes }).answer).toContain('too little time');
  });
});

describe('last', () => {
  it('gives the date of the latest episode and the days since', () => {
    const episodes = buildEpisodes('2027-03-14', '2026-12-01');

    expect(getAnswer('last episode', { episodes }).headline).toEqual({
      value: 'Mar 14',
      unit: '3 days ago',
      isUnitRelative: true,
    });
  });

  it('names the dose that was taken last', () => {
    const doseEvents = [
      buildDose('08:00', { name: 'Meclizine', takenAt: '2027-03-16T22:00:00+01:00' }),
      buildDose('20:00'),
    ];

    expect(getAnswer('last dose', { doseEvents }).answer).toContain('It was Meclizine.');
  });

  it('skips the days without alcohol', () => {
    const dailyLogs = [
      buildDailyLog({ date: '2027-03-08', alcoholDrinks: 1 }),
      buildDailyLog({ date: '2027-03-16', alcoholDrinks: 0 }),
    ];

    expect(getAnswer('when did I last drink', { dailyLogs }).headline?.value).toBe('Mar 8');
  });

  it('does not substitute an earlier rating for an unrated last episode', () => {
    const episodes = [...buildEpisodes('2027-03-01'), buildEpisode({ severity: null })];

    expect(getAnswer('how bad was my last attack', { episodes }).headline?.value).toBe('Not rated');
  });
});

describe('comparison', () => {
  const episodes = buildEpisodes('2027-02-01', '2027-02-10', '2027-03-02');

  it('gives the direction and both values', () => {
    expect(getAnswer('episodes this month vs last', { episodes }).headline).toEqual({
      value: 'Down',
      unit: 'from 2 to 1 episode',
    });
  });

  it('says that counts cover periods of different lengths', () => {
    expect(getAnswer('episodes this month vs last', { episodes }).answer).toContain(
      '28 and 17 days',
    );
  });

  it('gives no direction when one period has no values', () => {
    const earChecks = [buildEarCheck()];

    expect(getAnswer('tinnitus this month vs last', { earChecks }).headline).toBeUndefined();
  });
});

it.each([
  ['an empty diary', {}],
  ['a sample diary', generateSampleDiary(500, createTestDevice().clock)],
])('gives every variant a complete, storable answer from %s', (_, records) => {
  const { diary } = createTestRuntime({ records });
  const answerSchema = questionSchema.pick({ answer: true, headline: true });

  for (const { expected } of variants.cases.filter((testCase) => testCase.expected)) {
    const answer = answerQuery(expected as Query, { diary, formatter, currentDate });

    expect(JSON.stringify(answerSchema.parse(answer))).not.toMatch(/missing|NaN|undefined|∞/);
  }
});

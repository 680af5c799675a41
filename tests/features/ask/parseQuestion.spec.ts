import fc from 'fast-check';

import { addCalendarDays, countDays } from '~/domain/calendarDate';
import { parseQuestion } from '~/features/ask/parseQuestion';
import { ask } from '~/i18n/en/ask';

import variants from '../../fixtures/ask-question-variants.json';
import sample from '../../fixtures/ask-questions.json';

const { context } = sample;
const matchedTexts = variants.cases.filter(({ expected }) => expected).map(({ text }) => text);
const contextArbitrary = fc.record({
  currentDate: fc.nat(3000).map((dayCount) => addCalendarDays('2024-01-01', dayCount)),
  weekStartsOn: fc.nat(6),
});

describe('the sample questions', () => {
  it.each(sample.cases.filter(({ expected }) => expected))('parses $text', ({ text, expected }) => {
    expect(parseQuestion(text, context)).toMatchObject(expected!);
  });

  it.each(sample.cases.filter(({ expected }) => !expected))('rejects $text', ({ text }) => {
    expect(parseQuestion(text, context)).toBeNull();
  });
});

it('gives exactly the expected result for every variant', () => {
  const results = variants.cases.map(({ text }) => ({
    text,
    expected: parseQuestion(text, variants.context),
  }));

  expect(results).toEqual(variants.cases);
});

it.each(Object.values(ask.suggestions))('matches the suggestion $label', ({ question }) => {
  expect(parseQuestion(question, context)).not.toBeNull();
});

it.each([
  ['this week', '2027-03-17', 0, { from: '2027-03-14', to: '2027-03-17' }],
  ['last month', '2027-01-05', 1, { from: '2026-12-01', to: '2026-12-31' }],
  ['last month', '2028-03-31', 1, { from: '2028-02-01', to: '2028-02-29' }],
  ['in the past month', '2027-03-31', 1, { from: '2027-03-01', to: '2027-03-31' }],
  ['last weekend', '2027-03-21', 1, { from: '2027-03-13', to: '2027-03-14' }],
  ['last Wednesday', '2027-03-17', 1, { from: '2027-03-10', to: '2027-03-10' }],
])('resolves "%s" on %s with weekStartsOn %d', (phrase, currentDate, weekStartsOn, range) => {
  expect(parseQuestion(`episodes ${phrase}`, { currentDate, weekStartsOn })?.range).toEqual(range);
});

it('gives "the last N days" N days that end on the current date', () => {
  fc.assert(
    fc.property(contextArbitrary, fc.integer({ min: 1, max: 999 }), (dateContext, dayCount) => {
      const range = parseQuestion(`episodes in the last ${dayCount} days`, dateContext)!.range!;

      expect([countDays(range), range.to]).toEqual([dayCount, dateContext.currentDate]);
    }),
  );
});

it('never returns a reversed or future range', () => {
  fc.assert(
    fc.property(fc.constantFrom(...matchedTexts), contextArbitrary, (text, dateContext) => {
      const range = parseQuestion(text, dateContext)?.range;
      fc.pre(Boolean(range));

      expect(range!.from <= range!.to && range!.to <= dateContext.currentDate).toBe(true);
    }),
  );
});

it('rejects any matched question once a condition is added', () => {
  const conditions = ['while driving', 'in my left ear', 'above 7', 'on betahistine', 'or not'];

  fc.assert(
    fc.property(
      fc.constantFrom(...matchedTexts),
      fc.constantFrom(...conditions),
      (text, condition) => {
        expect(parseQuestion(`${text} ${condition}`, context)).toBeNull();
      },
    ),
  );
});

it('does not throw on any sequence of known words and arbitrary text', () => {
  const knownWords = variants.cases.flatMap(({ text }) => text.split(' '));
  const wordArbitrary = fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...new Set(knownWords)) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  );

  fc.assert(
    fc.property(fc.array(wordArbitrary), contextArbitrary, (words, dateContext) => {
      expect(() => parseQuestion(words.join(' '), dateContext)).not.toThrow();
    }),
  );
});

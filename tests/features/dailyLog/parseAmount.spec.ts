import { parseAmount } from '~/features/dailyLog/parseAmount';

it('divides salt by 2.5', () => {
  expect(parseAmount('5', 'sodiumGrams', 'saltGrams')).toEqual({ amount: 2 });
});

it('reads 1,500 in a milligram field as 1500', () => {
  expect(parseAmount('1,500', 'sodiumGrams', 'sodiumMilligrams')).toEqual({ amount: 1.5 });
});

it('says how to type an ambiguous decimal', () => {
  expect(parseAmount('1,500', 'waterL', 'litres').error).toMatch(/like 1\.5 or like 1500/);
});

it('states the range in the displayed unit', () => {
  expect(parseAmount('51', 'sodiumGrams', 'saltGrams').error).toBe('Enter a number from 0 to 50.');
});

it('reads blank text as unknown', () => {
  expect(parseAmount(' ', 'waterL', 'litres')).toEqual({ amount: null });
});

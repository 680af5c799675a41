import fc from 'fast-check';

import { parseDecimal, parseWholeNumber } from '~/domain/parseDecimal';

describe('parseDecimal', () => {
  it.each([
    [' 2,7 ', 2.7],
    ['-10', -10],
    ['.5', 0.5],
    ['2.', 2],
    ['0.250', 0.25],
    ['1234.567', 1234.567],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each([
    '',
    '-',
    ',',
    '1,500',
    '1.500',
    '-12.345',
    '1.2.3',
    '1e3',
    '0x10',
    '2 g',
    '1 5',
    'Infinity',
  ])('rejects %j', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });

  it('reads any two-decimal number with either separator', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 1e6 }),
        fc.constantFrom('.', ','),
        (hundredths, separator) => {
          const text = (hundredths / 100).toFixed(2).replace('.', separator);

          expect(parseDecimal(text)).toBe(hundredths / 100);
        },
      ),
    );
  });
});

describe('parseWholeNumber', () => {
  it.each(['1500', '1,500', '1.500', '1 500'])('reads %j as 1500', (text) => {
    expect(parseWholeNumber(text)).toBe(1500);
  });

  it.each(['1.5', '15,00', '0.500', 'lots'])('rejects %j', (text) => {
    expect(parseWholeNumber(text)).toBeNull();
  });
});

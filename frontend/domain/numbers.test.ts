import { formatAsFraction, parseNumber } from './numbers';

describe('parseNumber', () => {
  it.each([
    ['85,1', 85.1],
    ['85.1', 85.1],
    [' 150 ', 150],
    ['.5', 0.5],
    ['1/2', 0.5],
    ['½', 0.5],
    ['1 1/2', 1.5],
    ['1½', 1.5],
    ['0,125', 0.125],
  ])('reads %p as %p with either separator', (text, expected) => {
    expect([parseNumber(text, '.'), parseNumber(text, ',')]).toEqual([expected, expected]);
  });

  it.each([
    ['1,000', '.', 1000],
    ['1,000', ',', 1],
    ['1.000', ',', 1000],
    ['1.250,5', ',', 1250.5],
  ])('reads %p with the separator %p as %p', (text, separator, expected) => {
    expect(parseNumber(text, separator)).toBe(expected);
  });

  it.each(['', ' ', 'abc', '1/0', '1/', '1e3', '0x10', 'Infinity', '1.2.3', '150 g'])(
    'rejects %p',
    (text) => {
      expect(parseNumber(text, '.')).toBeNaN();
    },
  );
});

describe('formatAsFraction', () => {
  it.each([
    [0.25, '¼'],
    [1 / 3, '⅓'],
    [1.5, '1½'],
    [2, null],
    [0.4, null],
  ])('formats %p as %p', (value, expected) => {
    expect(formatAsFraction(value)).toBe(expected);
  });
});

import { formatNumber } from '.';

describe('formatNumber', () => {
  it.each([
    [1200, 0, '1,200'],
    [1.256, 2, '1.26'],
    [1.256, 1, '1.3'],
    [3, 2, '3'],
  ])('formats %d with at most %d fraction digits as %s', (value, digitCount, expectedText) => {
    expect(formatNumber(value, digitCount)).toBe(expectedText);
  });
});

import { formatCompletionRate, formatTotalHours, getDailyAverageMinutes } from './figures';
import { getWindowRange } from './window';

const TODAY = '2027-02-10';

it.each([
  [0, 0, '—'],
  [0, 3, '0%'],
  [1, 999, '1%'],
  [92, 15, '86%'],
  [999, 1, '99%'],
  [3, 0, '100%'],
])('formats %i done and %i missed as %s', (doneCount, missedCount, expectedText) => {
  expect(formatCompletionRate({ doneCount, missedCount })).toBe(expectedText);
});

it.each([
  [0, '0'],
  [45, '0.75'],
  [180, '3'],
  [72_270, '1,204.5'],
])('formats %i minutes as %s hours', (totalMinutes, expectedText) => {
  expect(formatTotalHours(totalMinutes)).toBe(expectedText);
});

describe('getDailyAverageMinutes', () => {
  it('divides by every day of a window that starts after the first check-in', () => {
    const range = getWindowRange(7, TODAY);
    const statistics = { range, totalMinutes: 420, firstCheckInDate: '2026-05-01' };

    expect(getDailyAverageMinutes(statistics, TODAY)).toBe(60);
  });

  it('excludes the days before the first check-in and after today', () => {
    const range = getWindowRange('all', TODAY);
    const statistics = { range, totalMinutes: 420, firstCheckInDate: '2027-02-09' };

    expect(getDailyAverageMinutes(statistics, TODAY)).toBe(210);
  });

  it('divides by one day when the first check-in is after today', () => {
    const range = getWindowRange('all', TODAY);
    const statistics = { range, totalMinutes: 60, firstCheckInDate: '2027-02-11' };

    expect(getDailyAverageMinutes(statistics, TODAY)).toBe(60);
  });
});

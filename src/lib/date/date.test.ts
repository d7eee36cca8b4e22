import { formatDateRange, formatDuration, formatRelativeDate, formatTime } from './format';
import {
  addDays,
  getMonthStart,
  getWeekday,
  getWeekRange,
  isValidDate,
  toLocalDate,
} from './localDate';
import { getMinuteOfDay, toLocalDateTime } from './localTime';

const TIME_ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Kiritimati'];

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([0, 540, 1425])('round-trips minute %i through an instant', (minute) => {
    const dateTime = toLocalDateTime('2027-03-28', minute);

    expect([toLocalDate(dateTime), getMinuteOfDay(dateTime)]).toEqual(['2027-03-28', minute]);
  });

  it('resolves minute 1440 to the start of the next date', () => {
    expect(toLocalDateTime('2027-02-01', 1440)).toEqual(new Date('2027-02-02T00:00'));
  });

  it('adds days across a daylight-saving change', () => {
    expect(addDays('2027-03-10', 25)).toBe('2027-04-04');
  });

  it('returns weekday 1 for a Monday', () => {
    expect(getWeekday('2027-02-01')).toBe(1);
  });
});

it.each([
  ['Europe/Berlin', '2027-03-28', 120, '2027-03-28T01:00Z'],
  ['Europe/Berlin', '2027-03-28', 150, '2027-03-28T01:00Z'],
  ['America/Santiago', '2027-09-05', 15, '2027-09-05T04:00Z'],
  ['Australia/Lord_Howe', '2027-10-03', 135, '2027-10-02T15:30Z'],
])(
  'resolves a skipped time in %s (%s, minute %i) to the end of the gap',
  (timeZone, date, minute, expected) => {
    setTimeZone(timeZone);

    expect(toLocalDateTime(date, minute)).toEqual(new Date(expected));
  },
);

it('resolves a repeated time to its first instance', () => {
  expect(toLocalDateTime('2027-10-31', 150)).toEqual(new Date('2027-10-31T00:30Z'));
});

it.each([
  [1, { startDate: '2027-02-01', endDate: '2027-02-07' }],
  [0, { startDate: '2027-02-07', endDate: '2027-02-13' }],
])('returns the week of a Sunday for weekStart %i', (weekStart, expected) => {
  expect(getWeekRange('2027-02-07', weekStart)).toEqual(expected);
});

it('returns the next month start from the 31st', () => {
  expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
});

it.each(['2027-02-30', '2027-2-1', '1899-12-31', '3000-01-01', '+010000-01', 'tomorrow', ''])(
  'rejects "%s" as a date',
  (text) => {
    expect(isValidDate(text)).toBe(false);
  },
);

it.each([
  [540, '24h', '09:00'],
  [1440, '24h', '24:00'],
  [15, '12h', '12:15 am'],
  [720, '12h', '12:00 pm'],
  [1440, '12h', '12:00 am'],
])('formats minute %i in %s as %s', (minute, clockFormat, expected) => {
  expect(formatTime(minute, clockFormat)).toBe(expected);
});

it.each([
  [45, '45 min'],
  [60, '1 h'],
  [90, '1 h 30 min'],
])('formats a duration of %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  ['2027-01-31', 'Yesterday'],
  ['2027-01-11', 'Mon 11 Jan'],
  ['2026-12-30', '30 Dec 2026'],
])('formats %s relative to 2027-02-01 as %s', (date, expected) => {
  expect(formatRelativeDate(date, '2027-02-01')).toBe(expected);
});

it('names both years of a range that spans two', () => {
  expect(formatDateRange({ startDate: '2026-12-30', endDate: '2027-01-02' })).toBe(
    '30 Dec 2026 – 2 Jan 2027',
  );
});

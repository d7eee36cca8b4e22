import { canCheckIn, getCheckInWindowState, getOccurrenceStatus } from './status';

const OCCURRENCE = {
  date: '2027-02-01',
  startMin: 540,
  endMin: 600,
  kind: 'task',
  status: 'planned',
  cancelled: false,
};

it.each([
  ['08:59:59', 'planned'],
  ['09:00:00', 'open'],
  ['09:59:59', 'open'],
  ['10:00:00', 'missed'],
])('returns the status of a 09:00–10:00 block at %s as %s', (time, expected) => {
  expect(getOccurrenceStatus(OCCURRENCE, new Date(`2027-02-01T${time}`))).toBe(expected);
});

it.each([
  ['08:59:59', 'pending'],
  ['09:00:00', 'open'],
  ['11:00:59', 'open'],
  ['11:01:00', 'closed'],
])('returns the check-in window of a 09:00–10:00 block at %s as %s', (time, expected) => {
  expect(getCheckInWindowState(OCCURRENCE, new Date(`2027-02-01T${time}`))).toBe(expected);
});

it.each([
  ['01:59', 'pending'],
  ['03:00', 'open'],
  ['04:00', 'open'],
  ['04:01', 'closed'],
])(
  'returns the window of a 02:30–03:00 block that daylight saving skips at %s as %s',
  (time, expected) => {
    const occurrence = { date: '2027-03-28', startMin: 150, endMin: 180 };

    expect(getCheckInWindowState(occurrence, new Date(`2027-03-28T${time}`))).toBe(expected);
  },
);

it('keeps a done status when the clock is before startMin', () => {
  expect(getOccurrenceStatus({ ...OCCURRENCE, status: 'done' }, new Date('2027-01-01T00:00'))).toBe(
    'done',
  );
});

it('does not mark an ended break as missed', () => {
  expect(getOccurrenceStatus({ ...OCCURRENCE, kind: 'break' }, new Date('2027-02-01T12:00'))).toBe(
    'planned',
  );
});

it('offers no check-in for a running break', () => {
  expect(canCheckIn({ ...OCCURRENCE, kind: 'break' }, new Date('2027-02-01T09:30'))).toBe(false);
});

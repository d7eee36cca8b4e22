import { buildBlockingIntervals } from './intervals';
import type { BlockingOccurrence } from './types';

function buildOccurrence(
  date: string,
  startMin: number,
  endMin: number,
  taskName = 'Study',
): BlockingOccurrence {
  return { date, startMin, endMin, taskName };
}

function listUnlockTimeTexts(occurrences: BlockingOccurrence[]) {
  return buildBlockingIntervals(occurrences, '24h').map((interval) => interval.unlockTimeText);
}

it('merges touching occurrences and lists their tasks', () => {
  const occurrences = [
    buildOccurrence('2027-02-01', 540, 600),
    buildOccurrence('2027-02-01', 600, 660, 'Write'),
  ];

  expect(buildBlockingIntervals(occurrences, '24h')).toEqual([
    {
      date: '2027-02-01',
      startMin: 540,
      endMin: 660,
      tasks: [
        { name: 'Study', endMin: 600 },
        { name: 'Write', endMin: 660 },
      ],
      unlockTimeText: '11:00',
    },
  ]);
});

it('keeps occurrences with a gap separate', () => {
  const occurrences = [
    buildOccurrence('2027-02-01', 540, 600),
    buildOccurrence('2027-02-01', 615, 660),
  ];

  expect(listUnlockTimeTexts(occurrences)).toEqual(['10:00', '11:00']);
});

it('formats unlockTimeText in clockFormat', () => {
  const intervals = buildBlockingIntervals([buildOccurrence('2027-02-01', 840, 930)], '12h');

  expect(intervals).toMatchObject([{ unlockTimeText: '3:30 pm' }]);
});

it('names the day on which a lock that continues past midnight ends', () => {
  const occurrences = [
    buildOccurrence('2027-02-01', 1380, 1440),
    buildOccurrence('2027-02-02', 0, 1440),
    buildOccurrence('2027-02-03', 0, 60),
  ];

  expect(listUnlockTimeTexts(occurrences)).toEqual([
    '01:00 on Wed 3 Feb',
    '01:00 tomorrow',
    '01:00',
  ]);
});

describe.each([
  ['Europe/Berlin', '2027-03-28'],
  ['America/New_York', '2027-03-14'],
])('in %s on %s, which skips 02:00 to 03:00', (timeZone, date) => {
  beforeEach(() => setTimeZone(timeZone));

  it('returns no interval for an occurrence inside the gap', () => {
    expect(buildBlockingIntervals([buildOccurrence(date, 150, 180)], '24h')).toEqual([]);
  });

  it('merges the occurrences on both sides of the gap', () => {
    const occurrences = [buildOccurrence(date, 60, 120), buildOccurrence(date, 180, 240)];

    expect(buildBlockingIntervals(occurrences, '24h')).toMatchObject([
      { startMin: 60, endMin: 240 },
    ]);
  });
});

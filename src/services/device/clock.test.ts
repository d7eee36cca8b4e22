import { createClock } from './clock';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-01T08:00:45') }));
afterEach(() => jest.useRealTimers());

function recordTickTimes() {
  const clock = createClock();
  const tickTimes: Date[] = [];
  const unsubscribe = clock.subscribeToMinuteTicks(() => tickTimes.push(clock.getNow()));
  return { tickTimes, unsubscribe };
}

it('ticks at the start of each minute', () => {
  const { tickTimes } = recordTickTimes();

  jest.advanceTimersByTime(120_000);

  expect(tickTimes).toEqual([new Date('2027-02-01T08:01'), new Date('2027-02-01T08:02')]);
});

it('realigns with the minute after a late tick', () => {
  const { tickTimes } = recordTickTimes();
  jest.setSystemTime(new Date('2027-02-01T09:30:10'));

  jest.advanceTimersByTime(60_000);

  expect(tickTimes.at(-1)).toEqual(new Date('2027-02-01T09:31'));
});

it('stops ticking after unsubscribe', () => {
  const { tickTimes, unsubscribe } = recordTickTimes();
  jest.advanceTimersByTime(15_000);

  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(tickTimes).toHaveLength(1);
});

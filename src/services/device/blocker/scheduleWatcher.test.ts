import { FakeLogger } from '@dev/fakes/FakeLogger';
import { AppState } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { createClock } from '../clock';
import { createScheduleWatcher } from './scheduleWatcher';

// Like the library, this reports running only after `start` resolves, and until the task resolves.
jest.mock('react-native-background-actions', () => {
  let isRunning = false;
  return {
    isRunning: () => isRunning,
    start: jest.fn(async (runTask: () => Promise<void>) => {
      await Promise.resolve();
      isRunning = true;
      void runTask().then(() => (isRunning = false));
    }),
  };
});

function createTestWatcher() {
  const logger = new FakeLogger();
  return { logger, watcher: createScheduleWatcher(createClock(), logger) };
}

function createFinalTick() {
  return jest.fn().mockResolvedValue(false);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-02-01T14:00:20') });
  AppState.currentState = 'active';
});

afterEach(() => jest.runAllTimersAsync());

it('calls runTick at the start of each minute until it returns false', async () => {
  const tickTimes: Date[] = [];

  await createTestWatcher().watcher.start(async () => {
    tickTimes.push(new Date());
    return tickTimes.length < 2;
  });
  await jest.runAllTimersAsync();

  expect(tickTimes).toEqual([new Date('2027-02-01T14:01'), new Date('2027-02-01T14:02')]);
});

it('logs the error and stops the service when runTick rejects', async () => {
  const { logger, watcher } = createTestWatcher();
  const error = new Error('database is closed');

  await watcher.start(() => Promise.reject(error));
  await jest.runAllTimersAsync();

  expect(logger.entries).toEqual([{ operationName: 'scheduleWatcher', error }]);
  expect(BackgroundService.isRunning()).toBe(false);
});

it('starts one service for concurrent and later calls', async () => {
  const { watcher } = createTestWatcher();

  await Promise.all([watcher.start(createFinalTick()), watcher.start(createFinalTick())]);
  await watcher.start(createFinalTick());

  expect(BackgroundService.start).toHaveBeenCalledTimes(1);
});

it('calls the runTick of the latest start', async () => {
  const { watcher } = createTestWatcher();
  const runLatestTick = createFinalTick();

  await watcher.start(createFinalTick());
  await watcher.start(runLatestTick);
  await jest.runAllTimersAsync();

  expect(runLatestTick).toHaveBeenCalledTimes(1);
});

it('does not start from the background', async () => {
  AppState.currentState = 'background';

  await createTestWatcher().watcher.start(createFinalTick());

  expect(BackgroundService.start).not.toHaveBeenCalled();
});

it('starts after an earlier start was refused', async () => {
  const { watcher } = createTestWatcher();
  jest.mocked(BackgroundService.start).mockRejectedValueOnce(new Error('start not allowed'));
  await expect(watcher.start(createFinalTick())).rejects.toThrow('start not allowed');

  await watcher.start(createFinalTick());

  expect(BackgroundService.isRunning()).toBe(true);
});

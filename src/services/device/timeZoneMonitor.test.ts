import { reloadAppAsync } from 'expo';
import BackgroundService from 'react-native-background-actions';

import { AppBlocker } from '../../../modules/app-blocker';
import { createTimeZoneMonitor } from './timeZoneMonitor';

jest.mock('react-native-background-actions', () => ({ stop: jest.fn() }));
jest.mock('expo', () => ({
  reloadAppAsync: jest.fn(),
  requireNativeModule: () => ({ getUtcOffsetMinutes: jest.fn() }),
}));

const BERLIN_WINTER_OFFSET_MINUTES = 60;
const TOKYO_OFFSET_MINUTES = 540;

function runWithSystemOffset(offsetMinutes: number) {
  jest.mocked(AppBlocker.getUtcOffsetMinutes).mockReturnValue(offsetMinutes);
  return createTimeZoneMonitor().reloadIfChanged();
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-02-01T08:00') });
});

it("does not reload when the OS's offset equals the runtime's", async () => {
  await runWithSystemOffset(BERLIN_WINTER_OFFSET_MINUTES);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('reloads when the offsets differ', async () => {
  await runWithSystemOffset(TOKYO_OFFSET_MINUTES);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('stops the schedule watcher when it reloads', async () => {
  await runWithSystemOffset(TOKYO_OFFSET_MINUTES);

  expect(BackgroundService.stop).toHaveBeenCalledTimes(1);
});

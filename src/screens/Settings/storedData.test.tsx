import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { pressButton } from '@dev/testing/pressButton';
import { readFixture } from '@dev/testing/readFixture';
import { renderScreen } from '@dev/testing/renderScreen';
import { readTable } from '@dev/testing/scheduleHelpers';
import { seedPianoCheckIn } from '@dev/testing/seedPianoCheckIn';
import { fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';

import { AppProviders } from '@/components/AppProviders';
import { Text } from '@/components/Text';
import { StartupScreen } from '@/screens/Startup';
import { createRuntime } from '@/store/createRuntime';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await seedPianoCheckIn(services);
});

describe('Settings', () => {
  it('marks an overdue export until a backup is exported', async () => {
    services.clock.setTime('2027-03-03T08:00');
    await renderScreen(services, '/settings');

    await pressButton('Export backup, Never, Backup overdue');

    expect(await screen.findByRole('button', { name: 'Export backup, Today' })).toBeOnTheScreen();
  });

  it('replaces the data only after the import is confirmed', async () => {
    services.documentPicker.selectedBytes = readFixture('backup.zip');
    await renderScreen(services, '/settings');

    await pressButton('Import backup');
    await screen.findByLabelText('Check-ins: 1 now, 4 in the backup');
    expect(await readTable(services, 'CheckIn')).toHaveLength(1);
    await pressButton('Replace all data');

    await screen.findByText(/3 tasks, 4 check-ins and 3 photos/);
    expect(await readTable(services, 'CheckIn')).toHaveLength(4);
  });

  it('deletes all data only after the confirmation word is typed', async () => {
    const { store } = await renderScreen(services, '/settings');
    await pressButton('Delete all data');
    expect(await screen.findByRole('button', { name: 'Delete everything' })).toBeDisabled();

    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'Delete ');
    await pressButton('Delete everything');

    await waitFor(() => expect(store.getState().settings.onboarded).toBe(false));
  });
});

describe('Startup', () => {
  async function renderStartup(openSqlConnection = services.openSqlConnection) {
    const runtime = createRuntime({ ...services, openSqlConnection });
    await renderAsync(
      <AppProviders runtime={runtime}>
        <StartupScreen runtime={runtime}>
          <Text>Ready</Text>
        </StartupScreen>
      </AppProviders>,
    );
  }

  it('asks for an update when a newer version wrote the database', async () => {
    await services.connection.runScript('PRAGMA user_version = 999');

    await renderStartup();

    expect(await screen.findByText('Goldseam needs an update')).toBeOnTheScreen();
  });

  it('opens the data on a retry after a failure', async () => {
    await renderStartup(
      jest.fn(services.openSqlConnection).mockRejectedValueOnce(new Error('EIO')),
    );
    await screen.findByText('Your data couldn’t be opened');

    await pressButton('Try again');

    expect(await screen.findByText('Ready')).toBeOnTheScreen();
  });
});

import { createTestServices } from '@dev/testing/createTestServices';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { createBlock, getBlock } from '@dev/testing/scheduleHelpers';
import { fireEvent, screen } from '@testing-library/react-native';

it('opens the Check-in above the tabs when a reminder launches the app', async () => {
  const services = await createTestServices('2027-02-01T08:55');
  await createBlock(services);
  services.notifier.openNotification((await getBlock(services, 'Study', '2027-02-01')).id);

  await renderScreen(services, '/');
  await screen.findByRole('heading', { name: 'Check in' });
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByRole('tab', { name: 'Timetable' })).toBeOnTheScreen();
});

it('opens the system picker without the earlier tokens after Screen Time access is granted', async () => {
  const services = await createTestServices();
  services.blocker.setPlatform('ios');
  services.blocker.setPermissionStatus('undetermined');
  const pickAppsSpy = jest.spyOn(services.blocker, 'pickApps');
  await renderScreen(services, '/settings', { blockedAppTokens: ['revoked'] });

  fireEvent.press(await screen.findByRole('switch', { name: 'App blocker, Permission needed' }));
  await pressButton('Continue');

  await screen.findByRole('button', { name: 'Blocked apps, 4 selected' });
  expect(pickAppsSpy.mock.calls).toEqual([[[]]]);
});

it('drops the token of an uninstalled app with the next change', async () => {
  const { store } = await renderScreen(await createTestServices(), '/blocked-apps', {
    blockedAppTokens: ['example.videos', 'example.uninstalled'],
  });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Chat' }));

  await screen.findByText('2 apps chosen');
  expect(store.getState().settings.blockedAppTokens).toEqual(['example.videos', 'example.chat']);
});

import { createTestServices } from '@dev/testing/createTestServices';
import { launchApp } from '@dev/testing/launchApp';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';

it('persists the selected week start across a restart', async () => {
  const services = await createTestServices();
  const { persistor } = await renderScreen(services, '/settings');

  await pressButton('Week starts on, Monday');
  fireEvent.press(await screen.findByRole('radio', { name: 'Sunday' }));
  await screen.findByRole('button', { name: 'Week starts on, Sunday' });
  await persistor.flush();

  const { store } = await launchApp(services);
  expect(store.getState().settings.weekStart).toBe(0);
});

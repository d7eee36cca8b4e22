import { createTestServices } from '@dev/testing/createTestServices';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { createBlock } from '@dev/testing/scheduleHelpers';
import { fireEvent, screen } from '@testing-library/react-native';

beforeEach(async () => {
  const services = await createTestServices();
  await createBlock(services);
  await renderScreen(services, '/');
});

it.each([
  ['moveLater', 'Study, 09:15 to 10:15, planned'],
  ['shorten', 'Study, 09:00 to 09:45, planned'],
])('applies the screen-reader action %s', async (actionName, expectedName) => {
  const block = await screen.findByRole('button', { name: /^Study/ });

  fireEvent(block, 'accessibilityAction', { nativeEvent: { actionName } });

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it('creates a block through the add button', async () => {
  await pressButton('Add block');
  fireEvent.changeText(await screen.findByLabelText('Task name'), 'Read');

  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Read, 06:00 to 07:00, open' }),
  ).toBeOnTheScreen();
});

it('disables Save for a name over the limit', async () => {
  await pressButton('Add block');

  fireEvent.changeText(await screen.findByLabelText('Task name'), 'a'.repeat(41));

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});

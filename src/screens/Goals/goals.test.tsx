import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { createTaskHistory } from '@dev/testing/streakHelpers';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

it('lists a task after it is pinned in the picker', async () => {
  const { services } = await createTaskHistory(['done', 'done']);
  await renderScreen(services, '/goals');

  await pressButton('Choose a task');
  await pressButton('Pin Read');

  expect(
    await screen.findByRole('button', { name: 'Read, 2 day streak. Next: today at 09:00' }),
  ).toBeOnTheScreen();
});

it('announces the heatmap cell that "Earlier day" selects', async () => {
  const { services, taskId } = await createTaskHistory(['done']);
  await renderScreen(services, `/goal/${taskId}`);

  await pressButton('Earlier day');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Yesterday · 60 min');
});

it('confirms a mend with an announcement and one haptic', async () => {
  const { services, taskId } = await createTaskHistory(['done', 'done', 'missed', 'done']);

  await renderScreen(services, `/mend?taskId=${taskId}&mendedDate=2027-02-03`);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Wednesday is mended in gold. Read, 4 day streak.',
    ),
  );
  expect(services.haptics.playedFeedback).toEqual(['success']);
});

it('plays no mend when mendedDate is not a mended day', async () => {
  const { services, taskId } = await createTaskHistory(['done']);

  await renderScreen(services, `/mend?taskId=${taskId}&mendedDate=2027-02-01`);

  expect(await screen.findByText('Nothing to mend here')).toBeOnTheScreen();
});

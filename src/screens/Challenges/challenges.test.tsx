import { completeChallenges } from '@dev/testing/completeChallenges';
import { createTestServices } from '@dev/testing/createTestServices';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { refreshSchedule } from '@/commands/refreshSchedule';
import { ITEM_DEFS, type ItemDef } from '@/lib/rewards/catalogue';
import { DEFAULT_SETTINGS } from '@/lib/settings';

const FIRST_ITEM = ITEM_DEFS[0] as ItemDef;

async function pickBox(randomValues: number[]) {
  const services = await createTestServices();
  await completeChallenges(services, '2027-02-01');
  await renderScreen(services, '/challenges');
  services.random.queueValues(randomValues);
  await pressButton('Box 1');
  return services;
}

it('shows the targets of the stored challenges, not those of Settings', async () => {
  const services = await createTestServices();
  const personalTargets = { fillDayTargetHours: 5, earlyCutoffMin: 630 };
  await refreshSchedule(services, { ...DEFAULT_SETTINGS, ...personalTargets });

  await renderScreen(services, '/challenges', { clockFormat: '12h' });

  expect(await screen.findByText('0 of 5 hours planned')).toBeOnTheScreen();
  expect(screen.getByText('Finish a task before 10:30 am')).toBeOnTheScreen();
  expect(screen.getByText('One task ending by 10:15 am')).toBeOnTheScreen();
});

it('plays the haptics of the reveal before it opens Item Detail', async () => {
  const { haptics } = await pickBox([0, 0]);

  await screen.findByText(FIRST_ITEM.description);

  expect(haptics.playedFeedback).toEqual(['selection', 'selection', 'impact', 'success']);
});

it('announces the item before it opens Item Detail', async () => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await pickBox([0, 0]);

  await screen.findByText(FIRST_ITEM.description);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    `${FIRST_ITEM.name}, Common. New to your collection.`,
  );
});

it('opens Item Detail before the item is at rest when the reveal is tapped', async () => {
  const { haptics } = await pickBox([99, 0]);
  const skipButton = await screen.findByRole('button', { name: 'Skip' });
  await waitFor(() => expect(skipButton).toBeEnabled());

  fireEvent.press(skipButton);

  await screen.findByRole('button', { name: 'See collection' });
  expect(haptics.playedFeedback).not.toContain('success');
});

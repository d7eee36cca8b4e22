import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { createHaptics } from './haptics';

jest.mock('expo-haptics');

it.each([
  ['selection', selectionAsync, []],
  ['impact', impactAsync, ['medium']],
  ['success', notificationAsync, ['success']],
  ['warning', notificationAsync, ['warning']],
] as const)('plays %s feedback', (feedback, expectedFunction, expectedArguments) => {
  createHaptics().playFeedback(feedback);

  expect(expectedFunction).toHaveBeenLastCalledWith(...expectedArguments);
});

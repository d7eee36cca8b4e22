import { getRandomValues, randomUUID } from 'expo-crypto';

import { createRandom } from './random';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn(), randomUUID: jest.fn() }));

it.each([
  [[0x00, 0x00, 0x00, 0x00], 0],
  [[0x80, 0x01, 0x02, 0x03], 0x80010203],
  [[0xff, 0xff, 0xff, 0xff], 2 ** 32 - 1],
])('reads the random bytes %j as the unsigned integer %d', (bytes, expectedValue) => {
  jest.mocked(getRandomValues).mockImplementation((array) => {
    array.set(bytes);
    return array;
  });

  expect(createRandom().getUint32()).toBe(expectedValue);
});

it('returns the UUID that expo-crypto generates', () => {
  jest.mocked(randomUUID).mockReturnValue('3b241101-e2bb-4255-8caf-4136c566a962');

  expect(createRandom().createUuid()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});

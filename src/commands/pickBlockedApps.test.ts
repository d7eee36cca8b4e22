import { createTestServices } from '@dev/testing/createTestServices';
import times from 'lodash/times';

import { pickBlockedApps } from './pickBlockedApps';

async function pickTokens(pickedTokens: string[] | null) {
  const services = await createTestServices();
  services.blocker.setPlatform('ios');
  services.blocker.pickedTokens = pickedTokens;
  return pickBlockedApps(services, ['previous']);
}

it('accepts 50 tokens', async () => {
  expect(await pickTokens(times(50, String))).toHaveLength(50);
});

it('refuses 51 tokens with the limit', async () => {
  await expect(pickTokens(times(51, String))).rejects.toMatchObject({
    detail: { code: 'blocked_app_limit', limit: 50 },
  });
});

it('returns selectedTokens when the picker is cancelled', async () => {
  expect(await pickTokens(null)).toEqual(['previous']);
});

import { CHALLENGE_BLOCKS } from '@dev/testing/completeChallenges';
import type { Page } from '@playwright/test';

import { ITEM_DEFS, type ItemDef } from '@/lib/rewards/catalogue';

import { createBlock, createCheckIn, getRows, updateSettings } from '../support/devControls';
import { expect, getButton, getToast, openApp, test } from '../support/fixtures';
import { stubNextDraw } from '../support/rewards';

const FIRST_ITEM = ITEM_DEFS[0] as ItemDef;
const LAST_ITEM = ITEM_DEFS.at(-1) as ItemDef;

/** Requires the clock to be at 08:00 on 2027-02-01. */
async function completeChallenges(page: Page) {
  for (const block of CHALLENGE_BLOCKS) {
    await createBlock(page, block);
    await createCheckIn(page, block.taskName, '2027-02-01');
  }
}

test('adds one item and locks the boxes on a pick', async ({ page }) => {
  await openApp(page, { scenario: 'challenges-complete', path: '/collection' });
  await expect(page.getByText('0 of 60')).toBeVisible();
  await getButton(page, /^Find your first piece/).tap();
  await stubNextDraw(page, FIRST_ITEM);

  await getButton(page, 'Box 2').tap();
  await expect(page.getByText(FIRST_ITEM.description)).toBeVisible();
  await getButton(page, 'Close').tap();

  await expect(page.getByText('The boxes are locked until tomorrow.')).toBeVisible();
  await expect(getButton(page, /^Box \d/)).toHaveCount(0);
  await getButton(page, 'Back').tap();
  await expect(page.getByText('1 of 60')).toBeVisible();
  await expect(getButton(page, `${FIRST_ITEM.name}, Common, 1 owned`)).toBeVisible();
});

test('keeps the item and the locked boxes after a reload during the reveal', async ({ page }) => {
  await openApp(page, { scenario: null });
  await updateSettings(page, { onboarded: true });
  await completeChallenges(page);
  await openApp(page, { scenario: null, path: '/challenges' });
  await stubNextDraw(page, LAST_ITEM);
  await getButton(page, 'Box 1').tap();
  await expect(getButton(page, 'Skip')).toBeVisible();

  await openApp(page, { scenario: null, path: '/challenges' });

  await expect(getButton(page, `${LAST_ITEM.name}, Legendary`)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Box [23], locked$/ })).toHaveCount(2);
});

test('stores one pick when two boxes are tapped within 50 ms', async ({ page }) => {
  await openApp(page, { scenario: 'challenges-complete', path: '/challenges' });
  await expect(getButton(page, 'Box 1')).toBeVisible();

  await getButton(page, /^Box [13]$/).evaluateAll((boxes: HTMLElement[]) => {
    for (const box of boxes) box.click();
  });

  await expect(getButton(page, 'See collection')).toBeVisible();
  expect(await getToast(page).count()).toBe(0);
  expect(await getRows(page, 'SELECT boxIndex FROM RewardPick')).toEqual([{ boxIndex: 0 }]);
  expect(await getRows(page, 'SELECT count FROM OwnedItem')).toEqual([{ count: 1 }]);
});

test('scrolls Collection to the picked item', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { scenario: 'challenges-complete', path: '/challenges' });
  await stubNextDraw(page, LAST_ITEM);
  await getButton(page, 'Box 3').tap();

  await getButton(page, 'See collection').tap();

  await expect(getButton(page, `${LAST_ITEM.name}, Legendary, 1 owned`)).toBeInViewport();
});

test('updates the chip and a card after a block is added from that card', async ({ page }) => {
  await openApp(page, { now: '2027-02-01T16:00' });
  await createBlock(page, { startMin: 540, endMin: 960 });
  await getButton(page, 'Challenges, 0 of 3').tap();
  const card = page.getByRole('group', { name: 'Fill your day' });

  await card.getByRole('button', { name: 'Add a block' }).tap();
  await page.getByRole('textbox').fill('Read');
  await getButton(page, 'Save').tap();

  await expect(card).toContainText('8 of 8 hours planned');
  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'Challenges, 1 of 3')).toBeVisible();
});

test('opens tomorrow on the Timetable from an unreachable challenge', async ({ page }) => {
  await openApp(page, { now: '2027-02-01T08:46', path: '/challenges' });

  await getButton(page, 'Plan tomorrow').tap();

  await expect(page.getByRole('heading', { name: 'Tomorrow', exact: true })).toBeVisible();
});

test('filters Collection by rarity', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', path: '/collection' });

  await page.getByRole('radio', { name: 'Legendary' }).tap();

  await expect(getButton(page, 'Undiscovered, Legendary')).toHaveCount(3);
  await expect(getButton(page, /owned$/)).toHaveCount(1);
});

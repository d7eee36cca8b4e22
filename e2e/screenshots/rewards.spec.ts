import type { Page } from '@playwright/test';
import maxBy from 'lodash/maxBy';

import { type ItemDef, RARITIES, type Rarity } from '@/lib/rewards/catalogue';
import { listItemDefsByRarity } from '@/lib/rewards/rarity';
import { getRevealTimeline } from '@/screens/Challenges/components/BoxReveal/timeline';

import { captureState } from '../support/captureState';
import {
  createBlock,
  createCheckIn,
  getRows,
  setClockTime,
  updateSettings,
} from '../support/devControls';
import { expect, getButton, openApp, test } from '../support/fixtures';
import { stubNextDraw } from '../support/rewards';

const LONG_TASK_NAME = 'Wheel throwing practice with porcelain 2';

function getLongestItem(rarity: Rarity) {
  return maxBy(listItemDefsByRarity(rarity), (item) => item.name.length) as ItemDef;
}

/** Keeps the reveal on screen by discarding the timer that opens Item Detail. */
function preventRevealEnd(page: Page, rarity: Rarity) {
  return page.evaluate((endMs) => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs: number) =>
        delayMs === endMs ? 0 : startTimer(callback, delayMs),
    });
  }, getRevealTimeline(rarity).endMs);
}

async function playRevealToLastFrame(page: Page, item: ItemDef) {
  await stubNextDraw(page, item);
  await preventRevealEnd(page, item.rarity);
  await getButton(page, 'Box 1').tap();
  await page.waitForTimeout(getRevealTimeline(item.rarity).endMs);
}

test('incomplete challenges', async ({ page }) => {
  await openApp(page, { now: '2027-02-01T06:00', path: '/challenges' });
  await captureState(page, 'challenges-empty');

  await updateSettings(page, { clockFormat: '12h' });
  await createBlock(page, { taskName: LONG_TASK_NAME, startMin: 360, endMin: 465 });
  await captureState(page, 'challenges-long-name');
});

test('partly complete challenges', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', now: '2027-02-01T04:00', path: '/challenges' });
  await setClockTime(page, '2027-02-01T06:30');
  await captureState(page, 'challenges-upcoming');

  await setClockTime(page, '2027-02-01T09:40');
  await captureState(page, 'challenges-unreachable');
});

test('challenges on a day off', async ({ page }) => {
  await openApp(page, { path: '/challenges' });
  await getRows(page, "INSERT INTO DayOff VALUES ('2027-02-02')");
  await setClockTime(page, '2027-02-02T08:00');
  await captureState(page, 'challenges-day-off');
});

test('boxes', async ({ page }) => {
  const item = getLongestItem('rare');
  await openApp(page, { scenario: 'challenges-complete' });
  await captureState(page, 'challenges-chip');

  await getButton(page, /^Challenges, 3 of 3/).tap();
  await captureState(page, 'challenges-complete');

  await stubNextDraw(page, item);
  await getButton(page, 'Box 2').tap();
  await expect(getButton(page, 'See collection')).toBeVisible();
  await captureState(page, 'item-detail-new');

  await getButton(page, 'Close').tap();
  await captureState(page, 'challenges-locked');

  await setClockTime(page, '2027-02-02T07:10');
  await createCheckIn(page, 'Morning run', '2027-02-02');
  await playRevealToLastFrame(page, item);
  await captureState(page, 'reveal-duplicate');

  await getButton(page, 'Skip').tap();
  await getButton(page, 'See collection').tap();
  await captureState(page, 'collection-after-pick');
});

for (const rarity of RARITIES) {
  test(`${rarity} reveal`, async ({ page }) => {
    await openApp(page, { scenario: 'challenges-complete', path: '/challenges' });
    await playRevealToLastFrame(page, getLongestItem(rarity));
    await captureState(page, `reveal-${rarity}`);

    await getButton(page, 'Skip').tap();
    await captureState(page, `item-detail-${rarity}`);
  });
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`reveal frames, ${colorScheme}`, async ({ page }) => {
    const { shakeMs, openMs } = getRevealTimeline('legendary');
    const openFrameTimes = [-80, 100, 220, 380, 560, 760, 1000].map((offset) => openMs + offset);
    await page.emulateMedia({ colorScheme });
    await page.clock.install({ time: 0 });
    await openApp(page, { scenario: 'challenges-complete', path: '/challenges' });
    await stubNextDraw(page, getLongestItem('legendary'));
    await expect(getButton(page, 'Box 1')).toBeVisible();
    await page.clock.pauseAt(600_000);
    await getButton(page, 'Box 1').tap();
    await expect(getButton(page, 'Skip')).toBeAttached();

    let elapsedMs = 0;
    for (const [index, timeMs] of [120, shakeMs + 80, openMs / 2, ...openFrameTimes].entries()) {
      await page.clock.runFor(timeMs - elapsedMs);
      elapsedMs = timeMs;
      await page.screenshot({ path: `screenshots/reveal-frame-${index}.${colorScheme}.390.png` });
    }
  });
}

test('empty collection', async ({ page }) => {
  await openApp(page, { path: '/collection' });
  await captureState(page, 'collection-empty');

  await getButton(page, 'Undiscovered, Common').nth(1).tap();
  await captureState(page, 'item-detail-not-owned');
});

test('collection', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', path: '/collection' });
  await captureState(page, 'collection');

  await page.getByRole('radio', { name: 'Rare' }).tap();
  await captureState(page, 'collection-filtered');

  await getButton(page, /1 owned$/)
    .first()
    .tap();
  await captureState(page, 'item-detail');
});

test('nearly full collection', async ({ page }) => {
  await openApp(page, { scenario: 'five-years', path: '/collection' });
  await getButton(page, /owned$/)
    .first()
    .hover();
  await page.mouse.wheel(0, 5000);
  await captureState(page, 'collection-end');
});

test('unknown item', async ({ page }) => {
  await openApp(page, { path: '/item/unknown' });
  await captureState(page, 'item-detail-unknown');
});

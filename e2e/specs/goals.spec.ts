import { createBlock } from '../support/devControls';
import { expect, getButton, openApp, openTab, test } from '../support/fixtures';
import { checkInFromTimetable, createDailyGoal } from '../support/streakHistory';

const HEATMAP_CELL_PITCH = 21;

test('mends one missed day on the next check-in', async ({ page }) => {
  await openApp(page);
  await createDailyGoal(page, 'Read', ['done', 'done', 'missed']);

  await checkInFromTimetable(page);

  await expect(page.getByRole('heading', { name: 'Wednesday is mended' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Read, 4 day streak' })).toHaveCSS('opacity', '1');
  await getButton(page, 'Continue').tap();
  await openTab(page, 'Goals');
  await getButton(page, 'Read, 4 day streak. Done today').tap();
  await expect(page.getByRole('img', { name: /^Streak chain.*3 done, 1 mended$/ })).toBeVisible();
  await expect(getButton(page, 'Today, 1 h, Back at it')).toBeVisible();
});

test('restarts the streak at 1 after two missed days', async ({ page }) => {
  await openApp(page);
  await createDailyGoal(page, 'Read', ['done', 'done', 'missed', 'missed']);

  await checkInFromTimetable(page);

  await openTab(page, 'Goals');
  await getButton(page, /^Read, 1 day streak/).tap();
  await expect(page.getByRole('img', { name: /^Streak chain.*3 done, 2 missed$/ })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Best: 2' })).toBeVisible();
});

test('pins a task that a search in the picker finds', async ({ page }) => {
  await openApp(page, { path: '/goals' });
  await createBlock(page, { taskName: 'Read' });
  await createBlock(page, { taskName: 'Piano', startMin: 750, endMin: 810 });

  await getButton(page, 'Add goal').tap();
  await page.getByRole('textbox', { name: 'Search tasks' }).fill('PIA');
  await expect(getButton(page, 'Pin Read')).toBeHidden();
  await getButton(page, 'Pin Piano').tap();

  await expect(getButton(page, 'Piano, 0 day streak. Next: today at 12:30')).toBeVisible();
});

test('restores an unpinned goal to its position on Undo', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', path: '/goals' });
  await getButton(page, /^Read, /).tap();

  await getButton(page, 'Unpin goal').tap();
  await expect(getButton(page, /day streak/).first()).toHaveAccessibleName(/^Thesis writing/);
  await getButton(page, 'Undo').tap();

  await expect(getButton(page, /day streak/).first()).toHaveAccessibleName(/^Read/);
});

test('shows the date and minutes of a tapped heatmap cell', async ({ page }) => {
  await openApp(page, { path: '/goals' });
  await createDailyGoal(page, 'Read', ['done', 'done', 'done']);
  await getButton(page, /^Read, 3 day streak/).tap();

  const position = { x: 52.5 * HEATMAP_CELL_PITCH, y: 1.5 * HEATMAP_CELL_PITCH };
  await page.getByRole('img', { name: /^Heatmap/ }).tap({ position });

  await expect(page.getByText('Tue 2 Feb · 60 min')).toBeVisible();
});

test('loads earlier pages of the chain on scroll', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', path: '/goals' });
  await getButton(page, /^Read, /).tap();

  const oldestSegment = page.getByRole('img', { name: /^Streak chain/ }).last();
  await expect(async () => {
    await oldestSegment.evaluate((element) => element.closest('[tabindex]')?.scrollBy(2000, 0));
    expect(await oldestSegment.getAttribute('aria-label')).toMatch(/^Streak chain, 2 Nov/);
  }).toPass({ intervals: [100] });
});

test('loads earlier check-ins on scroll', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', path: '/goals' });
  await getButton(page, /^Read, /).tap();
  await page.getByRole('heading', { name: /check-ins$/ }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await getButton(page, /^\d Nov 2026/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });
});

const { expect, openApp, test } = require('../../e2e/support/fixtures');

test('npm run dev serves an app that reaches the timetable', async ({ page }) => {
  await openApp(page);

  await expect(page.getByRole('tab', { name: 'Timetable' })).toBeVisible({ timeout: 60_000 });
});

import { createBlock, createCheckIn, getRows } from '../support/devControls';
import { expect, getButton, openApp, test } from '../support/fixtures';

test.beforeEach(async ({ page }) => {
  await openApp(page, { now: '2027-02-01T09:05', path: '/tasks' });
  await createBlock(page, { taskName: 'Study' });
  await createBlock(page, { taskName: 'Piano', startMin: 600, endMin: 660 });
  await createCheckIn(page, 'Study', '2027-02-01');
  await getButton(page, 'Study, 1 check-in').tap();
});

test('saves a task only once its name is unique', async ({ page }) => {
  const nameField = page.getByRole('textbox', { name: 'Task name' });
  await nameField.fill('piano');
  await getButton(page, 'Save').tap();
  await expect(page.getByText('That name is already in use.')).toBeVisible();

  await nameField.fill('Thesis');
  await getButton(page, 'Save').tap();

  await expect(getButton(page, 'Thesis, 1 check-in')).toBeVisible();
});

test('saves the selected colour', async ({ page }) => {
  await page.getByRole('radio', { name: 'Plum' }).tap();
  await getButton(page, 'Save').tap();

  await expect
    .poll(() => getRows(page, `SELECT color FROM Task WHERE name = 'Study'`))
    .toEqual([{ color: '#8E5A9E' }]);
});

test('deletes a task after a confirmation that counts its check-ins', async ({ page }) => {
  await getButton(page, 'Delete task').tap();
  await expect(page.getByRole('dialog')).toContainText('1 check-in');

  await getButton(page, 'Delete').tap();

  await expect(getButton(page, /^Piano/)).toBeVisible();
  await expect(getButton(page, /^Study/)).toBeHidden();
  expect(await getRows(page, 'SELECT id FROM CheckIn')).toEqual([]);
});

import { captureState } from '../support/captureState';
import { openDoneBlock } from '../support/checkIn';
import { createBlock } from '../support/devControls';
import { getButton, openApp, test } from '../support/fixtures';
import { getBlock, saveWithName, selectTime } from '../support/timetable';

test('new block', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', now: '2027-01-13T09:40' });
  await getButton(page, 'Add block').tap();
  const nameField = page.getByRole('textbox', { name: 'Task name' });
  await nameField.fill('S');
  await page.getByRole('radio', { name: 'Custom' }).tap();
  await captureState(page, 'editor');

  await getButton(page, /^End date/).tap();
  await captureState(page, 'editor-end-date');
  await getButton(page, 'No end date').tap();
  await getButton(page, /^Start time/).tap();
  await captureState(page, 'editor-time-list');
  await page.getByRole('radio', { name: '07:00' }).tap();

  await saveWithName(page, 'Swim');
  await page.getByText('overlaps the repeating block').waitFor();
  await captureState(page, 'editor-refused');
  await nameField.fill('Comparative constitutional law revision notes');
  await page.getByRole('checkbox', { name: 'Wednesday' }).tap();
  await captureState(page, 'editor-field-errors');
  await getButton(page, 'Close').tap();
  await captureState(page, 'editor-discard');
});

test('save prompts', async ({ page }) => {
  await openApp(page);
  await createBlock(page, { recurrence: 'daily' });
  await createBlock(page, { taskName: 'Flight', date: '2027-02-10', startMin: 300, endMin: 420 });
  await getBlock(page, 'Study').tap();
  await getButton(page, 'Edit').tap();
  await page.getByRole('radio', { name: 'Break' }).tap();
  await selectTime(page, 'End time', '06:00');
  await captureState(page, 'editor-break');

  await getButton(page, 'Save').tap();
  await captureState(page, 'editor-overnight');
  await getButton(page, 'Save two blocks').tap();
  await captureState(page, 'editor-scope');
  await getButton(page, 'This and future').tap();
  await getButton(page, 'Skip those days').waitFor();
  await captureState(page, 'editor-skip-days');
});

test('done block', async ({ page }) => {
  await openDoneBlock(page);
  await getButton(page, 'Edit block').tap();
  await getButton(page, 'Save').waitFor();
  await captureState(page, 'editor-done');
});

test('deleted block', async ({ page }) => {
  await page.goto('/block-editor?scenario=empty&occurrenceId=deleted');
  await page.getByText('This block has gone').waitFor();
  await captureState(page, 'editor-deleted');
});

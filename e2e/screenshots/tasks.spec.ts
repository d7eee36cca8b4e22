import { captureState } from '../support/captureState';
import { createBlock } from '../support/devControls';
import { getButton, openApp, test } from '../support/fixtures';

test('tasks', async ({ page }) => {
  await openApp(page, { scenario: 'three-months', path: '/tasks' });
  await createBlock(page, {
    taskName: 'Marquetry and woodwork in the old garage',
    startMin: 1380,
    endMin: 1440,
  });
  await captureState(page, 'tasks');

  await page.getByRole('textbox', { name: 'Search tasks' }).fill('Juggling');
  await captureState(page, 'tasks-no-match');
  await getButton(page, 'Clear search').tap();

  await getButton(page, /^Marquetry/).tap();
  await captureState(page, 'task-editor-long');
  await getButton(page, 'Back').tap();

  await getButton(page, /^Thesis writing/).tap();
  await page.getByRole('textbox', { name: 'Task name' }).fill('Read');
  await getButton(page, 'Save').tap();
  await captureState(page, 'task-editor-duplicate');

  await getButton(page, 'Delete task').tap();
  await captureState(page, 'task-editor-delete');
});

test('no tasks', async ({ page }) => {
  await openApp(page, { path: '/tasks' });
  await captureState(page, 'tasks-empty');

  await openApp(page, { path: '/task/unknown' });
  await captureState(page, 'task-editor-deleted');
});

import { createBlock, getRows, setClockTime } from '../support/devControls';
import { expect, getButton, getToast, openApp, test } from '../support/fixtures';
import {
  CREATE_HOLD_MS,
  createPointer,
  dragByMinutes,
  getBlock,
  getBlockPoints,
  getBox,
  getHourPoint,
  moveByMinutes,
  saveWithName,
} from '../support/timetable';

for (const pointerType of ['touch', 'mouse'] as const) {
  test(`creates a block by dragging with ${pointerType}`, async ({ page }) => {
    await openApp(page);
    await expect(page.getByText('Drag to create your first block')).toBeVisible();
    const holdMs = pointerType === 'touch' ? CREATE_HOLD_MS : 0;

    await dragByMinutes(
      await createPointer(page, pointerType),
      await getHourPoint(page, '09:00'),
      60,
      holdMs,
    );
    await saveWithName(page, 'Study');

    await expect(getBlock(page, 'Study, 09:00 to 10:00, planned')).toBeVisible();
    await expect(page.getByText('Drag to create your first block')).toBeHidden();
  });

  test(`moves and resizes a 15-minute block with ${pointerType}`, async ({ page }) => {
    await openApp(page);
    await createBlock(page, { endMin: 555 });
    const pointer = await createPointer(page, pointerType);
    const block = getBlock(page, 'Study');
    await block.tap();

    await dragByMinutes(pointer, (await getBlockPoints(block)).body, -60);
    await expect(block).toHaveAccessibleName(/08:00 to 08:15/);
    await dragByMinutes(pointer, (await getBlockPoints(block)).endHandle, 30);
    await expect(block).toHaveAccessibleName(/08:00 to 08:45/);
    await dragByMinutes(pointer, (await getBlockPoints(block)).startHandle, -45);
    await expect(block).toHaveAccessibleName(/07:15 to 08:45/);
  });
}

test('refuses a move that overlaps another block', async ({ page }) => {
  await openApp(page, { now: '2027-02-01T08:55' });
  await createBlock(page);
  await createBlock(page, { taskName: 'Read', startMin: 600, endMin: 660 });
  await setClockTime(page, '2027-02-01T09:30');
  await getBlock(page, 'Read').tap();

  await dragByMinutes(
    await createPointer(page),
    (await getBlockPoints(getBlock(page, 'Read'))).body,
    -30,
  );

  await expect(getToast(page)).toContainText('That overlaps “Study”');
  await expect(getBlock(page, 'Study, 09:00 to 10:00')).toBeVisible();
  await expect(getBlock(page, 'Read, 10:00 to 11:00')).toBeVisible();
});

test('scrolls the grid on a swipe without a hold', async ({ page }) => {
  await openApp(page);
  const start = await getHourPoint(page, '10:00');

  await dragByMinutes(await createPointer(page), start, -120);

  await expect(page.getByText('06:00', { exact: true })).not.toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('scrolls the grid while a drag is held at its edge', async ({ page }) => {
  await openApp(page);
  await createBlock(page);
  await getBlock(page, 'Study').tap();
  const pointer = await createPointer(page);
  const { body } = await getBlockPoints(getBlock(page, 'Study'));

  await pointer.press(body);
  await moveByMinutes(pointer, body, -270);
  await expect(page.getByText('00:00–01:00 · 1 h')).toBeVisible();
  await pointer.release();

  await expect(getBlock(page, 'Study, 00:00 to 01:00')).toBeVisible();
});

test('opens the editor on a long press', async ({ page }) => {
  await openApp(page);
  await createBlock(page);
  const pointer = await createPointer(page);

  await pointer.press((await getBlockPoints(getBlock(page, 'Study'))).body);

  await expect(page.getByRole('heading', { name: 'Edit block' })).toBeVisible();
});

test('offers no check-in 61 minutes after the end', async ({ page }) => {
  await openApp(page);
  await createBlock(page);
  await setClockTime(page, '2027-02-01T11:00');
  await expect(getButton(page, 'Check in to Study')).toBeVisible();

  await setClockTime(page, '2027-02-01T11:01');
  await getBlock(page, 'Study, 09:00 to 10:00, missed').tap();

  await expect(page.getByRole('toolbar')).toContainText('Missed');
  await expect(getButton(page, /^Check in/)).toHaveCount(0);
});

test('explains why a drag on an earlier date is refused', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Previous day').tap();
  await expect(page.getByText('Nothing was planned')).toBeVisible();

  await dragByMinutes(
    await createPointer(page),
    await getHourPoint(page, '09:00'),
    60,
    CREATE_HOLD_MS,
  );

  await expect(getToast(page)).toContainText('Earlier days are a record');
});

test("offers yesterday's open check-in after midnight", async ({ page }) => {
  await openApp(page);
  await createBlock(page, { taskName: 'Read', startMin: 1380, endMin: 1440 });
  await setClockTime(page, '2027-02-02T00:40');

  await getButton(page, 'Check in to Read').tap();

  await expect(getButton(page, 'Save check-in')).toBeVisible();
});

test.describe('on the day that New York starts daylight-saving time', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('keeps the dragged times, the status and the now-line on the wall clock', async ({
    page,
  }) => {
    await openApp(page, { now: '2027-03-14T12:30' });
    await dragByMinutes(
      await createPointer(page),
      await getHourPoint(page, '13:00'),
      60,
      CREATE_HOLD_MS,
    );
    await saveWithName(page, 'Study');
    await expect(getBlock(page, 'Study')).toBeVisible();

    await setClockTime(page, '2027-03-14T17:00Z');

    const block = getBlock(page, 'Study, 13:00 to 14:00, open');
    const nowLine = page.getByRole('img', { name: 'Now, 13:00' });
    await expect(async () => {
      const lineBox = await nowLine.boundingBox();
      const blockTop = (await getBlockPoints(block)).startHandle.y;
      expect(Math.abs(lineBox.y + lineBox.height / 2 - blockTop)).toBeLessThanOrEqual(2);
    }).toPass();
    expect(await getRows(page, 'SELECT startMin FROM BlockOccurrence')).toEqual([
      { startMin: 780 },
    ]);
  });
});

for (const { description, viewport, block } of [
  {
    description: 'a covered block',
    viewport: { width: 390, height: 844 },
    block: { startMin: 675, endMin: 705 },
  },
  {
    description: 'a partly covered block on a small phone',
    viewport: { width: 320, height: 640 },
    block: { startMin: 495, endMin: 615 },
  },
  {
    description: 'a block whose name wraps',
    viewport: { width: 320, height: 640 },
    block: { taskName: 'Study for the organic chemistry midterms', startMin: 495, endMin: 555 },
  },
]) {
  test(`scrolls ${description} clear of the action bar`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page);
    await createBlock(page, block);

    await getBlock(page, 'Study').tap();

    const barBox = await getBox(page.getByRole('toolbar'));
    await expect
      .poll(async () => (await getBlockPoints(getBlock(page, 'Study'))).endHandle.y)
      .toBeLessThan(barBox.y);
  });
}

test("shows the next day's blocks beyond the viewport", async ({ page }) => {
  await openApp(page, { now: '2027-02-01T23:00' });
  await createBlock(page, { recurrence: 'daily' });
  await createBlock(page, { taskName: 'Read', startMin: 1200, endMin: 1260, recurrence: 'daily' });

  await getButton(page, 'Next day').tap();

  await expect(getBlock(page, 'Read, 20:00 to 21:00, planned')).toBeVisible();
});

import { expect, type Locator, type Page } from '@playwright/test';

import { MINUTE_HEIGHT } from '@/screens/Timetable/geometry';

import { getButton } from './fixtures';

export const CREATE_HOLD_MS = 500;
const MOVE_STEP_COUNT = 8;

export interface Point {
  x: number;
  y: number;
}

export interface Pointer {
  press(point: Point): Promise<unknown>;
  move(point: Point): Promise<unknown>;
  release(): Promise<unknown>;
}

export async function createPointer(
  page: Page,
  type: 'touch' | 'mouse' = 'touch',
): Promise<Pointer> {
  if (type === 'mouse') {
    return {
      press: ({ x, y }) => page.mouse.move(x, y).then(() => page.mouse.down()),
      move: ({ x, y }) => page.mouse.move(x, y),
      release: () => page.mouse.up(),
    };
  }
  const session = await page.context().newCDPSession(page);
  return {
    press: (point) =>
      session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] }),
    move: (point) =>
      session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] }),
    release: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

/** `namePrefix` is the start of the accessible name, such as "Study, 09:00 to 10:00, planned". */
export function getBlock(page: Page, namePrefix: string) {
  return page.getByRole('button', { name: new RegExp(`^${namePrefix}`) });
}

export async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return box;
}

/** Returns a point on the grid line of `hourLabel`, such as "09:00". */
export async function getHourPoint(page: Page, hourLabel: string): Promise<Point> {
  const label = page.getByText(hourLabel, { exact: true }).first();
  await expect(label).toBeInViewport();
  const box = await getBox(label);
  return { x: 200, y: box.y + box.height / 2 };
}

/** Returns the points at which a selected block is moved and resized. */
export async function getBlockPoints(block: Locator) {
  const { x, y, width, height } = await getBox(block);
  return {
    body: { x: x + width / 2 - 40, y: y + height / 2 },
    startHandle: { x: x + width - 45, y },
    endHandle: { x: x + 45, y: y + height },
  };
}

export async function moveByMinutes(pointer: Pointer, start: Point, minutes: number) {
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    await pointer.move({
      x: start.x,
      y: start.y + (minutes * MINUTE_HEIGHT * step) / MOVE_STEP_COUNT,
    });
  }
}

export async function dragByMinutes(pointer: Pointer, start: Point, minutes: number, holdMs = 0) {
  await pointer.press(start);
  await new Promise((resolve) => setTimeout(resolve, holdMs));
  await moveByMinutes(pointer, start, minutes);
  await pointer.release();
}

export async function selectTime(page: Page, field: 'Start time' | 'End time', timeText: string) {
  await getButton(page, new RegExp(`^${field}`)).tap();
  await page.getByRole('radio', { name: timeText, exact: true }).tap();
}

/** `dateName` is the start of a calendar cell's accessible name, such as "Monday 8 February". */
export async function selectCalendarDate(page: Page, dateName: string) {
  await getButton(page, /^Calendar/).tap();
  await page.getByRole('dialog').getByRole('radio', { name: dateName }).tap();
}

export async function saveWithName(page: Page, taskName: string) {
  await page.getByRole('textbox', { name: 'Task name' }).fill(taskName);
  await getButton(page, 'Save').tap();
}

export async function openDayMenuItem(page: Page, itemName: string) {
  await getButton(page, 'Day menu').tap();
  await getButton(page, new RegExp(`^${itemName}`)).tap();
}

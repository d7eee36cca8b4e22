import { expect, type Page, test as baseTest } from '@playwright/test';

const LEAKED_VALUE_PATTERN = /\bundefined\b|\bNaN\b|Invalid Date/;

/** Any console error, request to another host or leaked programming value fails the test. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const violations: string[] = [];
    page.on('pageerror', (error) => violations.push(`uncaught error: ${error.stack}`));
    page.on('console', (message) => {
      if (message.type() === 'error') violations.push(`console error: ${message.text()}`);
    });
    page.on('request', (request) => {
      const url = request.url();
      if (/^https?:/.test(url) && !url.startsWith(`${baseURL}/`)) {
        violations.push(`external request: ${url}`);
      }
    });

    await runTest(page);

    expect(violations).toEqual([]);
    expect(await page.locator('body').innerText()).not.toMatch(LEAKED_VALUE_PATTERN);
  },
});

export { expect };

export async function waitForApp(page: Page) {
  await page.waitForFunction(() => 'devControls' in globalThis, null, { timeout: 100_000 });
}

interface OpenOptions {
  /** Null starts at first launch, with data that survives a reload. */
  scenario?: 'empty' | 'three-months' | 'challenges-complete' | 'five-years' | null;
  now?: string;
  path?: string;
}

/** The default time is on a Monday. */
export async function openApp(
  page: Page,
  { scenario = 'empty', now = '2027-02-01T08:00', path = '/' }: OpenOptions = {},
) {
  await page.goto(`${path}?${new URLSearchParams(scenario ? { scenario, now } : { now })}`);
  await waitForApp(page);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).tap();
}

export function getToast(page: Page) {
  return page.getByRole('alert');
}

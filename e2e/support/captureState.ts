import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const MAX_SETTLE_ATTEMPTS = 8;

/** Saves a screenshot once two consecutive ones are equal, so that transitions have finished. */
async function saveSettledScreenshot(page: Page, path: string) {
  let previous = await page.screenshot();
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    const current = await page.screenshot({ path });
    if (current.equals(previous)) return;
    previous = current;
  }
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Saves the current state in both themes at both widths, and checks each theme with axe. */
export async function captureState(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await saveSettledScreenshot(page, `screenshots/${name}.${colorScheme}.${viewport.width}.png`);
    }
    expect.soft(await listSeriousViolations(page), `axe: ${name}, ${colorScheme}`).toEqual([]);
  }
}

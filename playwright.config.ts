import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => join(directory, command)))
    .find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  return executablePath;
}

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'line',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    permissions: ['camera'],
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--use-fake-device-for-media-stream', '--disable-gpu', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/specs' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
    { name: 'bench', testDir: 'bench/screens', testMatch: '*.bench.ts', timeout: 1_800_000 },
  ],
  webServer: { command: `sirv dev/dist --single --quiet --port ${PORT}`, port: PORT },
});

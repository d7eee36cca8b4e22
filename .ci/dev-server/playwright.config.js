const { defineConfig } = require('@playwright/test');

const { default: previewConfig } = require('../../playwright.config');

const PORT = Number(process.env.DEV_SERVER_PORT ?? 8099);

// Playwright starts the server and ends its process group after the test.
module.exports = defineConfig({
  testMatch: '*.check.js',
  outputDir: '../../test-results',
  // The first request bundles the whole app.
  timeout: 600_000,
  reporter: 'line',
  use: { ...previewConfig.use, baseURL: `http://localhost:${PORT}`, actionTimeout: 0 },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    cwd: '../..',
    port: PORT,
    timeout: 180_000,
  },
});

const { defineConfig } = require('@playwright/test');

const { getLaunchOptions } = require('./scripts/browser');

const PORT = 8090;

function defineScreenshotProject(label, width, textScale = 1) {
  return {
    name: `screenshots-${label}`,
    testDir: 'scripts/screenshots',
    testIgnore: 'documents.spec.js',
    metadata: { label, textScale },
    use: { viewport: { width, height: width < 360 ? 640 : 844 }, deviceScaleFactor: 2 },
  };
}

module.exports = defineConfig({
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  use: {
    actionTimeout: 15_000,
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: getLaunchOptions(),
    timezoneId: 'America/Chicago',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'benchmark', testDir: 'scripts/benchmark', timeout: 900_000 },
    { name: 'screenshots-documents', testMatch: 'scripts/screenshots/documents.spec.js' },
    defineScreenshotProject('320', 320),
    defineScreenshotProject('390', 390),
    defineScreenshotProject('430', 430),
    // Just under the width at which tabs have labels, which enlarged text hides on a phone.
    defineScreenshotProject('large-text', 359, 2),
  ],
  webServer: { command: `node scripts/servePreview.js ${PORT}`, port: PORT },
});

const {defineConfig} = require('@playwright/test');
const findChromium = require('./test/e2e/findChromium');

const PORT = Number(process.env.PREVIEW_PORT ?? 4317);
const VITE_OPTIONS = '--config dev/vite.config.mjs --logLevel error';

module.exports = defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  timeout: 90000,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'dot',
  projects: [
    {name: 'e2e', testDir: 'test/e2e'},
    {name: 'screenshots', testDir: 'test/screenshots'},
  ],
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: {executablePath: findChromium()},
    viewport: {width: 390, height: 844},
    hasTouch: true,
    timezoneId: 'America/Chicago',
    actionTimeout: 15000,
  },
  webServer: {
    command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${PORT} --strictPort`,
    port: PORT,
    timeout: 300000,
  },
});

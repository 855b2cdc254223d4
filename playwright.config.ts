import { defineConfig } from '@playwright/test';
import { findChromium } from './test/support/findChromium';

const port = Number(process.env.PORT ?? 4173);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: process.env.CI !== undefined,
  // A test that passes on its retry is still reported, as flaky.
  retries: process.env.CI === undefined ? 0 : 1,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 360, height: 800 },
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npx vite build --logLevel warn && npx vite preview --port ${port}`,
    url: baseURL,
    timeout: 180_000,
  },
});

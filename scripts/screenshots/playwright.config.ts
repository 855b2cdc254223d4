import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  use: { ...baseConfig.use, viewport: { width: 360, height: 740 }, deviceScaleFactor: 2 },
  webServer: { ...baseConfig.webServer, cwd: '../..' },
});

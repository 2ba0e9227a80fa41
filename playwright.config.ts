import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/preview/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath: findChromium(),
    },
  },
});

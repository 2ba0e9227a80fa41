import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';
import {listLayouts} from './support/variants';

export default defineConfig(baseConfig, {
  testDir: 'scenes',
  testMatch: '*.ts',
  outputDir: '../../build/screenshot-failures',
  globalSetup: ['./support/globalSetup.ts', './support/seedSharedStore.ts'],
  timeout: 900_000,
  expect: {toPass: {timeout: 20_000}},
  use: {actionTimeout: 30_000},
  projects: listLayouts().map(name => ({name})),
});

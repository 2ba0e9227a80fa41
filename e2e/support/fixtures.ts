import {
  type BrowserContextOptions,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';
import http from 'node:http';
import {createAccount} from '../../dev/scripts/scratchServer';
import {seedDemoMorning} from '../../dev/seed/seedDemoStore';
import type {Schemas} from '../../src/domain/types';

// `createAccount` blocks the event loop, so a pooled socket that the server closed
// in the meantime would be reused, and its request would fail.
http.globalAgent = new http.Agent({keepAlive: false});

const TABLET = {width: 1280, height: 800};
export const PHONE = {width: 390, height: 844};

interface Fixtures {
  serverUrl: string;
  /** An account with no store. */
  newAccount: Schemas['Credentials'];
  /** An account with its own copy of the demo store. */
  demoAccount: Schemas['Credentials'];
  /** Opens the app with empty storage. An uncaught error in it fails the test. */
  openDevice(options?: BrowserContextOptions): Promise<Page>;
}

export const test = baseTest.extend<Fixtures & {databaseUrl: string}>({
  serverUrl: process.env.VITE_SERVER_URL,
  databaseUrl: process.env.E2E_DATABASE_URL,
  newAccount: ({databaseUrl}, provide) => provide(createAccount(databaseUrl)),
  demoAccount: async ({serverUrl, databaseUrl}, provide) => {
    const credentials = createAccount(databaseUrl);
    await seedDemoMorning(serverUrl, credentials);
    await provide(credentials);
  },
  openDevice: async ({browser}, provide) => {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async options => {
      const page = await browser.newPage({viewport: TABLET, ...options});
      pages.push(page);
      page.on('pageerror', error => uncaughtErrors.push(error));
      await page.goto(process.env.E2E_PREVIEW_URL!);
      return page;
    });
    await Promise.all(pages.map(page => page.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

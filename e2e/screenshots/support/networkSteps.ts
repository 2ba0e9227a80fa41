import type {Route} from '@playwright/test';
import type {Order, Schemas} from '../../../src/domain/types';
import type {Device} from './Device';
import type {Step} from './steps';

function buildUrlPattern(path: string): RegExp {
  return new RegExp(`^${process.env.VITE_SERVER_URL}${path}`);
}

/** Declares that API requests whose path starts with `path` are meant to fail. */
export function allowFailures(path: string): Step {
  return async device =>
    device.expectedErrorPatterns.push(buildUrlPattern(path));
}

function interceptRequests(
  path: string,
  handleRoute: (route: Route, device: Device) => unknown,
): Step {
  return [
    allowFailures(path),
    device =>
      device.page.route(buildUrlPattern(path), route =>
        handleRoute(route, device),
      ),
  ];
}

export function stallRequests(path: string): Step {
  return interceptRequests(path, (route, device) =>
    device.pendingRequests.delete(route.request()),
  );
}

export function failRequests(path: string): Step {
  return interceptRequests(path, route => route.fulfill({status: 500}));
}

export function refuseRequests(
  path: string,
  status: number,
  error: Schemas['Error'],
): Step {
  return interceptRequests(path, route =>
    route.fulfill({
      status,
      json: error,
      headers: {
        'Server-Time': new Date().toISOString(),
        'Access-Control-Expose-Headers': 'Server-Time',
      },
    }),
  );
}

/** Ends every interception. */
export async function goOnline({page}: Device): Promise<void> {
  await page.unrouteAll();
  await page.evaluate(() => dispatchEvent(new Event('online')));
}

export function goOffline(): Step {
  return [
    interceptRequests('/', route => route.abort()),
    ({page}) => page.evaluate(() => dispatchEvent(new Event('offline'))),
  ];
}

/** Blanks the names in pushed changes, so that the server rejects them. */
export function invalidatePushedNames(): Step {
  return interceptRequests('/sync', route =>
    route.continue({
      postData: route
        .request()
        .postData()
        ?.replace(/"name":"[^"]*"/g, '"name":""'),
    }),
  );
}

/** Lets the requests reach the server, and drops their responses. */
export function dropResponses(path: string): Step {
  return interceptRequests(path, async route => {
    await route.fetch();
    await route.abort();
  });
}

/** Replaces the flags of each flagged order that the device pulls. */
export function replaceReviewFlags(flags: Order['reviewFlags']): Step {
  return interceptRequests('/sync', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replace(
      /"reviewFlags":\[[^\]]+\]/g,
      `"reviewFlags":${JSON.stringify(flags)}`,
    );
    await route.fulfill({response, body});
  });
}

import type {Page, WebSocketRoute} from '@playwright/test';

/**
 * Returns a function that cuts or restores the page's route to the API. The preview
 * itself stays reachable, as an installed app's bundle does.
 */
export async function createServerSwitch(page: Page, serverUrl: string) {
  let isReachable = true;
  let currentSocket: WebSocketRoute | undefined;
  await page.route(`${serverUrl}/**`, route =>
    isReachable ? route.continue() : route.abort(),
  );
  await page.routeWebSocket('**/sync/socket', socket => {
    currentSocket = socket;
    return isReachable ? socket.connectToServer() : socket.close();
  });
  // A socket route applies only to documents loaded after it.
  await page.reload();

  return async function setServerReachable(nextIsReachable: boolean) {
    isReachable = nextIsReachable;
    await currentSocket?.close();
    await page.evaluate(
      `dispatchEvent(new Event('${isReachable ? 'online' : 'offline'}'))`,
    );
  };
}

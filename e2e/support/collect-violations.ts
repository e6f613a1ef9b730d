import type { BrowserContext } from '@playwright/test';

const LOCAL_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const METRO_SOCKET_PATHS = ['/hot', '/message'];

function isExternal(url: URL): boolean {
  return url.hostname !== '' && !LOCAL_HOSTNAMES.includes(url.hostname);
}

/** Blocks requests that leave localhost. Returns an array that collects them and every uncaught page error. */
export async function collectViolations(context: BrowserContext): Promise<string[]> {
  const violations: string[] = [];

  context.on('weberror', (webError) => violations.push(`Page error: ${webError.error().stack}`));
  await context.route(isExternal, (route) => {
    violations.push(`External request: ${route.request().url()}`);
    return route.abort();
  });
  await context.routeWebSocket(isExternal, (socket) => {
    violations.push(`External WebSocket: ${socket.url()}`);
  });
  // Against `npm run dev`, a saved file must not reload the page in the middle of a test.
  await context.routeWebSocket(
    (url) => !isExternal(url) && METRO_SOCKET_PATHS.includes(url.pathname),
    () => {},
  );

  return violations;
}

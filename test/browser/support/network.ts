import type { Page, Request, Route } from '@playwright/test';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type Network = ReturnType<typeof controlNetwork>;

export function controlNetwork(page: Page) {
  const activeRequests = new Set<Request>();
  page.on('request', (request) => {
    if (request.isNavigationRequest()) activeRequests.clear();
    activeRequests.add(request);
  });
  page.on('requestfinished', (request) => activeRequests.delete(request));
  page.on('requestfailed', (request) => activeRequests.delete(request));

  /** Intercepts the API requests that have `method`, and whose path contains `pathPart`. */
  async function interceptRequests(
    method: Method,
    pathPart: string,
    handleRoute: (route: Route) => unknown,
  ) {
    const previewOrigin = new URL(page.url()).origin;
    await page.route(
      (url) => url.origin !== previewOrigin && url.pathname.includes(pathPart),
      (route) => (route.request().method() === method ? handleRoute(route) : route.fallback()),
    );
  }

  return {
    /** Held requests do not count. */
    hasActiveRequests: () => activeRequests.size > 0,

    /** Leaves the requests pending. They never reach the server. */
    holdRequests: (method: Method, pathPart = '') =>
      interceptRequests(method, pathPart, (route) => activeRequests.delete(route.request())),

    failRequests: (method: Method, pathPart = '') =>
      interceptRequests(method, pathPart, (route) =>
        route.fulfill({
          status: 503,
          json: { code: 'SERVICE_UNAVAILABLE', message: 'failRequests intercepted the request' },
        }),
      ),

    setOffline: (isOffline: boolean) => page.context().setOffline(isOffline),

    restoreRequests: () => page.unrouteAll({ behavior: 'ignoreErrors' }),
  };
}

import type { Page, Request, Route } from '@playwright/test';

export type Network = ReturnType<typeof controlNetwork>;

/** In each function, `pathPart` selects the API requests whose path contains it; the default is all. */
export function controlNetwork(page: Page) {
  const activeRequests = new Set<Request>();
  page.on('request', (request) => {
    if (request.isNavigationRequest()) activeRequests.clear();
    activeRequests.add(request);
  });
  page.on('requestfinished', (request) => activeRequests.delete(request));
  page.on('requestfailed', (request) => activeRequests.delete(request));

  async function interceptRequests(pathPart: string, handleRoute: (route: Route) => unknown) {
    const previewOrigin = new URL(page.url()).origin;
    await page.route(
      (url) => url.origin !== previewOrigin && url.pathname.includes(pathPart),
      handleRoute,
    );
  }

  return {
    /** Held requests do not count. */
    hasActiveRequests: () => activeRequests.size > 0,

    /** Leaves the requests unanswered. They never reach the server. */
    holdRequests: (pathPart = '') =>
      interceptRequests(pathPart, (route) => activeRequests.delete(route.request())),

    failRequests: (pathPart = '') =>
      interceptRequests(pathPart, (route) =>
        route.fulfill({
          status: 503,
          json: { code: 'SERVICE_UNAVAILABLE', message: 'failRequests intercepted the request' },
        }),
      ),

    setOffline: (isOffline: boolean) => page.context().setOffline(isOffline),

    restoreRequests: () => page.unrouteAll({ behavior: 'ignoreErrors' }),
  };
}

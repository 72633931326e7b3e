const originalFetch = globalThis.fetch;

afterEach(() => {
  globalThis.fetch = originalFetch;
});

/**
 * Fails the app's POST requests whose path ends in `pathSuffix`, as a reset connection does. With
 * a lost `response` the server still executes them. Call it before `renderApp`.
 */
export function failRequests(pathSuffix: string, lostPart: 'request' | 'response') {
  let isFailing = true;

  globalThis.fetch = async (request, options) => {
    const isMatch = isFailing && request.method === 'POST' && request.url.endsWith(pathSuffix);
    if (!isMatch) return originalFetch(request, options);
    if (lostPart === 'response') await (await originalFetch(request, options)).text();
    throw new TypeError(`The ${lostPart} of ${request.url} was lost`);
  };

  return {
    restoreRequests() {
      isFailing = false;
    },
  };
}

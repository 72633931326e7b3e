import type { App } from './app.ts';

/** Logs one line a request. It names the route, as a URL can hold a name or a phone number. */
export function registerRequestLog(app: App): void {
  app.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    const { statusCode: status, elapsedTime } = reply;
    log.info(
      { method, route: routeOptions.url, status, durationMs: Math.round(elapsedTime) },
      'request completed',
    );
    done();
  });
}

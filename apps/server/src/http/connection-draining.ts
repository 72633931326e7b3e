import type { App } from './app.ts';

/**
 * Closes a connection after its last response once shutdown has begun. Fastify closes only the
 * connections that are idle at that moment, and would wait for the others' keep-alive timeout.
 */
export function registerConnectionDraining(app: App): void {
  let isClosing = false;
  app.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}

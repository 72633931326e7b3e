import Fastify from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';

function measureRequests(app: App, registry: Registry): void {
  const duration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from receiving a request to sending its response',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unmatched', status: reply.statusCode };
    duration.observe(labels, reply.elapsedTime / 1000);
    done();
  });
}

function measureSockets(app: App, registry: Registry): void {
  const socketCount = new Gauge({
    name: 'websocket_connections',
    help: 'Open WebSocket connections of this process',
    registers: [registry],
  });
  app.server.on('upgrade', (_request, socket) => {
    socketCount.inc();
    socket.once('close', () => socketCount.dec());
  });
}

function measureJobs(context: Context, registry: Registry): void {
  const jobCount = new Gauge({
    name: 'jobs',
    help: 'Jobs of all processes, by queue and state',
    labelNames: ['queue', 'state'],
    registers: [registry],
    async collect() {
      jobCount.reset();
      // The other metrics matter most while the database is down, so they are still served.
      const queues = await context.jobQueue.getQueues().catch(() => []);
      for (const { name: queue, readyCount, deferredCount, activeCount, failedCount } of queues) {
        jobCount.set({ queue, state: 'ready' }, readyCount);
        jobCount.set({ queue, state: 'deferred' }, deferredCount);
        jobCount.set({ queue, state: 'active' }, activeCount);
        jobCount.set({ queue, state: 'failed' }, failedCount);
      }
    },
  });
}

/** Measures `app`, and returns a separate server for `/metrics`, so that they are never public. */
export function buildMetricsServer(app: App, context: Context) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  measureRequests(app, registry);
  measureSockets(app, registry);
  measureJobs(context, registry);

  const metricsServer = Fastify();
  metricsServer.get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  return metricsServer;
}

import { UNAUTHENTICATED_CLOSE_CODE } from '@chit/domain';
import { registerAccessControl } from '@chit/server/http/access-control.ts';
import { removeOperator } from '@chit/server/modules/operators/commands.ts';
import Fastify from 'fastify';
import { describe, expect, test } from 'vitest';

import { createOperator, createSubscriber, getDefaultOperator } from '../../factories/users.ts';
import { setUpTestServer } from '../../server/set-up-test-server.ts';
import { connectSocket, openSocket } from '../../server/socket-client.ts';
import { createOwnedResources } from './owned-resources.ts';
import { listRouteCases, ROUTES } from './routes.ts';
import { sendSample } from './sample-requests.ts';

const server = await setUpTestServer();
const { owner, otherMember, recipient, ids } = await createOwnedResources(server);
const otherSubscriber = await createSubscriber(server);
// Her access token still carries the operator role.
const demotedOperator = await createOperator(server);
await removeOperator(server.context, await getDefaultOperator(server), demotedOperator.userId);

const OWNER_ROUTES = listRouteCases(({ access }) => access === 'owner');

test('refuses to register a route without an access rule', () => {
  const app = Fastify();
  registerAccessControl(app, server.context);

  expect(() => app.get('/undeclared', () => ({}))).toThrow('must declare config.access');
});

test('has no public route but sign-in, health and the signed callback', () => {
  const publicPaths = ROUTES.filter(({ access }) => access === 'public').map(({ path }) => path);

  expect(publicPaths.toSorted()).toEqual([
    '/auth/codes',
    '/auth/refresh',
    '/auth/sessions',
    '/callbacks/razorpay',
    '/health',
    '/ready',
  ]);
});

test('requires the operator role under /operator/', () => {
  const routes = ROUTES.filter(({ path }) => path.startsWith('/operator/'));

  expect(routes.filter(({ access }) => access !== 'operator')).toEqual([]);
});

describe('an anonymous caller', () => {
  test.each(listRouteCases(({ access }) => access !== 'public'))(
    'gets 401 from %s',
    async (_name, route) => {
      expect((await sendSample(server, route, ids)).status).toBe(401);
    },
  );

  test('cannot subscribe to a room', async () => {
    const client = await openSocket(server);

    client.sendMessage({ type: 'joinRoom', auctionId: ids.auctionId, afterSequence: 0 });

    expect(await client.closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
  });
});

describe.each([
  ['another subscriber', otherSubscriber],
  ['a demoted operator', demotedOperator],
])('%s', (_description, caller) => {
  test.each(listRouteCases(({ access }) => access === 'operator'))(
    'gets 403 from %s',
    async (_name, route) => {
      expect((await sendSample(caller, route, ids)).error?.code).toBe('FORBIDDEN');
    },
  );

  test.each(OWNER_ROUTES)('gets 404 from %s', async (_name, route) => {
    expect((await sendSample(caller, route, ids)).error?.code).toBe('NOT_FOUND');
  });

  test('cannot subscribe to a room, even with a refreshed token', async () => {
    const { data } = await server.api.post('/auth/refresh', { refreshToken: caller.refreshToken });
    const client = await connectSocket(server, {
      ...caller,
      getAccessToken: () => data.accessToken,
    });

    const message = await client.joinRoom(ids.auctionId);

    expect(message.type).toBe('roomRefused');
  });
});

describe('a member of the same group', () => {
  const privateRoutes = OWNER_ROUTES.filter(
    ([, { path, bodySchema }]) => !path.startsWith('/auctions/') || bodySchema,
  );
  const readableRoutes = listRouteCases(
    ({ method, access }) => method === 'GET' && access !== 'operator',
  );

  test.each(privateRoutes)('gets 404 from %s', async (_name, route) => {
    expect((await sendSample(otherMember, route, ids)).error?.code).toBe('NOT_FOUND');
  });

  test.each(readableRoutes)('learns nothing about the owner from %s', async (_name, route) => {
    const privateValues = [owner.name, owner.phone, ids.userId, ids.membershipId, ids.paymentId];

    const { data = {} } = await sendSample(otherMember, route, ids);

    expect(privateValues.filter((value) => JSON.stringify(data).includes(value))).toEqual([]);
  });
});

// Shows that each 404 above is a refusal, not a resource that is missing.
test.each(OWNER_ROUTES)('the authorized caller finds the resource of %s', async (_name, route) => {
  const caller = /\/(accept|decline)$/.test(route.path) ? recipient : owner;

  const { status } = await sendSample(caller, route, ids);

  expect(status).not.toBe(404);
});

import { MINUTE_MS } from '@chit/domain';
import { createImportedUser } from '@chit/test/factories/identity.ts';
import { createPhoneNumber, createUser } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { describe, expect, test } from 'vitest';

import { calculateHmac } from '../../security/hmac.ts';
import { redeemCode } from './redeem-code.ts';

const server = await setUpTestServer();

async function requestCode(phone: string) {
  await server.api.post('/auth/codes', { phone });
  return server.codeSender.messages.at(-1).code;
}

function submitCode(phone: string, code: string) {
  return server.api.post('/auth/sessions', { phone, code, language: 'ta' });
}

async function submitWrongCodes(phone: string, attemptCount: number) {
  const code = await requestCode(phone);
  const wrongCode = code === '000000' ? '000001' : '000000';
  const responses = await Promise.all(
    Array.from({ length: attemptCount }, () => submitCode(phone, wrongCode)),
  );
  return { code, errorCodes: responses.map(({ error }) => error.code) };
}

describe('signing in', () => {
  test('registers a new number without a profile, in the chosen language', async () => {
    const phone = createPhoneNumber();

    const response = await submitCode(phone, await requestCode(phone));

    expect(response.data.user).toMatchObject({ phone, name: null, language: 'ta' });
  });

  test('treats each spelling of a number as one account', async () => {
    const userIds = new Set();

    for (const phone of ['098765 43210', '+91-98765-43210', '919876543210']) {
      userIds.add((await submitCode(phone, await requestCode(phone))).data.user.id);
    }

    expect(userIds.size).toBe(1);
  });

  test('does not sign in as an imported user with the same number', async () => {
    const { userId, phone } = await createImportedUser(server);

    const response = await submitCode(phone, await requestCode(phone));

    expect(response.data.user.id).not.toBe(userId);
  });

  test('accepts a code only once', async () => {
    const phone = createPhoneNumber();
    const code = await requestCode(phone);
    await submitCode(phone, code);

    const response = await submitCode(phone, code);

    expect(response.error.code).toBe('CODE_INCORRECT');
  });

  test('refuses a code after 5 minutes', async () => {
    const phone = createPhoneNumber();
    const code = await requestCode(phone);
    server.clock.advanceTime(5 * MINUTE_MS);

    const response = await submitCode(phone, code);

    expect(response.error.code).toBe('CODE_INCORRECT');
  });

  test('refuses the code of another number', async () => {
    const code = await requestCode(createPhoneNumber());

    const response = await submitCode(createPhoneNumber(), code);

    expect(response.error.code).toBe('CODE_INCORRECT');
  });

  test('accepts the first code after a resend', async () => {
    const phone = createPhoneNumber();
    const firstCode = await requestCode(phone);
    server.clock.advanceTime(30_000);
    await requestCode(phone);
    server.clock.advanceTime(20_000);

    const response = await submitCode(phone, firstCode);

    expect(response.status).toBe(200);
  });

  test('keeps a code valid when the command that it authorizes is refused', async () => {
    const phone = createPhoneNumber();
    const code = await requestCode(phone);
    await Promise.allSettled([
      redeemCode(server.context, { phone, code }, () => Promise.reject(new Error('refused'))),
    ]);

    const response = await submitCode(phone, code);

    expect(response.status).toBe(200);
  });
});

describe('lockout', () => {
  test('locks the number on the fifth of 50 parallel guesses', async () => {
    const { errorCodes } = await submitWrongCodes(createPhoneNumber(), 50);

    expect(errorCodes.toSorted()).toEqual([
      ...Array(4).fill('CODE_INCORRECT'),
      ...Array(46).fill('CODE_LOCKED'),
    ]);
  });

  test('refuses the correct code during a lockout', async () => {
    const phone = createPhoneNumber();
    const { code } = await submitWrongCodes(phone, 5);

    const response = await submitCode(phone, code);

    expect(response.error).toMatchObject({
      code: 'CODE_LOCKED',
      details: { lockedUntil: '2027-01-09T04:45:00.000Z' },
    });
  });

  test('ends after 15 minutes', async () => {
    const phone = createPhoneNumber();
    await submitWrongCodes(phone, 5);
    server.clock.advanceTime(15 * MINUTE_MS);

    const response = await submitCode(phone, await requestCode(phone));

    expect(response.status).toBe(200);
  });

  test('does not count wrong codes from 15 minutes ago', async () => {
    const phone = createPhoneNumber();
    await submitWrongCodes(phone, 4);
    server.clock.advanceTime(15 * MINUTE_MS);

    const { errorCodes } = await submitWrongCodes(phone, 1);

    expect(errorCodes).toEqual(['CODE_INCORRECT']);
  });

  test('revokes no session', async () => {
    const user = await createUser(server);
    await submitWrongCodes(user.phone, 5);

    const response = await user.api.get('/me');

    expect(response.status).toBe(200);
  });
});

describe('requesting a code', () => {
  test('returns the same response for a registered and a new number', async () => {
    const { phone } = await createUser(server);

    const responses = [
      await server.api.post('/auth/codes', { phone }),
      await server.api.post('/auth/codes', { phone: createPhoneNumber() }),
    ];

    expect(responses.map(({ data }) => data)).toEqual(Array(2).fill({ resendAfterSeconds: 30 }));
  });

  test('stores the code only as an HMAC', async () => {
    const phone = createPhoneNumber();

    const code = await requestCode(phone);

    const [row] = await server.database
      .selectFrom('oneTimeCodes')
      .selectAll()
      .where('phone', '=', phone)
      .execute();
    expect(row.codeHmac).toBe(
      calculateHmac(server.context.secrets.tokenSecret, `code:${phone}:${code}`),
    );
    expect(Object.values(row)).not.toContain(code);
  });

  test('sends no second SMS within 30 s', async () => {
    const phone = createPhoneNumber();
    await requestCode(phone);
    server.clock.advanceTime(29_000);

    await requestCode(phone);

    expect(server.codeSender.messages.filter((message) => message.phone === phone)).toHaveLength(1);
  });

  test('refuses the eleventh code of a day', async () => {
    const phone = createPhoneNumber();
    for (let codeCount = 0; codeCount < 10; codeCount += 1) {
      await requestCode(phone);
      server.clock.advanceTime(30_000);
    }

    const response = await server.api.post('/auth/codes', { phone });

    expect(response.error.code).toBe('RATE_LIMITED');
  });

  test('reports a gateway failure', async () => {
    server.codeSender.isDown = true;

    const response = await server.api.post('/auth/codes', { phone: createPhoneNumber() });

    expect(response.error.code).toBe('SERVICE_UNAVAILABLE');
  });

  test('sends at once after a gateway failure', async () => {
    const phone = createPhoneNumber();
    server.codeSender.isDown = true;
    await server.api.post('/auth/codes', { phone });
    server.codeSender.isDown = false;

    await server.api.post('/auth/codes', { phone });

    expect(server.codeSender.getLastCode(phone)).toMatch(/^\d{6}$/);
  });
});

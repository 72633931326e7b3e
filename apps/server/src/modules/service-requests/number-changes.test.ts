import { createImportedUser } from '@chit/test/factories/identity.ts';
import { createNumberChange, createPhoneProof } from '@chit/test/factories/service-requests.ts';
import {
  createOperator,
  createPhoneNumber,
  createUser,
  requestFreshCode,
} from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { describe, expect, test } from 'vitest';

const server = await setUpTestServer();
const operator = await createOperator(server);

function submitCompletion(id, { api } = operator) {
  return api.post(`/operator/service-requests/${id}/complete`);
}

async function signIn(phone) {
  const proof = await createPhoneProof(server, phone);
  return (await server.api.post('/auth/sessions', { ...proof, language: 'en' })).data.user;
}

describe('her own request', () => {
  test('refuses a code that was sent to her current number', async () => {
    const user = await createUser(server);
    const proof = { phone: createPhoneNumber(), code: await requestFreshCode(server, user) };

    const response = await user.api.post('/service-requests/number-changes', proof);

    expect(response.error.code).toBe('CODE_INCORRECT');
  });

  test('does not reveal a registered number to a caller without its code', async () => {
    const [user, otherUser] = await Promise.all([createUser(server), createUser(server)]);
    const proof = { phone: otherUser.phone, code: '000000' };

    const response = await user.api.post('/service-requests/number-changes', proof);

    expect(response.error.code).toBe('CODE_INCORRECT');
  });

  test('refuses a proven number that has another account', async () => {
    const [user, otherUser] = await Promise.all([createUser(server), createUser(server)]);
    const proof = await createPhoneProof(server, otherUser.phone);

    const response = await user.api.post('/service-requests/number-changes', proof);

    expect(response.error.code).toBe('PHONE_TAKEN');
  });

  test('keeps her number until an operator approves', async () => {
    const user = await createUser(server);

    await createNumberChange(server, user);

    expect((await user.api.get('/me')).data.phone).toBe(user.phone);
  });

  test('signs her in with the new number once it is Done', async () => {
    const user = await createUser(server);
    const { id, phone } = await createNumberChange(server, user);

    await submitCompletion(id);

    expect((await signIn(phone)).id).toBe(user.userId);
  });

  test('revokes her sessions once it is Done', async () => {
    const user = await createUser(server);
    const { id } = await createNumberChange(server, user);

    await submitCompletion(id);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  test('is not carried out when the number has been registered since', async () => {
    const { id, phone } = await createNumberChange(server, await createUser(server));

    await signIn(phone);

    expect((await submitCompletion(id)).error.code).toBe('PHONE_TAKEN');
  });
});

describe('a lost SIM', () => {
  async function reportLostSim({ userId }) {
    const proof = await createPhoneProof(server);
    const response = await operator.api.post(`/operator/subscribers/${userId}/number-changes`, {
      ...proof,
      details: 'Saw the original voter ID',
    });
    return { id: response.data?.id, error: response.error, phone: proof.phone };
  }

  test('changes the number when a second operator approves', async () => {
    const user = await createUser(server);
    const { id, phone } = await reportLostSim(user);

    await submitCompletion(id, await createOperator(server));

    expect((await signIn(phone)).id).toBe(user.userId);
  });

  test('cannot be approved by the operator who started it', async () => {
    const { id } = await reportLostSim(await createUser(server));

    expect((await submitCompletion(id)).error.code).toBe('SELF_APPROVAL');
  });

  test('cannot be reported by an operator for her own account', async () => {
    const { error } = await reportLostSim(operator);

    expect(error.code).toBe('SELF_APPROVAL');
  });

  test('alerts the phones that are still signed in', async () => {
    const user = await createUser(server);

    await reportLostSim(user);

    const { items } = (await user.api.get('/alerts')).data;
    expect(items).toMatchObject([{ kind: 'Account', type: 'numberChangeRequested' }]);
  });

  test('cannot be withdrawn from the lost phone', async () => {
    const user = await createUser(server);
    const { id } = await reportLostSim(user);

    expect((await user.api.post(`/service-requests/${id}/withdraw`)).error.code).toBe('FORBIDDEN');
  });

  test('is refused for an imported user, who cannot sign in', async () => {
    const { error } = await reportLostSim(await createImportedUser(server));

    expect(error.code).toBe('NOT_FOUND');
  });
});

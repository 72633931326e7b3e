import { createHash } from 'node:crypto';

import { LANGUAGES } from '@chit/domain';
import {
  getAgreementPath,
  prepareSignature,
  signAgreement,
  SIGNER_DETAILS,
} from '@chit/test/factories/agreements.ts';
import { createCancelledChit } from '@chit/test/factories/chits.ts';
import { createPdfFile } from '@chit/test/factories/files.ts';
import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { addMember } from '@chit/test/factories/running-groups.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { listErrorCodes } from '@chit/test/server/api-client.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { readPdfText } from '@chit/test/support/read-pdf-text.ts';
import { expect, test } from 'vitest';

const server = await setUpTestServer();

async function createMember(groupOptions = {}, user = undefined) {
  return addMember(server, (await createOpenGroup(server, groupOptions)).id, user);
}

async function readAgreement(member, language = 'en') {
  return (await member.api.get(`${getAgreementPath(member)}?language=${language}`)).data;
}

function joinClauses({ clauses }) {
  return clauses.map(({ heading, body }) => `${heading}\n${body}`).join('\n\n');
}

async function readSignedPdf({ api, membershipId }) {
  return readPdfText((await api.get(`/memberships/${membershipId}/certificates/Agreement`)).data);
}

test.each(LANGUAGES)("states the group's terms in %s", async (language) => {
  const member = await createMember({ capBasisPoints: 3000, foremanMonthNumber: 2 });

  const text = joinClauses(await readAgreement(member, language));

  for (const term of [member.name, '₹5,00,000', '₹1,00,000', '₹25,000', '₹1,50,000', '18%']) {
    expect(text).toContain(term);
  }
  expect(text).not.toMatch(/{{|undefined/);
});

test("leaves out the foreman's month when the group has none", async () => {
  const text = joinClauses(await readAgreement(await createMember()));

  expect(text).not.toContain("The foreman's month");
});

test('prints the hash of the text that she read', async () => {
  const member = await createMember();
  const text = joinClauses(await readAgreement(member));

  await signAgreement(server, member);

  expect(await readSignedPdf(member)).toContain(createHash('sha256').update(text).digest('hex'));
});

test('prints her address, her nominee as typed, and the time of consent', async () => {
  const member = await createMember();

  await signAgreement(server, member, { nomineeName: '<b> #x {{planName}}' });

  expect(await readSignedPdf(member)).toMatch(
    /14, Usman Road.*<b> #x {{planName}}.*9 Jan 2027, 10:00:00 am/s,
  );
});

test('refuses a text that changed after she read it', async () => {
  const member = await createMember();
  const signature = await prepareSignature(server, member);
  await server.database.updateTable('companySettings').set({ payoutPeriodDays: 30 }).execute();

  const response = await member.api.post(getAgreementPath(member), signature);

  expect(response.error.code).toBe('AGREEMENT_TEXT_CHANGED');
});

test('keeps no file after a wrong code', async () => {
  const member = await createMember();
  const signature = await prepareSignature(server, member);
  const code = signature.code === '000000' ? '000001' : '000000';

  const response = await member.api.post(getAgreementPath(member), { ...signature, code });

  const files = server.database.selectFrom('files').where('createdBy', '=', member.userId);
  expect(response.error.code).toBe('CODE_INCORRECT');
  expect(await files.selectAll().execute()).toEqual([]);
});

test('accepts one of two simultaneous signatures', async () => {
  const member = await createMember();
  const firstSignature = await prepareSignature(server, member);
  server.clock.advanceTime(30_000);
  const secondSignature = await prepareSignature(server, member);

  const responses = await Promise.all([
    member.api.post(getAgreementPath(member), firstSignature),
    member.api.post(getAgreementPath(member), secondSignature),
  ]);

  expect(listErrorCodes(responses)).toEqual(['AGREEMENT_NOT_DUE']);
});

test('refuses a chit that has ended', async () => {
  const response = await signAgreement(server, await createCancelledChit(server));

  expect(response.error.code).toBe('AGREEMENT_NOT_DUE');
});

test('counts an uploaded paper agreement as signed', async () => {
  const member = await createMember();
  const operator = await getDefaultOperator(server);

  await operator.api.post(`/operator/memberships/${member.membershipId}/certificates`, {
    type: 'Agreement',
    fileId: await createPdfFile(server, operator, 'Certificate'),
  });

  expect((await readAgreement(member)).isAgreementDue).toBe(false);
});

test('offers her previous address and nominee for her next chit', async () => {
  const member = await createMember();
  await signAgreement(server, member);

  const agreement = await readAgreement(await createMember({}, member));

  expect(agreement.previousDetails).toEqual(SIGNER_DETAILS);
});

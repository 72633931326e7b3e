import { createOpenGroup, listMemberships, updateMembership } from '@chit/test/factories/groups.ts';
import { addMember } from '@chit/test/factories/running-groups.ts';
import { createSubscriber, getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { storeFile } from '../files/file-storage.ts';

const server = await setUpTestServer();
const operator = await getDefaultOperator(server);

async function storeContent(content) {
  const file = {
    purpose: 'Certificate',
    contentType: 'application/pdf',
    bytes: Buffer.from(content),
  };
  return (await storeFile(server.context, operator, file)).id;
}

async function uploadCertificate(ownerPath, type, content) {
  const fileId = await storeContent(content);
  return operator.api.post(`/operator/${ownerPath}/certificates`, { type, fileId });
}

async function insertSignedAgreement({ membershipId, userId }, content) {
  await server.database
    .insertInto('agreements')
    .values({
      membershipId,
      userId,
      address: '4, Car Street, Salem',
      nomineeName: 'Arun Raman',
      nomineeRelationship: 'Spouse',
      signedText: content,
      textHash: 'hash',
      fileId: await storeContent(content),
      signedAt: server.clock.getTime(),
    })
    .execute();
}

/** Returns the content of the file, or the error code. */
async function downloadCertificate({ api, membershipId }, type) {
  const { data, error } = await api.get(`/memberships/${membershipId}/certificates/${type}`);
  return error?.code ?? data.toString();
}

async function createMember() {
  const group = await createOpenGroup(server);
  return { group, member: await addMember(server, group.id) };
}

test("serves the latest upload of a group's certificate", async () => {
  const { group, member } = await createMember();

  await uploadCertificate(`groups/${group.id}`, 'FDR', 'replacement');

  expect(await downloadCertificate(member, 'FDR')).toBe('replacement');
});

test("serves one membership's certificate to no other membership", async () => {
  const { group, member } = await createMember();
  const otherMember = await addMember(server, group.id);
  await uploadCertificate(`groups/${group.id}`, 'FDR', 'for the group');

  await uploadCertificate(`memberships/${member.membershipId}`, 'FDR', 'for one ticket');

  expect(await downloadCertificate(member, 'FDR')).toBe('for one ticket');
  expect(await downloadCertificate(otherMember, 'FDR')).toBe('for the group');
});

test("replaces a signed agreement with an operator's later upload", async () => {
  const { member } = await createMember();
  await insertSignedAgreement(member, 'signed');

  await uploadCertificate(`memberships/${member.membershipId}`, 'Agreement', 'uploaded');

  expect(await downloadCertificate(member, 'Agreement')).toBe('uploaded');
});

test('replaces an uploaded agreement with one signed later', async () => {
  const { member } = await createMember();
  await uploadCertificate(`memberships/${member.membershipId}`, 'Agreement', 'uploaded');
  server.clock.advanceTime(1000);

  await insertSignedAgreement(member, 'signed');

  expect(await downloadCertificate(member, 'Agreement')).toBe('signed');
});

test("gives a new holder none of the previous holder's agreements", async () => {
  const { member } = await createMember();
  const { membershipId } = member;
  await insertSignedAgreement(member, 'signed');
  await uploadCertificate(`memberships/${membershipId}`, 'Agreement', 'uploaded');
  const { userId, api } = await createSubscriber(server);

  await updateMembership(server, membershipId, { userId });

  expect(await downloadCertificate({ api, membershipId }, 'Agreement')).toBe('NOT_FOUND');
});

test('refuses a certificate for a vacant ticket', async () => {
  const group = await createOpenGroup(server);
  const [vacantTicket] = await listMemberships(server, group.id);

  const response = await uploadCertificate(
    `memberships/${vacantTicket.id}`,
    'Agreement',
    'uploaded',
  );

  expect(response.error.code).toBe('CERTIFICATE_HOLDER_MISSING');
});

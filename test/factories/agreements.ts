import type { TestServer } from '../server/test-server.ts';
import type { TestMember } from './running-groups.ts';
import { requestFreshCode } from './users.ts';

export const SIGNER_DETAILS = {
  address: '14, Usman Road, T. Nagar, Chennai 600017',
  nomineeName: 'Karthik Raman',
  nomineeRelationship: 'Son',
};

export function getAgreementPath({ membershipId }: TestMember) {
  return `/chits/${membershipId}/agreement`;
}

/** Reads the agreement and requests a code. Returns the body of the request that signs it. */
export async function prepareSignature(server: TestServer, member: TestMember) {
  const { language, textHash } = (await member.api.get(getAgreementPath(member))).data;
  return { ...SIGNER_DETAILS, language, textHash, code: await requestFreshCode(server, member) };
}

export async function signAgreement(server: TestServer, member: TestMember, overrides = {}) {
  const signature = await prepareSignature(server, member);
  return member.api.post(getAgreementPath(member), { ...signature, ...overrides });
}

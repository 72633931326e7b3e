import { readFile } from 'node:fs/promises';

import { verifyBankAccount } from '@chit/server/modules/bank-accounts/review-bank-account.ts';
import {
  addBankAccount,
  enterBankAccount,
} from '@chit/server/modules/bank-accounts/save-bank-account.ts';
import type { BankAccountInput } from '@chit/server/modules/bank-accounts/schemas.ts';
import { storeFile } from '@chit/server/modules/files/file-storage.ts';
import type { KycInput } from '@chit/server/modules/kyc/schemas.ts';
import { submitKyc } from '@chit/server/modules/kyc/submit-kyc.ts';

import type { TestServer } from '../server/test-server.ts';
import { createPhoneNumber, getDefaultOperator, type TestUser } from './users.ts';

export const BANK_ACCOUNT = {
  holderName: 'Lakshmi Raman',
  accountNumber: '30219876547390',
  ifsc: 'SBIN0000800',
};

async function createKycImage(server: TestServer, user: TestUser, subject: 'document' | 'selfie') {
  const bytes = await readFile(new URL(`../fixtures/kyc/${subject}.jpg`, import.meta.url));
  const { id } = await storeFile(server.context, user, {
    purpose: 'KycImage',
    contentType: 'image/jpeg',
    bytes,
  });
  return id;
}

/** Stores two images as uploads of `user`, and returns a valid body for POST /me/kyc. */
export async function createKycInput(
  server: TestServer,
  user: TestUser,
  overrides: Partial<KycInput> = {},
): Promise<KycInput> {
  return {
    idType: 'Aadhaar',
    idNumber: 'XXXX XXXX 0000',
    pan: 'ABCPE1234F',
    documentFileId: await createKycImage(server, user, 'document'),
    selfieFileId: await createKycImage(server, user, 'selfie'),
    hasConsented: true,
    ...overrides,
  };
}

/** Submits the KYC of a user from `createUser`. `id` is the submission's. */
export async function createKycSubmission(
  server: TestServer,
  user: TestUser,
  overrides: Partial<KycInput> = {},
) {
  const input = await createKycInput(server, user, overrides);
  return { ...input, ...(await submitKyc(server.context, user, input)) };
}

/** Adds the first bank account of a user from `createUser`. */
export function createUnverifiedBankAccount(
  server: TestServer,
  user: TestUser,
  overrides: Partial<BankAccountInput> = {},
) {
  return addBankAccount(server.context, user, {
    ...BANK_ACCOUNT,
    holderName: user.name,
    ...overrides,
  });
}

/** Enters and verifies the bank account of a user who cannot sign in. */
export async function createEnteredBankAccount(
  server: TestServer,
  userId: string,
  operator?: TestUser,
) {
  const caller = operator ?? (await getDefaultOperator(server));
  const { id } = await enterBankAccount(server.context, caller, userId, BANK_ACCOUNT);
  return verifyBankAccount(server.context, caller, id);
}

/** A ticket holder from a spreadsheet. She has no session. */
export function createImportedUser(
  server: TestServer,
  { name = 'Saroja Devi', phone = createPhoneNumber() } = {},
) {
  return server.database
    .insertInto('users')
    .values({ name, phone, isImported: true, createdAt: server.clock.getTime() })
    .returning(['id as userId', 'name', 'phone'])
    .executeTakeFirstOrThrow();
}

import type { Context } from '@chit/server/context.ts';
import { verifyBankAccount } from '@chit/server/modules/bank-accounts/review-bank-account.ts';
import { addBankAccount } from '@chit/server/modules/bank-accounts/save-bank-account.ts';
import { approveKyc } from '@chit/server/modules/kyc/review-kyc.ts';
import { submitKyc } from '@chit/server/modules/kyc/submit-kyc.ts';
import { findOrCreateUser, updateProfile } from '@chit/server/modules/users/commands.ts';
import type { Caller } from '@chit/server/security/caller.ts';

import { SIMULATED_PHONE_PREFIX } from './demo-users.ts';
import { uploadKycImage } from './specimens.ts';

// prettier-ignore
const GIVEN_NAMES = [
  'Arun', 'Meena', 'Farhan', 'Kavitha', 'Joseph', 'Divya', 'Suresh', 'Anitha', 'Prakash',
];
const FAMILY_NAMES = ['Kumar', 'Nair', 'Reddy', 'Pillai', 'Shetty', 'Krishnan'];
const APPLICANT_COUNT = 3;

interface Person {
  phone: string;
  name: string;
  email?: string;
}

const SIMULATED_PEOPLE: Person[] = FAMILY_NAMES.flatMap((familyName) =>
  GIVEN_NAMES.map((givenName) => `${givenName} ${familyName}`),
).map((name, index) => ({ name, phone: `${SIMULATED_PHONE_PREFIX}${100 + index}` }));

export const APPLICANTS = SIMULATED_PEOPLE.slice(0, APPLICANT_COUNT);
export const MEMBERS = SIMULATED_PEOPLE.slice(APPLICANT_COUNT);

export async function registerUser(context: Context, { phone, ...profile }: Person) {
  const user: Caller = { userId: await findOrCreateUser(context, { phone }), role: 'subscriber' };
  await updateProfile(context, user, { ...profile, dateOfBirth: '1975-06-12' });
  return user;
}

/** A user whose KYC and bank account wait for an operator. */
export async function registerApplicant(context: Context, person: Person) {
  const user = await registerUser(context, person);
  const kycSubmission = await submitKyc(context, user, {
    idType: 'Aadhaar',
    idNumber: `XXXX XXXX ${person.phone.slice(-4)}`,
    pan: `ABCPE${person.phone.slice(-4)}F`,
    documentFileId: await uploadKycImage(context, user, 'document'),
    selfieFileId: await uploadKycImage(context, user, 'selfie'),
    hasConsented: true,
  });
  const bankAccount = await addBankAccount(context, user, {
    holderName: person.name,
    accountNumber: `5010012345${person.phone.slice(-4)}`,
    ifsc: 'HDFC0001234',
  });
  return { user, kycSubmission, bankAccount };
}

export async function registerSubscriber(context: Context, operator: Caller, person: Person) {
  const { user, kycSubmission, bankAccount } = await registerApplicant(context, person);
  await approveKyc(context, operator, kycSubmission.id);
  await verifyBankAccount(context, operator, bankAccount.id);
  return user;
}

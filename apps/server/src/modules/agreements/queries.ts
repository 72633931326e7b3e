import type { Language } from '@chit/domain';

import type { Context } from '../../context.ts';
import { listMembershipCertificates } from '../certificates/queries.ts';
import { getOwnChit } from '../chits/select-chits.ts';
import { getCompanySettings } from '../company/get-company-settings.ts';
import { getUser } from '../users/queries.ts';
import { buildAgreementText } from './agreement-text.ts';

export type OwnAgreement = Awaited<ReturnType<typeof getAgreement>>;

/** What she entered for her latest agreement, so that she need not type it again. */
async function findPreviousDetails(context: Context, userId: string) {
  const details = await context.database
    .selectFrom('agreements')
    .select(['address', 'nomineeName', 'nomineeRelationship'])
    .where('userId', '=', userId)
    .orderBy('signedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return details ?? null;
}

/** `requestedLanguage` defaults to the language of her account. */
export async function getAgreement(
  context: Context,
  userId: string,
  membershipId: string,
  requestedLanguage?: Language,
) {
  const chit = await getOwnChit(context, userId, membershipId);
  const user = await getUser(context, userId);
  const company = await getCompanySettings(context);
  const membership = { id: membershipId, groupId: chit.groupId, userId };
  const certificates = await listMembershipCertificates(context, membership);
  const language = requestedLanguage ?? user.language;
  const subscriberName = user.name ?? user.phone;

  return {
    ...chit,
    ...buildAgreementText({ chit, subscriberName, company }, language),
    language,
    subscriberName,
    phone: user.phone,
    signedAt: certificates.find(({ type }) => type === 'Agreement')?.issuedAt ?? null,
    previousDetails: await findPreviousDetails(context, userId),
  };
}

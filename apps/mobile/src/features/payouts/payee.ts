import type { ResponseBody } from '../../api';

/** The fields that a prize and a refund have in common. The user's are null for the foreman. */
export type Recipient = Pick<
  ResponseBody<'get', '/refund-sources/{sourceId}'>,
  'userId' | 'userName' | 'phone' | 'payee'
>;

export function canReceiveTransfer({
  bankAccount,
  companyAccount,
  isDeleted,
}: Recipient['payee']): boolean {
  return companyAccount !== null || isDeleted || Boolean(bankAccount?.verifiedAt);
}

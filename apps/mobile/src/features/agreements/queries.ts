import { useApiQuery, useCommand, type ResponseBody } from '../../api';
import { useAppLanguage } from '../../session';

export type Agreement = ResponseBody<'get', '/chits/{membershipId}/agreement'>;
export type SignerDetails = NonNullable<Agreement['previousDetails']>;

/** Not persisted, so that she never starts reading an outdated text. */
export function useAgreement(membershipId: string) {
  const { language } = useAppLanguage();
  return useApiQuery(
    '/chits/{membershipId}/agreement',
    { path: { membershipId }, query: { language } },
    { isPersisted: false },
  );
}

export function useSignAgreement() {
  return useCommand('post', '/chits/{membershipId}/agreement');
}

import { useApiQuery, type ResponseBody } from '../../api';

type ChitList = ResponseBody<'get', '/chits'>;
export type ChitSummary = ChitList['chits'][number];
export type HeldTicket = ChitList['heldTickets'][number];
export type Chit = ResponseBody<'get', '/chits/{membershipId}'>;

export function useChits() {
  return useApiQuery('/chits');
}

export function useChit(membershipId: string) {
  return useApiQuery('/chits/{membershipId}', { path: { membershipId } });
}

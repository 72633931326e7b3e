import { useApiQuery, type ResponseBody } from '../../api';

type ChitList = ResponseBody<'get', '/chits'>;
export type ChitSummary = ChitList['chits'][number];
export type HeldTicket = ChitList['heldTickets'][number];
export type Chit = ResponseBody<'get', '/chits/{membershipId}'>;

export function useChits() {
  return useApiQuery('/chits');
}

/** Reads what the Dashboard's prefetch has cached, and sends no request. */
export function useCachedChits() {
  return useApiQuery('/chits', {}, { enabled: false });
}

export function useChit(membershipId: string) {
  return useApiQuery('/chits/{membershipId}', { path: { membershipId } });
}

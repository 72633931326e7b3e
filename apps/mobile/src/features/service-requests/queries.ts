import type { TicketRequestType } from '@chit/domain';

import {
  useApiQuery,
  useCommand,
  usePagedQuery,
  type ResponseBody,
  type ResponseItem,
} from '../../api';

export type RequestSummary = ResponseItem<'/service-requests'>;
export type ServiceRequest = ResponseBody<'get', '/service-requests/{requestId}'>;
export type TicketOption = ResponseBody<'get', '/service-requests/tickets'>['items'][number];
export type RequestAnswer = 'accept' | 'decline' | 'withdraw';

export function useRequests() {
  return usePagedQuery('/service-requests');
}

export function useRequest(requestId: string) {
  return useApiQuery('/service-requests/{requestId}', { path: { requestId } });
}

export function useTicketOptions(type: TicketRequestType) {
  return useApiQuery('/service-requests/tickets', { query: { type } }, { isPersisted: false });
}

export function useRequestTransfer() {
  return useCommand('post', '/service-requests/transfers');
}

export function useRequestPledgeRelease() {
  return useCommand('post', '/service-requests/pledge-releases');
}

export function useRequestNumberChange() {
  return useCommand('post', '/service-requests/number-changes');
}

export function useAnswerRequest(answer: RequestAnswer) {
  return useCommand('post', `/service-requests/{requestId}/${answer}`);
}

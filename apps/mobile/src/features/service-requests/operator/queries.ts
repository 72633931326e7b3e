import type { RequestQueueFilter } from '@chit/domain';

import { useApiQuery, useCommand, usePagedQuery, type ResponseBody } from '../../../api';
import type { QueueFilter } from '../../queues/use-queue-filter';

export type OperatorRequest = ResponseBody<'get', '/operator/service-requests/{requestId}'>;

export function useRequestQueue(query: QueueFilter & { filter: RequestQueueFilter }) {
  return usePagedQuery('/operator/service-requests', { query }, { keepsPreviousData: true });
}

export function useOperatorRequest(requestId: string) {
  return useApiQuery('/operator/service-requests/{requestId}', { path: { requestId } });
}

export function useStartReview() {
  return useCommand('post', '/operator/service-requests/{requestId}/review');
}

export function useCompleteRequest() {
  return useCommand('post', '/operator/service-requests/{requestId}/complete');
}

export function useRejectRequest() {
  return useCommand('post', '/operator/service-requests/{requestId}/reject');
}

export function useStartLostSimRequest() {
  return useCommand('post', '/operator/subscribers/{userId}/number-changes');
}

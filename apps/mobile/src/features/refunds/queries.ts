import type { RefundState } from '@chit/domain';

import {
  useApiQuery,
  useCommand,
  usePagedQuery,
  type ResponseBody,
  type ResponseItem,
} from '../../api';
import type { QueueFilter } from '../queues/use-queue-filter';

export type RefundSource = ResponseBody<'get', '/refund-sources/{sourceId}'>;
export type UnpaidRefund = NonNullable<RefundSource['unpaidRefund']>;
export type QueuedRefund = ResponseItem<'/operator/refunds'>;

export function useOwnRefundSource(sourceId: string) {
  return useApiQuery('/refund-sources/{sourceId}', { path: { sourceId } });
}

/** Another person's refund is not kept on the operator's phone. */
export function useOperatorRefundSource(sourceId: string) {
  return useApiQuery('/refund-sources/{sourceId}', { path: { sourceId } }, { isPersisted: false });
}

export function useRefundQueue(query: QueueFilter & { state: RefundState }) {
  return usePagedQuery('/operator/refunds', { query }, { keepsPreviousData: true });
}

export function usePayRefund() {
  return useCommand('post', '/operator/refund-sources/{sourceId}/refunds');
}

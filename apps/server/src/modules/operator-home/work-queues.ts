import { WORK_QUEUE_TYPES, type WorkQueueType } from '@chit/domain';

import type { Context } from '../../context.ts';
import { getDefaulterQueueSummary } from '../defaulters/defaulter-queue.ts';
import { getMatchQueueSummary } from '../group-imports/holders/queries.ts';
import { getPaymentQueueSummary } from '../payments/payment-queue.ts';
import { getPrizeQueueSummary } from '../prizes/prize-queue.ts';
import { getRefundQueueSummary } from '../refunds/refund-queue.ts';
import type { BranchFilter } from '../search/schemas.ts';
import { getRequestQueueSummary } from '../service-requests/request-queue.ts';
import {
  getBankAccountQueueSummary,
  getBankCreditQueueSummary,
  getFullGroupQueueSummary,
  getKycQueueSummary,
  getSuspendedAuctionQueueSummary,
  getUnscheduledGroupQueueSummary,
  type QueueSummary,
} from './queue-summaries.ts';

type SummaryQuery = (context: Context, filter: BranchFilter) => Promise<QueueSummary>;

const SUMMARY_QUERIES: Record<WorkQueueType, SummaryQuery> = {
  Payments: getPaymentQueueSummary,
  BankCredits: getBankCreditQueueSummary,
  Prizes: getPrizeQueueSummary,
  Refunds: getRefundQueueSummary,
  SuspendedAuctions: getSuspendedAuctionQueueSummary,
  UnscheduledGroups: getUnscheduledGroupQueueSummary,
  FullGroups: getFullGroupQueueSummary,
  Kyc: getKycQueueSummary,
  ImportedHolders: getMatchQueueSummary,
  BankAccounts: getBankAccountQueueSummary,
  ServiceRequests: getRequestQueueSummary,
  Defaulters: getDefaulterQueueSummary,
};

/** The queries run in sequence, so that they occupy one pooled connection and delay no bid. */
export async function listWorkQueues(context: Context, filter: BranchFilter) {
  const queues: (QueueSummary & { type: WorkQueueType })[] = [];
  for (const type of WORK_QUEUE_TYPES) {
    queues.push({ type, ...(await SUMMARY_QUERIES[type](context, filter)) });
  }
  return queues;
}

import { WORK_QUEUE_TYPES, type WorkQueueType } from '@chit/domain';

import type { Context } from '../../context.ts';
import { getDefaulterQueueSummary } from '../defaulters/defaulter-queue.ts';
import { getMatchQueueSummary } from '../group-imports/holders/queries.ts';
import { getRefundQueueSummary } from '../refunds/refund-queue.ts';
import { getRequestQueueSummary } from '../service-requests/request-queue.ts';
import {
  summarizeBankAccounts,
  summarizeBankCredits,
  summarizeKycSubmissions,
  summarizePayments,
  summarizePrizes,
  summarizeSuspendedAuctions,
  summarizeUnscheduledGroups,
  type BranchFilter,
  type QueueSummary,
} from './queue-summaries.ts';

type Summarizer = (context: Context, filter: BranchFilter) => Promise<QueueSummary>;

const SUMMARIZERS: Record<WorkQueueType, Summarizer> = {
  Payments: summarizePayments,
  BankCredits: summarizeBankCredits,
  Prizes: summarizePrizes,
  Refunds: getRefundQueueSummary,
  SuspendedAuctions: summarizeSuspendedAuctions,
  UnscheduledGroups: summarizeUnscheduledGroups,
  Kyc: summarizeKycSubmissions,
  ImportedHolders: getMatchQueueSummary,
  BankAccounts: summarizeBankAccounts,
  ServiceRequests: getRequestQueueSummary,
  Defaulters: getDefaulterQueueSummary,
};

/** The queries run in sequence, so that they occupy one pooled connection and delay no bid. */
export async function listWorkQueues(context: Context, filter: BranchFilter) {
  const queues: (QueueSummary & { type: WorkQueueType })[] = [];
  for (const type of WORK_QUEUE_TYPES) {
    queues.push({ type, ...(await SUMMARIZERS[type](context, filter)) });
  }
  return queues;
}

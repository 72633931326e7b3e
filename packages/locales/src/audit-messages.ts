import type { AuditAction } from './catalog.ts';
import type { Translator } from './i18n.ts';
import * as features from './messages/en/index.ts';

export const AUDIT_TOPICS = [
  'Payments',
  'Payouts',
  'Subscribers',
  'Groups',
  'Auctions',
  'Company',
] as const;
export type AuditTopic = (typeof AUDIT_TOPICS)[number];

const FEATURES_BY_TOPIC: Record<AuditTopic, ({ auditMessages?: object } & object)[]> = {
  Payments: [features.operatorPayments, features.bankCredits],
  Payouts: [features.prizes, features.refunds],
  Subscribers: [features.kyc, features.bankAccounts, features.defaulters, features.serviceRequests],
  Groups: [features.plans, features.groups, features.groupImports],
  Auctions: [features.operatorAuctions, features.bids],
  Company: [features.company, features.operators, features.branches, features.records],
};

/** An action belongs to the topic of the feature that declares its message. */
export function listAuditActions(topic: AuditTopic): AuditAction[] {
  return FEATURES_BY_TOPIC[topic].flatMap(
    ({ auditMessages = {} }) => Object.keys(auditMessages) as AuditAction[],
  );
}

export function findAuditTopic(action: string): AuditTopic | undefined {
  return AUDIT_TOPICS.find((topic) => listAuditActions(topic).some((name) => name === action));
}

/** A phone whose catalog is older than the server's shows the action's name. */
export function describeAuditEntry(t: Translator, entry: { action: string; parameters: unknown }) {
  const action = entry.action as AuditAction;
  return t(`auditMessages.${action}`, { replace: entry.parameters, defaultValue: entry.action });
}

import { createHash } from 'node:crypto';

import {
  calculateBidLimits,
  calculateDueDate,
  calculateGrossInstalment,
  DUE_NOTICE_DAYS,
  GRACE_PERIOD_DAYS,
  MINIMUM_STEP_PAISE,
  REMOVAL_NOTICE_DAYS,
  type Language,
} from '@chit/domain';
import { getTranslator } from '@chit/locales';

import type { ChitRow } from '../chits/select-chits.ts';

const CLAUSE_NAMES = [
  'parties',
  'chit',
  'instalments',
  'auction',
  'foremanMonth',
  'dividend',
  'prize',
  'missedPayments',
  'transfer',
  'foremanDuties',
  'disputes',
  'consent',
] as const;

interface AgreementTerms {
  chit: ChitRow;
  subscriberName: string;
  company: { name: string; gstBasisPoints: number; payoutPeriodDays: number };
}

/**
 * `textHash` is the SHA-256 of `text` in UTF-8. In `text`, a newline follows each heading, and a
 * blank line separates the clauses.
 */
export function buildAgreementText(
  { chit, subscriberName, company }: AgreementTerms,
  language: Language,
) {
  const t = getTranslator(language);
  const parameters = {
    ...chit,
    ...calculateBidLimits(chit),
    subscriberName,
    companyName: company.name,
    gstBasisPoints: company.gstBasisPoints,
    payoutPeriodDays: company.payoutPeriodDays,
    grossPaise: calculateGrossInstalment(chit),
    lastDueDate: calculateDueDate(chit.startDate, chit.memberCount),
    minimumStepPaise: MINIMUM_STEP_PAISE,
    dueNoticeDays: DUE_NOTICE_DAYS,
    gracePeriodDays: GRACE_PERIOD_DAYS,
    removalNoticeDays: REMOVAL_NOTICE_DAYS,
  };

  const clauses = CLAUSE_NAMES.filter(
    (name) => name !== 'foremanMonth' || chit.foremanMonthNumber !== null,
  ).map((name, index) => ({
    heading: `${index + 1}. ${t(`agreements.clauses.${name}.heading`)}`,
    body: t(`agreements.clauses.${name}.body`, parameters),
  }));
  const text = clauses.map(({ heading, body }) => `${heading}\n${body}`).join('\n\n');
  return { clauses, text, textHash: createHash('sha256').update(text).digest('hex') };
}

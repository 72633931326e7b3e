import { toBusinessDate } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import type { MailBlock } from '../../documents/render-mail.ts';
import { verifyLedger, type LedgerViolation } from '../ledger/verify-ledger.ts';
import { alertOperators } from '../operators/alert-operators.ts';
import { mailOperators } from '../operators/mail-operators.ts';

function buildViolationBlock({ description, sampleIds }: LedgerViolation): MailBlock {
  return { type: 'paragraph', text: `Violated: ${description}: ${sampleIds.join(', ')}` };
}

async function reportViolations(transaction: Transaction, violations: LedgerViolation[]) {
  transaction.logger.error({ violations }, 'ledger invariants are violated');
  const deduplicationKey = `ledger-check:${toBusinessDate(transaction.clock.getTime())}`;
  await alertOperators(transaction, {
    type: 'ledgerCheckFailed',
    parameters: {},
    path: '/operator/records',
    deduplicationKey,
  });
  await mailOperators(transaction, deduplicationKey, (t) => ({
    title: t('alertMessages.ledgerCheckFailed.title'),
    blocks: [
      { type: 'warning', text: t('alertMessages.ledgerCheckFailed.body') },
      { type: 'heading', text: t('records.ledgerCheck.technicalDetails') },
      ...violations.map(buildViolationBlock),
    ],
  }));
}

/** Verifies the ledger, stores the result, and reports violations to operators once a day. */
export async function checkLedger(context: Context): Promise<void> {
  const violations = await verifyLedger(context);
  await runInTransaction(context, async (transaction) => {
    await transaction.database
      .insertInto('ledgerChecks')
      .values({ checkedAt: context.clock.getTime(), violationCount: violations.length })
      .execute();
    if (violations.length > 0) await reportViolations(transaction, violations);
  });
}

export function findLatestLedgerCheck(context: Context) {
  return context.database
    .selectFrom('ledgerChecks')
    .selectAll()
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}

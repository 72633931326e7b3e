import type { Context } from '../../../context.ts';
import { runInTransaction } from '../../../database/transaction.ts';
import type { Caller } from '../../../security/caller.ts';
import { recordAuditEntry } from '../../audit/record-audit-entry.ts';
import { publishDataChange } from '../../realtime/publish-event.ts';
import { lockCredit, requireCreditState } from '../get-credit.ts';

/** Takes a credit off the review list, or puts it back. An ignored credit confirms no payment. */
export function setCreditIgnored(
  context: Context,
  operator: Caller,
  creditId: string,
  { isIgnored }: { isIgnored: boolean },
) {
  return runInTransaction(context, async (transaction) => {
    const credit = await lockCredit(transaction, creditId);
    requireCreditState(credit, isIgnored ? 'Review' : 'Ignored');
    await transaction.database
      .updateTable('bankCredits')
      .set({ state: isIgnored ? 'Ignored' : 'Review' })
      .where('id', '=', creditId)
      .execute();
    await recordAuditEntry(transaction, operator, {
      action: isIgnored ? 'bankCreditIgnored' : 'bankCreditRestored',
      parameters: { amountPaise: credit.amountPaise, date: credit.date },
    });
    await publishDataChange(transaction);
    return { id: creditId };
  });
}

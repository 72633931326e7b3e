import type { Context } from '../../../context.ts';
import { runInTransaction, type Transaction } from '../../../database/transaction.ts';
import { publishDataChange } from '../../realtime/publish-event.ts';
import { lockBankCredits, selectCredits, type BankCredit } from '../get-credit.ts';
import { matchCredits } from '../matching/apply-match.ts';
import { buildTransferKey, isWithinPostingDelay } from '../transfer-identity.ts';
import { buildNarration, type GatewayTransfer } from './parse-callback.ts';

/** Finds the credit of an earlier event of this gateway payment, or of its statement row. */
async function findStoredCredit(context: Context, transfer: GatewayTransfer) {
  const gatewayCredit = await selectCredits(context)
    .where('gatewayPaymentId', '=', transfer.gatewayPaymentId)
    .executeTakeFirst();
  if (gatewayCredit !== undefined) return gatewayCredit;

  const statementCredits = await selectCredits(context)
    .where('transferKey', '=', buildTransferKey(transfer))
    .where('gatewayPaymentId', 'is', null)
    .execute();
  return statementCredits.find(({ date }) => isWithinPostingDelay(date, transfer.date));
}

/** A later event can supply the bank reference, or the note that a statement has truncated. */
function mergeTransfer(credit: BankCredit, transfer: GatewayTransfer) {
  const { bankReferences } = credit.bankReferences.length > 0 ? credit : transfer;
  return {
    gatewayPaymentId: transfer.gatewayPaymentId,
    bankReferences,
    transferKey: buildTransferKey({ ...credit, bankReferences }),
    payerUpiAddress: transfer.payerUpiAddress ?? credit.payerUpiAddress,
    narration: credit.narration.includes(transfer.narration)
      ? credit.narration
      : buildNarration([credit.narration, transfer.narration]),
  };
}

async function storeTransfer(transaction: Transaction, transfer: GatewayTransfer) {
  await lockBankCredits(transaction);
  await publishDataChange(transaction);
  const credit = await findStoredCredit(transaction, transfer);
  if (credit !== undefined) {
    return transaction.database
      .updateTable('bankCredits')
      .set(mergeTransfer(credit, transfer))
      .where('id', '=', credit.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  }
  return transaction.database
    .insertInto('bankCredits')
    .values({
      ...transfer,
      transferKey: buildTransferKey(transfer),
      createdAt: transaction.clock.getTime(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** If the process stops between the two steps, the gateway's retry completes the second. */
export async function receiveTransfer(context: Context, transfer: GatewayTransfer): Promise<void> {
  const credit = await runInTransaction(context, (transaction) =>
    storeTransfer(transaction, transfer),
  );
  await matchCredits(context, [credit]);
}

import { formatMaskedAccount, isPayeeChanged } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { redeemCode } from '../auth/redeem-code.ts';
import { alertOperators, getOperatorName } from '../operators/alert-operators.ts';
import { publishDataChange } from '../realtime/publish-event.ts';
import { getUser } from '../users/queries.ts';
import { normalizeSettings } from './normalize-settings.ts';
import type { CompanySettings, CompanySettingsInput } from './schemas.ts';

async function reportPayeeChange(
  transaction: Transaction,
  operator: Caller,
  { payeeName, upiAddress, accountNumber, ifsc }: CompanySettings,
): Promise<void> {
  const account = formatMaskedAccount({ ifsc, accountNumberLastFour: accountNumber.slice(-4) });
  const parameters = { payeeName, upiAddress, account };
  await recordAuditEntry(transaction, operator, { action: 'payeeChanged', parameters });
  await alertOperators(transaction, {
    type: 'payeeChanged',
    parameters: { ...parameters, operatorName: await getOperatorName(transaction, operator) },
    path: '/operator/company',
  });
}

/** Returns the stored settings, locked. The first save stores `settings`, so it changes no payee. */
async function lockOrCreateSettings(transaction: Transaction, settings: CompanySettings) {
  await transaction.database
    .insertInto('companySettings')
    .values(settings)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return transaction.database
    .selectFrom('companySettings')
    .selectAll()
    .forUpdate()
    .executeTakeFirstOrThrow();
}

async function writeSettings(
  transaction: Transaction,
  operator: Caller,
  settings: CompanySettings,
  { isCodeRedeemed }: { isCodeRedeemed: boolean },
): Promise<void> {
  const storedSettings = await lockOrCreateSettings(transaction, settings);
  if (isPayeeChanged(storedSettings, settings)) {
    if (!isCodeRedeemed) {
      throw new ApiError('COMPANY_CODE_REQUIRED', 'code is required when the payee changes');
    }
    await reportPayeeChange(transaction, operator, settings);
  }

  await transaction.database.updateTable('companySettings').set(settings).execute();
  const { name, gstBasisPoints, upiLimitPaise, payoutPeriodDays } = settings;
  await recordAuditEntry(transaction, operator, {
    action: 'companySaved',
    parameters: { name, gstBasisPoints, upiLimitPaise, payoutPeriodDays },
  });
  await publishDataChange(transaction);
}

export async function saveCompanySettings(
  context: Context,
  operator: Caller,
  { code, ...input }: CompanySettingsInput,
): Promise<void> {
  const settings = normalizeSettings(input);
  if (code === undefined) {
    return runInTransaction(context, (transaction) =>
      writeSettings(transaction, operator, settings, { isCodeRedeemed: false }),
    );
  }
  const { phone } = await getUser(context, operator.userId);
  return redeemCode(context, { phone, code }, (transaction) =>
    writeSettings(transaction, operator, settings, { isCodeRedeemed: true }),
  );
}

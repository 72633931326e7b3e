import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { IdResponse } from '../../http/schemas.ts';
import { findBankAccount } from './queries.ts';
import { addBankAccount, changeBankAccount } from './save-bank-account.ts';
import { BankAccountChangeInput, BankAccountInput, OwnBankAccount } from './schemas.ts';

export function registerBankAccountRoutes(app: App, context: Context): void {
  app.get(
    '/me/bank-account',
    { config: { access: 'signedIn' }, schema: { response: { 200: OwnBankAccount } } },
    async ({ caller }) => ({ bankAccount: await findBankAccount(context, caller.userId) }),
  );

  app.post(
    '/me/bank-account',
    {
      config: { access: 'signedIn' },
      schema: { body: BankAccountInput, response: { 200: IdResponse } },
    },
    ({ caller, body }) => addBankAccount(context, caller, body),
  );

  app.put(
    '/me/bank-account',
    {
      config: { access: 'signedIn' },
      schema: { body: BankAccountChangeInput, response: { 200: IdResponse } },
    },
    ({ caller, body }) => changeBankAccount(context, caller, body),
  );
}

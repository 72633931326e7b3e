import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { IdResponse, ReasonInput } from '../../http/schemas.ts';
import { QueueQuery } from '../search/schemas.ts';
import { UserParameters } from '../users/schemas.ts';
import { listBankAccountQueue } from './queries.ts';
import {
  rejectBankAccount,
  revealAccountNumber,
  verifyBankAccount,
} from './review-bank-account.ts';
import { enterBankAccount } from './save-bank-account.ts';
import {
  BankAccountInput,
  BankAccountParameters,
  BankAccountQueuePage,
  RevealedAccountNumber,
} from './schemas.ts';

export function registerOperatorBankAccountRoutes(app: App, context: Context): void {
  app.get(
    '/operator/bank-accounts',
    {
      config: { access: 'operator' },
      schema: { querystring: QueueQuery, response: { 200: BankAccountQueuePage } },
    },
    ({ query }) => listBankAccountQueue(context, query),
  );

  app.post(
    '/operator/bank-accounts/:bankAccountId/reveal',
    {
      config: { access: 'operator' },
      schema: { params: BankAccountParameters, response: { 200: RevealedAccountNumber } },
    },
    ({ caller, params }) => revealAccountNumber(context, caller, params.bankAccountId),
  );

  app.post(
    '/operator/bank-accounts/:bankAccountId/verify',
    {
      config: { access: 'operator' },
      schema: { params: BankAccountParameters, response: { 200: IdResponse } },
    },
    ({ caller, params }) => verifyBankAccount(context, caller, params.bankAccountId),
  );

  app.post(
    '/operator/bank-accounts/:bankAccountId/reject',
    {
      config: { access: 'operator' },
      schema: {
        params: BankAccountParameters,
        body: ReasonInput,
        response: { 200: IdResponse },
      },
    },
    ({ caller, params, body }) =>
      rejectBankAccount(context, caller, params.bankAccountId, body.reason),
  );

  app.put(
    '/operator/subscribers/:userId/bank-account',
    {
      config: { access: 'operator' },
      schema: { params: UserParameters, body: BankAccountInput, response: { 200: IdResponse } },
    },
    ({ caller, params, body }) => enterBankAccount(context, caller, params.userId, body),
  );
}

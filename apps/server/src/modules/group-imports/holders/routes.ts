import type { Context } from '../../../context.ts';
import type { App } from '../../../http/app.ts';
import { IdResponse } from '../../../http/schemas.ts';
import { QueueQuery } from '../../search/schemas.ts';
import { UserParameters } from '../../users/schemas.ts';
import { correctHolderPhone, dismissMatch, matchHolder } from './commands.ts';
import { listMatchQueue } from './queries.ts';
import { HolderPhoneInput, MatchInput, MatchQueuePage } from './schemas.ts';

export function registerImportedHolderRoutes(app: App, context: Context): void {
  app.get(
    '/operator/imported-holders',
    {
      config: { access: 'operator' },
      schema: { querystring: QueueQuery, response: { 200: MatchQueuePage } },
    },
    ({ query }) => listMatchQueue(context, query),
  );

  app.post(
    '/operator/imported-holders/:userId/match',
    {
      config: { access: 'operator' },
      schema: { params: UserParameters, body: MatchInput, response: { 200: IdResponse } },
    },
    ({ caller, params, body }) => matchHolder(context, caller, params.userId, body.candidateId),
  );

  app.post(
    '/operator/imported-holders/:userId/dismiss',
    {
      config: { access: 'operator' },
      schema: { params: UserParameters, body: MatchInput, response: { 200: IdResponse } },
    },
    ({ caller, params, body }) => dismissMatch(context, caller, params.userId, body.candidateId),
  );

  app.put(
    '/operator/imported-holders/:userId/phone',
    {
      config: { access: 'operator' },
      schema: { params: UserParameters, body: HolderPhoneInput, response: { 200: IdResponse } },
    },
    ({ caller, params, body }) => correctHolderPhone(context, caller, params.userId, body.phone),
  );
}

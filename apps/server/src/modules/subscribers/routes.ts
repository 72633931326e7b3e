import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { PageQuery } from '../../http/pagination.ts';
import { listPayments } from '../payments/list-payments.ts';
import { PaymentPage } from '../payments/schemas.ts';
import { UserParameters, UserSearchQuery } from '../users/schemas.ts';
import { getSubscriber } from './get-subscriber.ts';
import { Subscriber, SubscriberPage } from './schemas.ts';
import { searchSubscribers } from './search-subscribers.ts';

export function registerSubscriberRoutes(app: App, context: Context): void {
  app.get(
    '/operator/subscribers',
    {
      config: { access: 'operator' },
      schema: { querystring: UserSearchQuery, response: { 200: SubscriberPage } },
    },
    ({ query }) => searchSubscribers(context, query),
  );

  app.get(
    '/operator/subscribers/:userId',
    {
      config: { access: 'operator' },
      schema: { params: UserParameters, response: { 200: Subscriber } },
    },
    ({ params }) => getSubscriber(context, params.userId),
  );

  app.get(
    '/operator/subscribers/:userId/payments',
    {
      config: { access: 'operator' },
      schema: {
        params: UserParameters,
        querystring: PageQuery,
        response: { 200: PaymentPage },
      },
    },
    ({ params, query }) => listPayments(context, { ...query, userId: params.userId }),
  );
}

import type { Context } from '../../context.ts';
import { readSnapshot } from '../../database/transaction.ts';
import type { App } from '../../http/app.ts';
import { MembershipParameters } from '../../http/schemas.ts';
import { getChitDetail, listChits } from './queries.ts';
import { ChitDetail, ChitList } from './schemas.ts';

export function registerChitRoutes(app: App, context: Context): void {
  app.get(
    '/chits',
    { config: { access: 'signedIn' }, schema: { response: { 200: ChitList } } },
    ({ caller }) => readSnapshot(context, (snapshot) => listChits(snapshot, caller.userId)),
  );

  app.get(
    '/chits/:membershipId',
    {
      config: { access: 'owner' },
      schema: { params: MembershipParameters, response: { 200: ChitDetail } },
    },
    ({ caller, params }) =>
      readSnapshot(context, (snapshot) =>
        getChitDetail(snapshot, caller.userId, params.membershipId),
      ),
  );
}

import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { PageQuery } from '../../http/pagination.ts';
import { IdResponse } from '../../http/schemas.ts';
import { acceptTransfer, declineTransfer, withdrawRequest } from './answer-request.ts';
import { requestNumberChange } from './number-changes.ts';
import { getRequestDetail, listOwnRequests } from './queries.ts';
import {
  NumberChangeInput,
  PledgeReleaseInput,
  RequestDetail,
  RequestPage,
  RequestParameters,
  TicketOptionList,
  TicketOptionQuery,
  TransferInput,
} from './schemas.ts';
import { requestPledgeRelease, requestTransfer } from './ticket-requests.ts';
import { listTicketOptions } from './tickets.ts';

export function registerServiceRequestRoutes(app: App, context: Context): void {
  app.get(
    '/service-requests',
    {
      config: { access: 'signedIn' },
      schema: { querystring: PageQuery, response: { 200: RequestPage } },
    },
    ({ caller, query }) => listOwnRequests(context, caller, query),
  );

  app.get(
    '/service-requests/tickets',
    {
      config: { access: 'signedIn' },
      schema: { querystring: TicketOptionQuery, response: { 200: TicketOptionList } },
    },
    async ({ caller, query }) => ({
      items: await listTicketOptions(context, caller.userId, query.type),
    }),
  );

  app.get(
    '/service-requests/:requestId',
    {
      config: { access: 'owner' },
      schema: { params: RequestParameters, response: { 200: RequestDetail } },
    },
    ({ caller, params }) => getRequestDetail(context, caller, params.requestId),
  );

  app.post(
    '/service-requests/transfers',
    { config: { access: 'owner' }, schema: { body: TransferInput, response: { 200: IdResponse } } },
    ({ caller, body }) => requestTransfer(context, caller, body),
  );

  app.post(
    '/service-requests/pledge-releases',
    {
      config: { access: 'owner' },
      schema: { body: PledgeReleaseInput, response: { 200: IdResponse } },
    },
    ({ caller, body }) => requestPledgeRelease(context, caller, body),
  );

  app.post(
    '/service-requests/number-changes',
    {
      config: { access: 'signedIn' },
      schema: { body: NumberChangeInput, response: { 200: IdResponse } },
    },
    ({ caller, body }) => requestNumberChange(context, caller, body),
  );

  app.post(
    '/service-requests/:requestId/accept',
    {
      config: { access: 'owner' },
      schema: { params: RequestParameters, response: { 200: IdResponse } },
    },
    ({ caller, params }) => acceptTransfer(context, caller, params.requestId),
  );

  app.post(
    '/service-requests/:requestId/decline',
    {
      config: { access: 'owner' },
      schema: { params: RequestParameters, response: { 200: IdResponse } },
    },
    ({ caller, params }) => declineTransfer(context, caller, params.requestId),
  );

  app.post(
    '/service-requests/:requestId/withdraw',
    {
      config: { access: 'owner' },
      schema: { params: RequestParameters, response: { 200: IdResponse } },
    },
    ({ caller, params }) => withdrawRequest(context, caller, params.requestId),
  );
}

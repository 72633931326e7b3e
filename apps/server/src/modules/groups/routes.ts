import type { Context } from '../../context.ts';
import { readSnapshot } from '../../database/transaction.ts';
import type { App } from '../../http/app.ts';
import {
  GroupParameters,
  IdResponse,
  MembershipParameters,
  ReasonInput,
} from '../../http/schemas.ts';
import { cancelGroup } from './cancel-group.ts';
import { getTicketDetail } from './get-ticket-detail.ts';
import { closeGroup, openGroup, startGroup } from './lifecycle.ts';
import { getGroupDetail, listGroups } from './queries.ts';
import { createGroup, updateGroup } from './save-group.ts';
import { GroupDetail, GroupInput, GroupListQuery, GroupPage, NewGroupInput } from './schemas.ts';
import { TicketDetail } from './ticket-schemas.ts';

const TRANSITION_SCHEMA = { params: GroupParameters, response: { 200: IdResponse } };

export function registerGroupRoutes(app: App, context: Context): void {
  app.get(
    '/operator/groups',
    {
      config: { access: 'operator' },
      schema: { querystring: GroupListQuery, response: { 200: GroupPage } },
    },
    ({ query }) => listGroups(context, query),
  );

  app.get(
    '/operator/groups/:groupId',
    {
      config: { access: 'operator' },
      schema: { params: GroupParameters, response: { 200: GroupDetail } },
    },
    ({ params }) => readSnapshot(context, (snapshot) => getGroupDetail(snapshot, params.groupId)),
  );

  app.get(
    '/operator/memberships/:membershipId',
    {
      config: { access: 'operator' },
      schema: { params: MembershipParameters, response: { 200: TicketDetail } },
    },
    ({ params }) => getTicketDetail(context, params.membershipId),
  );

  app.post(
    '/operator/groups',
    {
      config: { access: 'operator' },
      schema: { body: NewGroupInput, response: { 200: IdResponse } },
    },
    ({ caller, body }) => createGroup(context, caller, body),
  );

  app.put(
    '/operator/groups/:groupId',
    {
      config: { access: 'operator' },
      schema: { params: GroupParameters, body: GroupInput, response: { 200: IdResponse } },
    },
    ({ caller, params, body }) => updateGroup(context, caller, params.groupId, body),
  );

  app.post(
    '/operator/groups/:groupId/open',
    { config: { access: 'operator' }, schema: TRANSITION_SCHEMA },
    ({ caller, params }) => openGroup(context, caller, params.groupId),
  );

  app.post(
    '/operator/groups/:groupId/start',
    { config: { access: 'operator' }, schema: TRANSITION_SCHEMA },
    ({ caller, params }) => startGroup(context, caller, params.groupId),
  );

  app.post(
    '/operator/groups/:groupId/close',
    { config: { access: 'operator' }, schema: TRANSITION_SCHEMA },
    ({ caller, params }) => closeGroup(context, caller, params.groupId),
  );

  app.post(
    '/operator/groups/:groupId/cancel',
    { config: { access: 'operator' }, schema: { ...TRANSITION_SCHEMA, body: ReasonInput } },
    ({ caller, params, body }) => cancelGroup(context, caller, params.groupId, body),
  );
}

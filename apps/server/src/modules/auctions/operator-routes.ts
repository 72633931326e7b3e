import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { GroupParameters, IdResponse } from '../../http/schemas.ts';
import { BranchFilter, QueueQuery } from '../search/schemas.ts';
import {
  getGroupSchedule,
  getMonitorCounts,
  listAuctionTickets,
  listMonitoredAuctions,
  listUnscheduledGroups,
} from './operator-queries.ts';
import {
  AuctionTicketList,
  GroupSchedule,
  MonitorCounts,
  MonitorPage,
  MonitorQuery,
  RescheduleInput,
  ScheduleInput,
  UnscheduledGroupPage,
} from './operator-schemas.ts';
import { rescheduleAuction } from './reschedule-auction.ts';
import { scheduleAuctions } from './schedule-auctions.ts';
import { AuctionParameters } from './schemas.ts';

export function registerOperatorAuctionRoutes(app: App, context: Context): void {
  app.get(
    '/operator/auctions',
    {
      config: { access: 'operator' },
      schema: { querystring: MonitorQuery, response: { 200: MonitorPage } },
    },
    ({ query }) => listMonitoredAuctions(context, query),
  );

  app.get(
    '/operator/auction-counts',
    {
      config: { access: 'operator' },
      schema: { querystring: BranchFilter, response: { 200: MonitorCounts } },
    },
    ({ query }) => getMonitorCounts(context, query.branchId),
  );

  app.get(
    '/operator/unscheduled-groups',
    {
      config: { access: 'operator' },
      schema: { querystring: QueueQuery, response: { 200: UnscheduledGroupPage } },
    },
    ({ query }) => listUnscheduledGroups(context, query),
  );

  app.get(
    '/operator/groups/:groupId/auctions',
    {
      config: { access: 'operator' },
      schema: { params: GroupParameters, response: { 200: GroupSchedule } },
    },
    ({ params }) => getGroupSchedule(context, params.groupId),
  );

  app.post(
    '/operator/groups/:groupId/auctions',
    {
      config: { access: 'operator' },
      schema: { params: GroupParameters, body: ScheduleInput, response: { 200: IdResponse } },
    },
    ({ caller, params, body }) =>
      scheduleAuctions(context, caller, params.groupId, {
        ...body,
        auctions: body.auctions.map((start) => ({ ...start, startsAt: new Date(start.startsAt) })),
      }),
  );

  app.post(
    '/operator/auctions/:auctionId/reschedule',
    {
      config: { access: 'operator' },
      schema: { params: AuctionParameters, body: RescheduleInput, response: { 200: IdResponse } },
    },
    ({ caller, params, body }) =>
      rescheduleAuction(context, caller, params.auctionId, {
        ...body,
        startsAt: new Date(body.startsAt),
      }),
  );

  app.get(
    '/operator/auctions/:auctionId/tickets',
    {
      config: { access: 'operator' },
      schema: { params: AuctionParameters, response: { 200: AuctionTicketList } },
    },
    async ({ params }) => ({ items: await listAuctionTickets(context, params.auctionId) }),
  );
}

import type { AlertType } from '@chit/locales';

import type { Context } from '../../context.ts';
import type { NewAlert } from '../alerts/create-alerts.ts';
import { listSubscriberTickets } from '../groups/roster.ts';
import type { Auction } from './get-auction.ts';

type AlertSubject = Pick<Auction, 'id' | 'groupCode' | 'monthNumber' | 'startsAt'>;

export async function listMemberIds(context: Context, groupId: string): Promise<string[]> {
  const tickets = await listSubscriberTickets(context, groupId);
  return [...new Set(tickets.map(({ userId }) => userId))];
}

/** Builds an alert that opens the auction's room. */
export function buildAuctionAlert(
  userId: string,
  type: AlertType,
  { id, groupCode, monthNumber, startsAt }: AlertSubject,
  parameters: NewAlert['parameters'] = {},
): NewAlert {
  return {
    userId,
    kind: 'Auction',
    type,
    parameters: { groupCode, monthNumber, startsAt: startsAt.toISOString(), ...parameters },
    path: `/auctions/${id}`,
  };
}

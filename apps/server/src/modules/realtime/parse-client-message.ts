import type { ClientMessage } from '@chit/domain';
import { Type } from 'typebox';
import { Compile } from 'typebox/compile';

import { Id } from '../../http/schemas.ts';
import { Sequence } from '../auctions/event-schemas.ts';

const validator = Compile(
  Type.Union([
    Type.Object({ type: Type.Literal('authenticate'), accessToken: Type.String() }),
    Type.Object({
      type: Type.Literal('joinRoom'),
      auctionId: Id,
      afterSequence: Sequence,
    }),
    Type.Object({ type: Type.Literal('leaveRoom'), auctionId: Id }),
  ]),
);

/** Returns null unless `data` is the JSON of a client message. */
export function parseClientMessage(data: Buffer): ClientMessage | null {
  try {
    const message: unknown = JSON.parse(data.toString());
    return validator.Check(message) ? message : null;
  } catch {
    return null;
  }
}

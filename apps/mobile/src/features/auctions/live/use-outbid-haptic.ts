import { useEffect } from 'react';

import { useDevice } from '../../../device';
import type { RoomState } from '../room/room-state';
import { findLastOwnBid, getStanding } from './standing';

/** Plays once for each of the user's bids that is outbid, not for every later bid. */
export function useOutbidHaptic(room: RoomState): void {
  const { haptics } = useDevice();
  const outbidSequence =
    getStanding(room) === 'outbid' ? findLastOwnBid(room)?.sequence : undefined;

  useEffect(() => {
    if (outbidSequence !== undefined) haptics.playFeedback('warning');
  }, [haptics, outbidSequence]);
}

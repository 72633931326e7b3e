export const bids = {};

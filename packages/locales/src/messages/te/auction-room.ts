export const auctionRoom = {};

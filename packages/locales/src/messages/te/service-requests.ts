export const serviceRequests = {};

export const kyc = {};

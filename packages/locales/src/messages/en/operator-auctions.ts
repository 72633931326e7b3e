export const operatorAuctions = {};

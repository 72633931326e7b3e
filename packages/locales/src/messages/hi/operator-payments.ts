export const operatorPayments = {};

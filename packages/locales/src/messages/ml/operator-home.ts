export const operatorHome = {};

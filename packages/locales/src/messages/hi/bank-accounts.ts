export const bankAccounts = {};

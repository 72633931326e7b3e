export const spreadsheets = {};

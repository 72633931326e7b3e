export const chits = {};

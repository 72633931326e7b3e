export const defaulters = {};

export const bankCredits = {};

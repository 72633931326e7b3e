/** The ticket that a group may reserve for the foreman. */
export const FOREMAN_TICKET_NUMBER = 1;

export const MAXIMUM_GROUP_CODE_LENGTH = 20;
export const MAXIMUM_REGISTRATION_NUMBER_LENGTH = 60;

/** The month whose instalment is being collected; the last month once all are settled. */
export function getCurrentMonthNumber(group: {
  settledMonthCount: number;
  memberCount: number;
}): number {
  return Math.min(group.settledMonthCount + 1, group.memberCount);
}

/** Applies to the name of a person, a plan, a branch or a bank. */
export const MAXIMUM_NAME_LENGTH = 100;

export const users = {
  errors: {
    PHONE_INVALID: 'Enter a 10-digit mobile number.',
    CODE_INCORRECT: 'Code incorrect',
    CODE_LOCKED: 'Too many wrong codes. Try again at {{lockedUntil, time}}.',
    UNDER_AGE: 'You must be 18 or older.',
    IDENTITY_LOCKED:
      'Your name and date of birth must match your KYC, so they cannot be changed here.',
    WALLET_ADDRESS_INVALID: 'Enter a UPI ID, like lakshmi@okhdfcbank',
    DELETION_BY_OPERATOR: 'You are branch staff. Another operator must remove that role first.',
    DELETION_WITH_OPEN_TICKET:
      'You have a chit that is not finished. Wait until its group closes, or transfer the ticket.',
    DELETION_WITH_HOLD: 'A ticket is being held for you. Cancel its payment first.',
    DELETION_WITH_UNCONFIRMED_PAYMENT:
      'One of your payments is not confirmed yet. Wait for the branch, or cancel it.',
    DELETION_WITH_BALANCE:
      'Money is still to be settled with you. Ask your branch to settle it first.',
  },
};

export const users = {
  errors: {
    PHONE_INVALID: 'Enter a 10-digit mobile number.',
    CODE_INCORRECT: 'Code incorrect',
    CODE_LOCKED: 'Too many wrong codes. Try again at {{lockedUntil, time}}.',
    UNDER_AGE: 'You must be 18 or older.',
    IDENTITY_LOCKED:
      'Your name and date of birth must match your KYC, so they cannot be changed here.',
  },
};

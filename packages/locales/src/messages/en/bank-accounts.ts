export const bankAccounts = {
  title: 'Bank account',
  holderName: "Account holder's name",
  accountNumber: 'Account number',
  ifsc: 'IFSC',
  states: {
    Waiting: 'Being checked',
    Verified: 'Verified',
    Rejected: 'Rejected',
  },
  form: {
    addTitle: 'Add bank account',
    changeTitle: 'Change bank account',
    purpose:
      'Your prize money and refunds are paid into this account. It must be in your own name.',
    currentAccount: 'The account that you are replacing',
    changeWarning: 'The branch must check the new account before any money is paid into it.',
    operatorPurpose: 'Copy these details from the passbook or a cancelled cheque of {{name}}.',
    holderNameHint: 'As printed in the passbook',
    repeatedAccountNumber: 'Account number, once more',
    numbersDiffer: 'The two account numbers are not the same',
    ifscHint: '11 characters, in the passbook or on a cheque',
    save: 'Save account',
    saved: 'Bank account saved',
    confirmTitle: 'Change your bank account?',
    confirmMessage:
      'Your prize money and refunds will go to {{account}} once the branch has checked it.',
  },
  status: {
    added: 'You added this account',
    checking: 'Check by the branch',
    ready: 'Ready for prize money and refunds',
    rejected: 'The branch could not accept it',
  },
  queue: {
    title: 'Bank accounts to verify',
    subtitle: 'Prize winners first, then the oldest',
    prizeWaiting: 'Prize waiting',
    emptyTitle: 'No account is waiting',
    emptyMessage: 'New and changed accounts appear here.',
  },
  review: {
    reveal: 'Show full number',
    revealHint: 'Each view is recorded in the audit log.',
    guidance: 'Check the name, number and IFSC against a passbook or a cancelled cheque.',
    nameDiffers: "The holder's name is not the same as the subscriber's name, {{name}}.",
    verifiedAt: 'Verified {{verifiedAt, dateTime}}',
    verify: 'Verify',
    verifyTitle: 'Verify this account?',
    verifyMessage: 'Prize money and refunds of {{name}} can then be paid to {{account}}.',
    verified: 'Bank account verified',
    rejectTitle: 'Reject this account?',
    rejectMessage: 'Nothing can be paid to {{name}} until a correct account is added and verified.',
    rejected: 'Bank account rejected',
    reasons: {
      otherHolder: "The account is in someone else's name",
      wrongNumber: 'The account number or IFSC is wrong',
      closed: 'The account is closed or inactive',
    },
    missingTitle: 'No bank account yet',
    missingMessage: 'Ask {{name}} to add one in the app, under More.',
  },
  errors: {
    BANK_ACCOUNT_NUMBER_INVALID: 'Enter an account number of 9 to 18 digits',
    BANK_ACCOUNT_IFSC_INVALID: 'Enter an IFSC like HDFC0001234. The fifth character is a zero.',
    BANK_ACCOUNT_EXISTS: 'You already have a bank account saved.',
    BANK_ACCOUNT_REPLACED: 'This bank account has just been changed. Check the new one.',
    BANK_ACCOUNT_OWNER_ONLY: 'This subscriber uses the app, and must enter the account there.',
  },
  alertMessages: {
    bankAccountChanged: {
      title: 'Your bank account was changed',
      body: 'The new account ends in {{accountNumberLastFour}}. If this was not you, call your branch now.',
    },
    bankAccountVerified: {
      title: 'Bank account verified',
      body: 'Prize money and refunds will go to your account ending in {{accountNumberLastFour}}.',
    },
    bankAccountRejected: {
      title: 'Please correct your bank account',
      body: 'The account ending in {{accountNumberLastFour}} was not accepted: {{reason, presetReason}}',
    },
  },
  auditMessages: {
    bankAccountEntered: 'Entered the bank account ending in {{accountNumberLastFour}}',
    bankAccountVerified: 'Verified the bank account ending in {{accountNumberLastFour}}',
    bankAccountRejected:
      'Rejected the bank account ending in {{accountNumberLastFour}}: {{reason, presetReason}}',
    accountNumberViewed:
      'Viewed the full number of the account ending in {{accountNumberLastFour}}',
  },
};

export const operators = {
  title: 'Operators',
  ownName: '{{name}} (you)',
  notSignedIn: 'Has not signed in yet',
  noEmail: 'No email address',
  secondNeeded: 'Nobody can approve their own KYC, payment or prize, so add a second operator.',
  add: {
    title: 'Add operator',
    phone: 'Mobile number',
    powers:
      "An operator can see every subscriber's details, confirm payments and pay prizes, at every branch.",
    unknownNumber: 'Nobody has signed in with this number yet. Check every digit.',
    done: 'Operator added',
  },
  remove: {
    title: 'Remove {{name}}?',
    message: 'Their access to the branch desk ends at once. Their own chits do not change.',
    ownMessage:
      'Your access to the branch desk ends at once. Only another operator can add you again.',
    done: 'Operator removed',
  },
  errors: {
    OPERATOR_EXISTS: 'This person is already an operator.',
    OPERATOR_LAST: 'The last operator cannot be removed. Another operator must sign in first.',
  },
  alertMessages: {
    operatorAdded: {
      title: 'A new operator was added',
      body: '{{operatorName}} added the mobile number ending in {{phoneLastFour}}.',
    },
  },
  auditMessages: {
    operatorAdded: 'Added an operator',
    operatorRemoved: 'Removed an operator',
  },
};

export const serviceRequests = {
  title: 'Service requests',
  yourRequests: 'Your requests',
  hints: {
    Transfer: 'Give your ticket to another person',
    PledgeRelease: 'Free a pledged ticket to bid again',
    NumberChange: 'Sign in with a new number',
  },
  empty: {
    title: 'No requests yet',
    message: 'Choose one above. You can follow its progress here.',
  },
  offerFrom: 'Ticket from {{userName}}',
  answerNeeded: 'Your answer is needed',
  send: 'Send request',
  sent: 'Request sent',
  fields: {
    ticket: 'Which ticket?',
    recipientPhone: 'New holder’s mobile number',
    recipientHint: 'They must accept in this app, with verified KYC and a bank account.',
    optionalNote: 'Note for the branch (optional)',
    note: 'Note',
    currentPhone: 'Current number',
    newPhone: 'New mobile number',
    newPhoneHint: 'We will send a code to this number.',
    recipient: 'New holder',
  },
  ticket: {
    paid: 'Paid so far',
    monthly: 'Monthly, up to',
    remaining: 'Left to pay, at most',
    open: 'View my chit',
  },
  noTickets: {
    Transfer: 'You have no ticket to transfer',
    PledgeRelease: 'None of your tickets is pledged',
  },
  blocked: {
    title: 'Not possible yet',
    message: 'Each ticket below says why.',
  },
  effects: {
    Transfer:
      'The ticket moves with all the money paid into it. The company gives no refund, so settle that between yourselves.',
    PledgeRelease:
      'The branch may ask for other surety first. Once released, the ticket can bid again.',
    NumberChange:
      'Once the branch approves, the account is signed out on every phone. Only the new number can then sign in.',
  },
  transfer: {
    confirmTitle: 'Transfer {{planName}}, ticket {{ticketNumber}}?',
    acceptMessage: 'Once the branch approves, you must pay its remaining instalments.',
    yourPayments: 'Your payments on this ticket',
    earlierPayments: 'Earlier payments',
    tellRecipient: 'Ask the new holder to open Service requests in this app, and accept.',
  },
  answers: {
    accept: { label: 'Accept ticket', title: 'Accept this ticket?' },
    decline: { label: 'Decline', title: 'Decline this ticket?' },
    withdraw: { label: 'Withdraw request', title: 'Withdraw this request?' },
  },
  closingMessage: 'The request will close, and nothing will change.',
  steps: {
    startedByBranch: 'Started at the branch',
    awaitingRecipient: 'Waiting for the new holder',
    accepted: '{{recipientName}} accepted',
    review: 'Branch review',
    inReview: 'The branch is checking it',
  },
  outcomes: {
    Transfer: 'Ticket transferred',
    PledgeRelease: 'Pledge released',
    NumberChange: 'Number changed',
    Refused: 'Rejected by the branch',
    Withdrawn: 'Withdrawn',
    Declined: 'Declined',
  },
  operator: {
    waiting: 'Waiting',
    emptyTitle: 'No requests here',
    emptyMessage: 'Transfers, pledge releases and number changes appear here.',
    securedTicket: 'Pledged as surety for',
    startReview: 'Mark as in review',
    complete: 'Mark as done',
    confirmTitles: {
      Transfer: 'Transfer the ticket to {{recipientName}}?',
      PledgeRelease: 'Release this pledge?',
      NumberChange: 'Change this subscriber’s number?',
    },
    confirmMessages: {
      Transfer: 'The ticket and its ledger move at once. Speak to both people first.',
      PledgeRelease: 'The ticket will no longer secure the prize, and can bid again.',
      NumberChange: 'The subscriber is signed out on every phone at once.',
    },
    rejectTitle: 'Reject this request?',
    reasons: {
      dues: 'Instalments are unpaid',
      unconfirmed: 'We could not confirm it with you',
      surety: 'Other surety is needed first',
      visit: 'Please visit the branch with your ID',
    },
  },
  lostSim: {
    title: 'Lost SIM',
    hint: 'Change the number after an identity check',
    instructions:
      'See the subscriber in person, with the original ID and the new phone. A second operator must then approve the change.',
    compareKyc: 'Compare with the KYC photos',
    check: 'Identity check',
    checkHint: 'Which ID did you see? Do not type its number.',
    declaration: 'I have checked this person’s identity myself',
  },
  errors: {
    REQUEST_ALREADY_OPEN: 'A request for this is already open.',
    REQUEST_TICKET_ENDED: 'This ticket has closed or changed hands.',
    TICKET_NOT_PLEDGED: 'This ticket is not pledged now.',
    TRANSFER_OF_PRIZED_TICKET: 'A ticket that has won cannot be transferred.',
    TRANSFER_OF_PLEDGED_TICKET: 'The pledge on this ticket must be released first.',
    TRANSFER_WITH_DUES: 'The instalments due on this ticket must be paid first.',
    TRANSFER_NOT_ACCEPTED: 'The new holder has not accepted yet.',
    TRANSFER_RECIPIENT_INELIGIBLE: 'The new holder needs verified KYC and a bank account.',
    PHONE_UNCHANGED: 'That is this account’s own number. Enter another.',
    PHONE_TAKEN:
      'This number has another account. Delete that account in its Settings, or use another number.',
  },
  alertMessages: {
    transferOffered: {
      title: '{{userName}} offers you a ticket',
      body: 'Accept or decline {{planName}}, ticket {{ticketNumber}}.',
    },
    transferCancelled: {
      title: 'Transfer cancelled',
      body: '{{planName}}, ticket {{ticketNumber}}, will not be transferred to you.',
    },
    ticketReceived: {
      title: 'Ticket {{ticketNumber}} is now yours',
      body: '{{userName}} has transferred this {{planName}} ticket to you.',
    },
    transferAccepted: {
      title: '{{recipientName}} accepted your ticket',
      body: 'The branch will now review it. If this is the wrong person, withdraw the request.',
    },
    transferDeclined: {
      title: 'Transfer declined',
      body: '{{planName}}, ticket {{ticketNumber}}, stays with you.',
    },
    ticketTransferred: {
      title: 'Ticket transferred',
      body: '{{planName}}, ticket {{ticketNumber}}, now belongs to {{recipientName}}.',
    },
    pledgeReleased: {
      title: 'Pledge released',
      body: '{{planName}}, ticket {{ticketNumber}}, can bid again.',
    },
    numberChangeRequested: {
      title: 'Number change requested',
      body: 'The new number ends in {{phoneLastFour}}. If you did not ask for this, call us now.',
    },
    numberChanged: {
      title: 'Number changed',
      body: 'You now sign in with the number ending in {{phoneLastFour}}.',
    },
    serviceRequestRejected: {
      title: 'Your request was rejected',
      body: 'Reason: {{reason, presetReason}}',
    },
  },
  auditMessages: {
    serviceRequestReviewStarted: 'Started reviewing a service request',
    serviceRequestRejected: 'Rejected a service request: {{reason, presetReason}}',
    ticketTransferred: 'Transferred {{groupCode}} ticket {{ticketNumber}} to {{recipientName}}',
    pledgeReleased: 'Released the pledge on {{groupCode}} ticket {{ticketNumber}}',
    numberChangeRequested: 'Started a lost-SIM change to the number ending in {{phoneLastFour}}',
    numberChanged: 'Changed the mobile number to the one ending in {{phoneLastFour}}',
  },
};

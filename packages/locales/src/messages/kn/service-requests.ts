export const serviceRequests = {
  title: 'ಸೇವಾ ವಿನಂತಿಗಳು',
  yourRequests: 'ನಿಮ್ಮ ವಿನಂತಿಗಳು',
  hints: {
    Transfer: 'ನಿಮ್ಮ ಟಿಕೆಟ್ ಬೇರೆಯವರಿಗೆ ಕೊಡಿ',
    PledgeRelease: 'ಅಡಮಾನದ ಟಿಕೆಟ್ ಬಿಡಿಸಿ ಮತ್ತೆ ಬಿಡ್ ಮಾಡಿ',
    NumberChange: 'ಹೊಸ ಸಂಖ್ಯೆಯಿಂದ ಸೈನ್ ಇನ್ ಮಾಡಿ',
  },
  empty: {
    title: 'ಇನ್ನೂ ವಿನಂತಿಗಳಿಲ್ಲ',
    message: 'ಮೇಲೆ ಒಂದನ್ನು ಆರಿಸಿ. ಅದರ ಸ್ಥಿತಿ ಇಲ್ಲಿ ಕಾಣುತ್ತದೆ.',
  },
  offerFrom: '{{userName}} ಅವರಿಂದ ಟಿಕೆಟ್',
  answerNeeded: 'ನಿಮ್ಮ ಉತ್ತರ ಬೇಕು',
  send: 'ವಿನಂತಿ ಕಳುಹಿಸಿ',
  sent: 'ವಿನಂತಿ ಕಳುಹಿಸಲಾಗಿದೆ',
  fields: {
    ticket: 'ಯಾವ ಟಿಕೆಟ್?',
    recipientPhone: 'ಪಡೆಯುವವರ ಮೊಬೈಲ್ ಸಂಖ್ಯೆ',
    recipientHint: 'ಅವರು ಈ ಆ್ಯಪ್‌ನಲ್ಲಿ ಒಪ್ಪಬೇಕು. ದೃಢೀಕರಿಸಿದ KYC, ಬ್ಯಾಂಕ್ ಖಾತೆ ಇರಬೇಕು.',
    optionalNote: 'ಶಾಖೆಗೆ ಟಿಪ್ಪಣಿ (ಐಚ್ಛಿಕ)',
    note: 'ಟಿಪ್ಪಣಿ',
    currentPhone: 'ಈಗಿನ ಸಂಖ್ಯೆ',
    newPhone: 'ಹೊಸ ಮೊಬೈಲ್ ಸಂಖ್ಯೆ',
    newPhoneHint: 'ಈ ಸಂಖ್ಯೆಗೆ ಕೋಡ್ ಕಳುಹಿಸುತ್ತೇವೆ.',
    recipient: 'ಪಡೆಯುವವರು',
  },
  ticket: {
    paid: 'ಈವರೆಗೆ ಪಾವತಿಸಿದ್ದು',
    monthly: 'ತಿಂಗಳಿಗೆ, ಗರಿಷ್ಠ',
    remaining: 'ಉಳಿದದ್ದು, ಗರಿಷ್ಠ',
    open: 'ನನ್ನ ಚೀಟಿ ನೋಡಿ',
  },
  noTickets: {
    Transfer: 'ವರ್ಗಾಯಿಸಲು ನಿಮ್ಮಲ್ಲಿ ಟಿಕೆಟ್ ಇಲ್ಲ',
    PledgeRelease: 'ನಿಮ್ಮ ಯಾವ ಟಿಕೆಟ್ಟೂ ಅಡಮಾನದಲ್ಲಿಲ್ಲ',
  },
  blocked: {
    title: 'ಈಗ ಸಾಧ್ಯವಿಲ್ಲ',
    message: 'ಕಾರಣ ಕೆಳಗೆ ಪ್ರತಿ ಟಿಕೆಟ್ ಜೊತೆ ಇದೆ.',
  },
  effects: {
    Transfer:
      'ಪಾವತಿಸಿದ ಎಲ್ಲ ಹಣವೂ ಟಿಕೆಟ್ ಜೊತೆ ವರ್ಗವಾಗುತ್ತದೆ. ಕಂಪನಿ ಮರುಪಾವತಿ ಮಾಡುವುದಿಲ್ಲ, ಆ ಲೆಕ್ಕವನ್ನು ನೀವೇ ಮುಗಿಸಿಕೊಳ್ಳಿ.',
    PledgeRelease: 'ಶಾಖೆ ಮೊದಲು ಬೇರೆ ಜಾಮೀನು ಕೇಳಬಹುದು. ಬಿಡುಗಡೆಯಾದ ಮೇಲೆ ಮತ್ತೆ ಬಿಡ್ ಮಾಡಬಹುದು.',
    NumberChange:
      'ಶಾಖೆ ಒಪ್ಪಿದ ಕೂಡಲೇ ಎಲ್ಲ ಫೋನ್‌ಗಳಲ್ಲಿ ಖಾತೆ ಸೈನ್ ಔಟ್ ಆಗುತ್ತದೆ. ನಂತರ ಹೊಸ ಸಂಖ್ಯೆಯಿಂದ ಮಾತ್ರ ಸೈನ್ ಇನ್ ಮಾಡಬಹುದು.',
  },
  transfer: {
    confirmTitle: '{{planName}}, ಟಿಕೆಟ್ {{ticketNumber}} ವರ್ಗಾಯಿಸಬೇಕೇ?',
    acceptMessage: 'ಶಾಖೆ ಒಪ್ಪಿದ ಮೇಲೆ ಉಳಿದ ಕಂತುಗಳನ್ನು ನೀವೇ ಪಾವತಿಸಬೇಕು.',
    yourPayments: 'ಈ ಟಿಕೆಟ್‌ಗೆ ನಿಮ್ಮ ಪಾವತಿಗಳು',
    earlierPayments: 'ಹಿಂದಿನ ಪಾವತಿಗಳು',
    tellRecipient: 'ಈ ಆ್ಯಪ್‌ನಲ್ಲಿ ಸೇವಾ ವಿನಂತಿಗಳನ್ನು ತೆರೆದು ಒಪ್ಪಲು ಪಡೆಯುವವರಿಗೆ ತಿಳಿಸಿ.',
  },
  answers: {
    accept: {
      label: 'ಸ್ವೀಕರಿಸಿ',
      title: 'ಈ ಟಿಕೆಟ್ ಸ್ವೀಕರಿಸಬೇಕೇ?',
    },
    decline: {
      label: 'ನಿರಾಕರಿಸಿ',
      title: 'ಈ ಟಿಕೆಟ್ ನಿರಾಕರಿಸಬೇಕೇ?',
    },
    withdraw: {
      label: 'ವಿನಂತಿ ಹಿಂಪಡೆಯಿರಿ',
      title: 'ವಿನಂತಿ ಹಿಂಪಡೆಯಬೇಕೇ?',
    },
  },
  closingMessage: 'ವಿನಂತಿ ಮುಗಿಯುತ್ತದೆ, ಏನೂ ಬದಲಾಗುವುದಿಲ್ಲ.',
  steps: {
    startedByBranch: 'ಶಾಖೆಯಲ್ಲಿ ಆರಂಭವಾಗಿದೆ',
    awaitingRecipient: 'ಪಡೆಯುವವರ ಉತ್ತರ ಬರಬೇಕು',
    accepted: '{{recipientName}} ಒಪ್ಪಿದ್ದಾರೆ',
    review: 'ಶಾಖೆಯ ಪರಿಶೀಲನೆ',
    inReview: 'ಶಾಖೆ ಪರಿಶೀಲಿಸುತ್ತಿದೆ',
  },
  outcomes: {
    Transfer: 'ಟಿಕೆಟ್ ವರ್ಗಾವಣೆಯಾಗಿದೆ',
    PledgeRelease: 'ಅಡಮಾನ ಬಿಡುಗಡೆಯಾಗಿದೆ',
    NumberChange: 'ಸಂಖ್ಯೆ ಬದಲಾಗಿದೆ',
    Refused: 'ಶಾಖೆ ತಿರಸ್ಕರಿಸಿದೆ',
    Withdrawn: 'ಹಿಂಪಡೆಯಲಾಗಿದೆ',
    Declined: 'ನಿರಾಕರಿಸಲಾಗಿದೆ',
  },
  operator: {
    waiting: 'ಕಾಯುತ್ತಿವೆ',
    emptyTitle: 'ಇಲ್ಲಿ ವಿನಂತಿಗಳಿಲ್ಲ',
    emptyMessage: 'ವರ್ಗಾವಣೆ, ಅಡಮಾನ ಬಿಡುಗಡೆ, ಸಂಖ್ಯೆ ಬದಲಾವಣೆಗಳು ಇಲ್ಲಿ ಕಾಣುತ್ತವೆ.',
    securedTicket: 'ಈ ಎತ್ತಿದ ಚೀಟಿಗೆ ಜಾಮೀನು',
    startReview: 'ಪರಿಶೀಲನೆ ಆರಂಭಿಸಿ',
    complete: 'ಪೂರ್ಣಗೊಳಿಸಿ',
    confirmTitles: {
      Transfer: 'ಟಿಕೆಟ್ {{recipientName}} ಅವರಿಗೆ ವರ್ಗಾಯಿಸಬೇಕೇ?',
      PledgeRelease: 'ಈ ಅಡಮಾನ ಬಿಡುಗಡೆ ಮಾಡಬೇಕೇ?',
      NumberChange: 'ಇವರ ಸಂಖ್ಯೆ ಬದಲಿಸಬೇಕೇ?',
    },
    confirmMessages: {
      Transfer: 'ಟಿಕೆಟ್, ಪಾಸ್‌ಬುಕ್ ತಕ್ಷಣ ವರ್ಗವಾಗುತ್ತವೆ. ಮೊದಲು ಇಬ್ಬರ ಜೊತೆಯೂ ಮಾತನಾಡಿ.',
      PledgeRelease: 'ಟಿಕೆಟ್ ಇನ್ನು ಬಹುಮಾನದ ಮೊತ್ತಕ್ಕೆ ಜಾಮೀನಲ್ಲ, ಮತ್ತೆ ಬಿಡ್ ಮಾಡಬಹುದು.',
      NumberChange: 'ಸದಸ್ಯರು ಎಲ್ಲ ಫೋನ್‌ಗಳಲ್ಲಿ ತಕ್ಷಣ ಸೈನ್ ಔಟ್ ಆಗುತ್ತಾರೆ.',
    },
    rejectTitle: 'ವಿನಂತಿ ತಿರಸ್ಕರಿಸಬೇಕೇ?',
    reasons: {
      dues: 'ಕಂತುಗಳು ಪಾವತಿಯಾಗಿಲ್ಲ',
      unconfirmed: 'ನಿಮ್ಮಿಂದ ಖಚಿತಪಡಿಸಲು ಆಗಲಿಲ್ಲ',
      surety: 'ಮೊದಲು ಬೇರೆ ಜಾಮೀನು ಬೇಕು',
      visit: 'ಗುರುತಿನ ಪತ್ರದೊಂದಿಗೆ ಶಾಖೆಗೆ ಬನ್ನಿ',
    },
  },
  lostSim: {
    title: 'SIM ಕಳೆದಿದೆ',
    hint: 'ಗುರುತು ಪರಿಶೀಲಿಸಿ ಸಂಖ್ಯೆ ಬದಲಿಸಿ',
    instructions:
      'ಮೂಲ ಗುರುತಿನ ಪತ್ರ, ಹೊಸ ಫೋನ್ ಜೊತೆ ಸದಸ್ಯರನ್ನು ಖುದ್ದು ಭೇಟಿಯಾಗಿ. ನಂತರ ಇನ್ನೊಬ್ಬ ಆಪರೇಟರ್ ಬದಲಾವಣೆಯನ್ನು ಒಪ್ಪಬೇಕು.',
    compareKyc: 'KYC ಫೋಟೋಗಳಿಗೆ ಹೋಲಿಸಿ',
    check: 'ಗುರುತಿನ ಪರಿಶೀಲನೆ',
    checkHint: 'ಯಾವ ಗುರುತಿನ ಪತ್ರ ನೋಡಿದಿರಿ? ಅದರ ಸಂಖ್ಯೆ ಬರೆಯಬೇಡಿ.',
    declaration: 'ಇವರ ಗುರುತನ್ನು ನಾನೇ ಪರಿಶೀಲಿಸಿದ್ದೇನೆ',
  },
  errors: {
    REQUEST_ALREADY_OPEN: 'ಇದಕ್ಕೆ ಈಗಾಗಲೇ ವಿನಂತಿ ಇದೆ.',
    REQUEST_TICKET_ENDED: 'ಈ ಟಿಕೆಟ್ ಮುಗಿದಿದೆ ಅಥವಾ ಕೈ ಬದಲಾಗಿದೆ.',
    TICKET_NOT_PLEDGED: 'ಈ ಟಿಕೆಟ್ ಈಗ ಅಡಮಾನದಲ್ಲಿಲ್ಲ.',
    TRANSFER_OF_PRIZED_TICKET: 'ಗೆದ್ದ ಟಿಕೆಟ್ ವರ್ಗಾಯಿಸಲು ಆಗದು.',
    TRANSFER_OF_PLEDGED_TICKET: 'ಮೊದಲು ಈ ಟಿಕೆಟ್‌ನ ಅಡಮಾನ ಬಿಡುಗಡೆಯಾಗಬೇಕು.',
    TRANSFER_WITH_DUES: 'ಮೊದಲು ಈ ಟಿಕೆಟ್‌ನ ಬಾಕಿ ಕಂತುಗಳನ್ನು ಪಾವತಿಸಬೇಕು.',
    TRANSFER_NOT_ACCEPTED: 'ಪಡೆಯುವವರು ಇನ್ನೂ ಒಪ್ಪಿಲ್ಲ.',
    TRANSFER_RECIPIENT_INELIGIBLE: 'ಪಡೆಯುವವರಿಗೆ ದೃಢೀಕರಿಸಿದ KYC, ಬ್ಯಾಂಕ್ ಖಾತೆ ಬೇಕು.',
    PHONE_UNCHANGED: 'ಇದು ಇದೇ ಖಾತೆಯ ಮೊಬೈಲ್ ಸಂಖ್ಯೆ. ಬೇರೆಯದನ್ನು ನೀಡಿ.',
    PHONE_TAKEN: 'ಈ ಸಂಖ್ಯೆಗೆ ಬೇರೆ ಖಾತೆ ಇದೆ. ಅದರ ಸೆಟ್ಟಿಂಗ್ಸ್‌ನಲ್ಲಿ ಅದನ್ನು ಅಳಿಸಿ, ಅಥವಾ ಬೇರೆ ಸಂಖ್ಯೆ ನೀಡಿ.',
  },
  alertMessages: {
    transferOffered: {
      title: '{{userName}} ನಿಮಗೆ ಟಿಕೆಟ್ ಕೊಡುತ್ತಿದ್ದಾರೆ',
      body: '{{planName}}, ಟಿಕೆಟ್ {{ticketNumber}}: ಸ್ವೀಕರಿಸಿ ಅಥವಾ ನಿರಾಕರಿಸಿ.',
    },
    transferCancelled: {
      title: 'ವರ್ಗಾವಣೆ ರದ್ದಾಗಿದೆ',
      body: '{{planName}}, ಟಿಕೆಟ್ {{ticketNumber}} ನಿಮಗೆ ವರ್ಗವಾಗುವುದಿಲ್ಲ.',
    },
    ticketReceived: {
      title: 'ಟಿಕೆಟ್ {{ticketNumber}} ಈಗ ನಿಮ್ಮದು',
      body: '{{userName}} ಈ {{planName}} ಟಿಕೆಟ್ ನಿಮಗೆ ವರ್ಗಾಯಿಸಿದ್ದಾರೆ.',
    },
    transferAccepted: {
      title: '{{recipientName}} ನಿಮ್ಮ ಟಿಕೆಟ್ ಸ್ವೀಕರಿಸಿದ್ದಾರೆ',
      body: 'ಈಗ ಶಾಖೆ ಪರಿಶೀಲಿಸುತ್ತದೆ. ಇವರು ತಪ್ಪು ವ್ಯಕ್ತಿಯಾದರೆ ವಿನಂತಿ ಹಿಂಪಡೆಯಿರಿ.',
    },
    transferDeclined: {
      title: 'ವರ್ಗಾವಣೆ ನಿರಾಕರಿಸಲಾಗಿದೆ',
      body: '{{planName}}, ಟಿಕೆಟ್ {{ticketNumber}} ನಿಮ್ಮಲ್ಲೇ ಇರುತ್ತದೆ.',
    },
    ticketTransferred: {
      title: 'ಟಿಕೆಟ್ ವರ್ಗಾವಣೆಯಾಗಿದೆ',
      body: '{{planName}}, ಟಿಕೆಟ್ {{ticketNumber}} ಈಗ {{recipientName}} ಅವರದು.',
    },
    pledgeReleased: {
      title: 'ಅಡಮಾನ ಬಿಡುಗಡೆಯಾಗಿದೆ',
      body: '{{planName}}, ಟಿಕೆಟ್ {{ticketNumber}} ಮತ್ತೆ ಬಿಡ್ ಮಾಡಬಹುದು.',
    },
    numberChangeRequested: {
      title: 'ಸಂಖ್ಯೆ ಬದಲಾವಣೆಯ ವಿನಂತಿ ಬಂದಿದೆ',
      body: 'ಹೊಸ ಸಂಖ್ಯೆಯ ಕೊನೆಯಲ್ಲಿ {{phoneLastFour}} ಇದೆ. ವಿನಂತಿಸಿದ್ದು ನೀವಲ್ಲದಿದ್ದರೆ ತಕ್ಷಣ ನಮಗೆ ಕರೆ ಮಾಡಿ.',
    },
    numberChanged: {
      title: 'ಸಂಖ್ಯೆ ಬದಲಾಗಿದೆ',
      body: 'ಇನ್ನು ಕೊನೆಯಲ್ಲಿ {{phoneLastFour}} ಇರುವ ಸಂಖ್ಯೆಯಿಂದ ಸೈನ್ ಇನ್ ಮಾಡಿ.',
    },
    serviceRequestRejected: {
      title: 'ನಿಮ್ಮ ವಿನಂತಿ ತಿರಸ್ಕೃತವಾಗಿದೆ',
      body: 'ಕಾರಣ: {{reason, presetReason}}',
    },
  },
  auditMessages: {
    serviceRequestReviewStarted: 'ಸೇವಾ ವಿನಂತಿಯ ಪರಿಶೀಲನೆ ಆರಂಭಿಸಿದರು',
    serviceRequestRejected: 'ಸೇವಾ ವಿನಂತಿ ತಿರಸ್ಕರಿಸಿದರು: {{reason, presetReason}}',
    ticketTransferred: '{{groupCode}} ಟಿಕೆಟ್ {{ticketNumber}} ಅನ್ನು {{recipientName}} ಅವರಿಗೆ ವರ್ಗಾಯಿಸಿದರು',
    pledgeReleased: '{{groupCode}} ಟಿಕೆಟ್ {{ticketNumber}} ಅಡಮಾನ ಬಿಡುಗಡೆ ಮಾಡಿದರು',
    numberChangeRequested: 'SIM ಕಳೆದ ಕಾರಣ ಕೊನೆಯಲ್ಲಿ {{phoneLastFour}} ಇರುವ ಸಂಖ್ಯೆಗೆ ಬದಲಾವಣೆ ಆರಂಭಿಸಿದರು',
    numberChanged: 'ಮೊಬೈಲ್ ಸಂಖ್ಯೆಯನ್ನು ಕೊನೆಯಲ್ಲಿ {{phoneLastFour}} ಇರುವ ಸಂಖ್ಯೆಗೆ ಬದಲಿಸಿದರು',
  },
};

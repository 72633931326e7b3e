export const groupImports = {
  title: 'ಗುಂಪು ಆಮದು',
  steps: {
    terms: 'ಹಂತ 1/3 · ಷರತ್ತುಗಳು',
    sheet: 'ಹಂತ 2/3 · ಶೀಟ್',
    preview: 'ಹಂತ 3/3 · ಪರಿಶೀಲನೆ',
  },
  terms: {
    introduction: 'ಈಗಾಗಲೇ ನಡೆಯುತ್ತಿರುವ ಗುಂಪಿಗಾಗಿ. ಚೀಟಿ ಒಪ್ಪಂದ ನೋಡಿ ಷರತ್ತುಗಳನ್ನು ತುಂಬಿ.',
    planNameHint: 'ಇದೇ ಷರತ್ತುಗಳ ಯೋಜನೆ ಇದ್ದರೆ, ಗುಂಪು ಅದಕ್ಕೆ ಸೇರುತ್ತದೆ.',
    startDateHint: 'ಮೊದಲ ಕಂತಿನ ಕೊನೆಯ ದಿನಾಂಕ.',
    edit: 'ಷರತ್ತು ಬದಲಿಸಿ',
  },
  sheet: {
    title: 'ಪ್ರತಿ ಟಿಕೆಟ್‌ಗೆ ಒಂದು ಸಾಲು',
    message: 'ಮಾದರಿ ಶೀಟ್ ತುಂಬಿ, ಅಥವಾ ಇದೇ ಶೀರ್ಷಿಕೆಗಳಿರುವ ನಿಮ್ಮ ಶೀಟ್ ಬಳಸಿ.',
    holderColumns: 'ಕಂಪನಿಯ ಟಿಕೆಟ್‌ಗೆ Foreman ಎಂದು ಬರೆಯಿರಿ. ಖಾಲಿ ಟಿಕೆಟ್‌ಗೆ ಹೆಸರು, ಮೊಬೈಲ್ ಬೇಡ.',
    prizeColumns: 'ಗೆದ್ದ ಟಿಕೆಟ್‌ಗಳಿಗೆ ಮಾತ್ರ: ತಿಂಗಳ ಸಂಖ್ಯೆ, ಸೋಡಿ, Yes ಅಥವಾ No.',
    paidColumn: 'ಟಿಕೆಟ್‌ಗೆ ಈವರೆಗೆ ಬಂದ ಒಟ್ಟು ಹಣ, ಡಿವಿಡೆಂಡ್ ಸೇರಿಸದೆ.',
    shareTemplate: 'ಮಾದರಿ ಶೀಟ್ ಹಂಚಿಕೊಳ್ಳಿ',
    choose: 'ಶೀಟ್ ಆರಿಸಿ',
    chooseAgain: 'ಮತ್ತೆ ಆರಿಸಿ',
    checking: 'ಪ್ರತಿ ಸಾಲನ್ನು ಪರಿಶೀಲಿಸುತ್ತಿದ್ದೇವೆ…',
  },
  problems: {
    title_one: '{{count}} ತಪ್ಪು ಸರಿಪಡಿಸಬೇಕು',
    title_other: '{{count}} ತಪ್ಪುಗಳನ್ನು ಸರಿಪಡಿಸಬೇಕು',
    message: 'ಏನೂ ಆಮದಾಗಿಲ್ಲ. ಶೀಟ್ ಸರಿಪಡಿಸಿ ಮತ್ತೆ ಆರಿಸಿ, ಅಥವಾ ಷರತ್ತು ಬದಲಿಸಿ.',
    missingTickets: 'ಸಾಲು ಇಲ್ಲದ ಟಿಕೆಟ್‌ಗಳು: {{numbers}}. ಖಾಲಿ ಟಿಕೆಟ್ ಸೇರಿ ಪ್ರತಿಯೊಂದಕ್ಕೂ ಸಾಲು ಸೇರಿಸಿ.',
    missingMonths: 'ವಿಜೇತರಿಲ್ಲದ ತಿಂಗಳುಗಳು: {{numbers}}. ಪ್ರತಿ ತಿಂಗಳನ್ನು ವಿಜೇತರ ಸಾಲಿನಲ್ಲಿ ಬರೆಯಿರಿ.',
    unlisted: 'ಇಲ್ಲಿ ತೋರಿಸದವು: ಇನ್ನೂ {{unlistedCount}}.',
  },
  preview: {
    nextInstalment: 'ಕಂತು {{monthNumber}} · {{dueDate, date}} ರೊಳಗೆ',
    ready: 'ತಪ್ಪು ಕಂಡಿಲ್ಲ. ಆಮದಿಗೆ ಮೊದಲು ಈ ಮೊತ್ತಗಳನ್ನು ನಿಮ್ಮ ಲೆಕ್ಕದೊಂದಿಗೆ ಹೋಲಿಸಿ.',
    overdue:
      'ಕಂತು {{monthNumber}} ಪಾವತಿಸದ ಎಲ್ಲರಿಗೂ ತಕ್ಷಣ ಅವಧಿ ಮೀರುತ್ತದೆ. ಆರಂಭದ ದಿನಾಂಕ ಸರಿಯೇ, ಶೀಟ್ ಹೊಸದೇ ನೋಡಿ.',
    existingPlan: 'ಈಗಿರುವ ಯೋಜನೆ',
    totalPaid: 'ಈವರೆಗಿನ ಪಾವತಿ',
    arrears: 'ಬಾಕಿ',
    advances: 'ಮುಂಗಡ ಪಾವತಿ',
    unpaidPrizes: 'ಕೊಡಬೇಕಾದ ಬಹುಮಾನ',
    months: 'ಹಿಂದಿನ ತಿಂಗಳುಗಳು',
    noMonths: 'ಇನ್ನೂ ಯಾವ ತಿಂಗಳೂ ಮುಗಿದಿಲ್ಲ',
    monthResult: 'ಸೋಡಿ {{discountPaise, rupees}} · ಡಿವಿಡೆಂಡ್ {{dividendPaise, rupees}}',
    prizeUnpaid: 'ಬಹುಮಾನ ಕೊಟ್ಟಿಲ್ಲ',
    ticketArrears: '{{amountPaise, rupees}} ಬಾಕಿ',
    ticketAdvance: '{{amountPaise, rupees}} ಮುಂಗಡ',
    action: 'ಆಮದು ಮಾಡಿ',
    question: '{{groupCode}} ಆಮದು ಮಾಡಬೇಕೇ?',
    effect:
      'ಟಿಕೆಟ್‌ಗಳು, ಹಿಂದಿನ ತಿಂಗಳುಗಳು, ಪಾವತಿಗಳು ಪಾಸ್‌ಬುಕ್‌ಗೆ ಸೇರುತ್ತವೆ. ಸದಸ್ಯರಿಗೆ ಸೂಚನೆ ಹೋಗದು. ಇದನ್ನು ಹಿಂಪಡೆಯಲಾಗದು.',
  },
  done: {
    title: '{{groupCode}} ಆಮದಾಗಿದೆ',
    message: 'ಸೈನ್ ಇನ್ ಮಾಡಿ KYC ಮುಗಿಸಲು ಸದಸ್ಯರಿಗೆ ಹೇಳಿ. ನೀವು ಹೆಸರು ಜೋಡಿಸಿದ ಮೇಲೆ ಟಿಕೆಟ್ ಕಾಣುತ್ತದೆ.',
    openGroup: 'ಗುಂಪು ನೋಡಿ',
  },
  queue: {
    title: 'ಜೋಡಿಸಬೇಕಾದ ಹೆಸರುಗಳು',
    subtitle: 'ಆಮದಾದ ಸದಸ್ಯರಲ್ಲಿ ಸೈನ್ ಇನ್ ಮಾಡಿದವರು',
    candidate: 'KYC ಹೆಸರು: {{candidateName}}',
    emptyTitle: 'ಜೋಡಿಸಲು ಹೆಸರುಗಳಿಲ್ಲ',
    emptyMessage: 'ಆಮದಾದ ಸದಸ್ಯರು ಸೈನ್ ಇನ್ ಮತ್ತು KYC ನಂತರ ಇಲ್ಲಿ ಕಾಣುತ್ತಾರೆ.',
  },
  match: {
    title: 'ಖಾತೆಗೆ ಜೋಡಣೆ',
    sheetName: 'ಶೀಟ್‌ನಲ್ಲಿರುವ ಹೆಸರು',
    accountName: 'ಈ ಸಂಖ್ಯೆಯಿಂದ ಸೈನ್ ಇನ್ ಮಾಡಿದವರು',
    states: {
      noAccount: 'ಈ ಸಂಖ್ಯೆಯಿಂದ ಇನ್ನೂ ಯಾರೂ ಸೈನ್ ಇನ್ ಮಾಡಿಲ್ಲ.',
      unverified: 'ಈ ಸಂಖ್ಯೆಯಿಂದ ಒಬ್ಬರು ಸೈನ್ ಇನ್ ಮಾಡಿದ್ದಾರೆ. ಅವರ KYC ದೃಢಪಟ್ಟ ಮೇಲೆ ಜೋಡಿಸಬಹುದು.',
      waiting: 'ಹೆಸರುಗಳನ್ನು ಹೋಲಿಸಿ. ಒಬ್ಬರೇ ಆಗಿದ್ದರೆ ಮಾತ್ರ ಜೋಡಿಸಿ.',
      dismissed: 'ಈ ಸಂಖ್ಯೆಯ ಖಾತೆ ಬೇರೆಯವರದು ಎಂದು ಗುರುತಿಸಲಾಗಿದೆ.',
    },
    action: 'ಜೋಡಿಸಿ',
    question: 'ಇಬ್ಬರೂ ಒಬ್ಬರೇನಾ?',
    effect:
      '{{holderName}} ಅವರ ಎಲ್ಲ ಟಿಕೆಟ್, ಪಾವತಿ, ಬಹುಮಾನ {{candidateName}} ಅವರ ಖಾತೆಗೆ ಹೋಗುತ್ತವೆ. ಇದನ್ನು ಹಿಂಪಡೆಯಲಾಗದು.',
    done: 'ಜೋಡಿಸಲಾಗಿದೆ',
    doneMessage: '{{name}} ಈಗ ಈ ಟಿಕೆಟ್‌ಗಳನ್ನು ಆ್ಯಪ್‌ನಲ್ಲಿ ನೋಡಬಹುದು.',
  },
  dismissal: {
    action: 'ಬೇರೆ ವ್ಯಕ್ತಿ',
    effect: '{{candidateName}} ಅವರಿಗೆ ಈ ಟಿಕೆಟ್‌ಗಳು ಕಾಣುವುದಿಲ್ಲ. {{holderName}} ಪರವಾಗಿ ಶಾಖೆಯೇ ನಿರ್ವಹಿಸುತ್ತದೆ.',
    done: 'ಬೇರೆ ವ್ಯಕ್ತಿ ಎಂದು ಗುರುತಿಸಲಾಗಿದೆ',
  },
  phone: {
    action: 'ಸಂಖ್ಯೆ ಸರಿಪಡಿಸಿ',
    effect: 'ಹೊಸ ಸಂಖ್ಯೆಯಿಂದ ಸೈನ್ ಇನ್ ಮಾಡುವವರಿಗೂ KYC ಮತ್ತು ಹೆಸರು ಜೋಡಣೆ ಬೇಕು.',
    done: 'ಸಂಖ್ಯೆ ಸರಿಪಡಿಸಲಾಗಿದೆ',
  },
  errors: {
    GROUP_IMPORT_NOT_STARTED: 'ನಡೆಯುತ್ತಿರುವ ಗುಂಪಿನ ಆರಂಭದ ದಿನಾಂಕ ಮುಂದಿನದಾಗಿರಲು ಸಾಧ್ಯವಿಲ್ಲ.',
    GROUP_IMPORT_REGISTRATION_TAKEN: 'ಈ ನೋಂದಣಿ ಸಂಖ್ಯೆ ಈಗಾಗಲೇ {{groupCode}} ಗುಂಪಿಗೆ ಇದೆ.',
    GROUP_IMPORT_NO_SUBSCRIBERS: 'ಈ ಶೀಟ್‌ನಲ್ಲಿ ಸದಸ್ಯರ ಹೆಸರಿಲ್ಲ. ತುಂಬಿ ಮತ್ತೆ ಆರಿಸಿ.',
    GROUP_IMPORT_SHEET_INVALID: 'ಈ ಶೀಟ್‌ನಲ್ಲಿ ತಪ್ಪುಗಳಿವೆ. ನೋಡಲು ಮತ್ತೆ ಆರಿಸಿ.',
    HOLDER_CANDIDATE_INELIGIBLE: 'ಖಾತೆಗೆ ಇದೇ ಸಂಖ್ಯೆ ಮತ್ತು ದೃಢೀಕರಿಸಿದ KYC ಇರಬೇಕು.',
    CELL_ABOVE_MEMBER_COUNT:
      'ಸಾಲು {{rowNumber}}, {{column}}: “{{value}}” ಹೆಚ್ಚಾಗಿದೆ. ಈ ಗುಂಪಿನಲ್ಲಿ {{memberCount}} ಟಿಕೆಟ್ ಮತ್ತು ತಿಂಗಳುಗಳಿವೆ.',
    CELL_ABOVE_CHIT_VALUE:
      'ಸಾಲು {{rowNumber}}, {{column}}: “{{value}}” ಚೀಟಿ ಮೊತ್ತ {{chitValuePaise, rupees}} ಮೀರಿದೆ.',
    CELL_HOLDER_MISSING:
      'ಸಾಲು {{rowNumber}}, {{column}}: ಖಾಲಿ ಟಿಕೆಟ್‌ಗೆ ಬಹುಮಾನ, ಪಾವತಿ ಇರದು. ಸದಸ್ಯರ ಹೆಸರು ಬರೆಯಿರಿ.',
    CELL_MONTH_IN_FUTURE:
      'ಸಾಲು {{rowNumber}}, {{column}}: ತಿಂಗಳು {{value}} ಇನ್ನೂ ಬಂದಿಲ್ಲ. ಇದನ್ನೂ ಆರಂಭದ ದಿನಾಂಕವನ್ನೂ ನೋಡಿ.',
    CELL_DISCOUNT_OUT_OF_RANGE:
      'ಸಾಲು {{rowNumber}}, {{column}}: “{{value}}” ಕಮಿಷನ್ ಸೇರಿ {{commissionPaise, rupees}} ರಿಂದ {{capPaise, rupees}} ವರೆಗೆ ಇರಬೇಕು.',
    CELL_LAST_MONTH_DISCOUNT:
      'ಸಾಲು {{rowNumber}}, {{column}}: ಕೊನೆಯ ತಿಂಗಳ ಸೋಡಿ ಕಮಿಷನ್‌ಗೆ ಸಮ: {{commissionPaise, rupees}}.',
    CELL_FOREMAN_EXPECTED:
      'ಸಾಲು {{rowNumber}}, {{column}}: ಷರತ್ತಿನಂತೆ ಟಿಕೆಟ್ 1 ಕಂಪನಿಯದು. Foreman ಎಂದು ಬರೆಯಿರಿ, ಅಥವಾ ಷರತ್ತು ಬದಲಿಸಿ.',
    CELL_FOREMAN_UNEXPECTED:
      'ಸಾಲು {{rowNumber}}, {{column}}: ಷರತ್ತಿನಂತೆ ಇದು ಕಂಪನಿಯ ಟಿಕೆಟ್ ಅಲ್ಲ. ಖಾಲಿ ಬಿಡಿ, ಅಥವಾ ಷರತ್ತು ಬದಲಿಸಿ.',
    CELL_FOREMAN_MONTH_MISMATCH:
      'ಸಾಲು {{rowNumber}}, {{column}}: ಷರತ್ತಿನಂತೆ ತಿಂಗಳು {{foremanMonthNumber}} ಕಂಪನಿಯ ಟಿಕೆಟ್ 1ರದು. ಇದನ್ನು ಅಥವಾ ಷರತ್ತನ್ನು ಸರಿಪಡಿಸಿ.',
    CELL_FOREMAN_MONTH_UNDECLARED:
      'ಸಾಲು {{rowNumber}}, {{column}}: ಇದು ಕಮಿಷನ್‌ಗಿಂತ ಕಡಿಮೆ. ಕಂಪನಿಯ ತಿಂಗಳಾದರೆ ಟಿಕೆಟ್ 1 ಬಳಸಿ, ಆ ತಿಂಗಳನ್ನು ಷರತ್ತುಗಳಲ್ಲಿ ಬರೆಯಿರಿ.',
    CELL_FOREMAN_DISCOUNT: 'ಸಾಲು {{rowNumber}}, {{column}}: ಕಂಪನಿಯ ತಿಂಗಳಿಗೆ ಸೋಡಿ ಇಲ್ಲ. 0 ಬರೆಯಿರಿ.',
  },
  alertMessages: {
    importedTicketMatched: {
      title: 'ನಿಮ್ಮ {{planName}} ಚೀಟಿ ಈಗ ಆ್ಯಪ್‌ನಲ್ಲಿದೆ',
      body: '{{groupCode}} ಗುಂಪಿನ ಟಿಕೆಟ್ {{ticketNumber}} ಮತ್ತು ಈವರೆಗಿನ ನಿಮ್ಮ ಪಾವತಿ ನೋಡಿ.',
    },
  },
  auditMessages: {
    groupImported: '{{groupCode}} ಗುಂಪನ್ನು ಆಮದು ಮಾಡಿದರು, ಈವರೆಗಿನ ಪಾವತಿ {{amountPaise, rupees}}',
    holderMatched: 'ಆಮದಾದ {{holderName}} ಹೆಸರನ್ನು {{candidateName}} ಖಾತೆಗೆ ಜೋಡಿಸಿದರು',
    holderMatchDismissed: '{{holderName}} ಮತ್ತು {{candidateName}} ಬೇರೆ ವ್ಯಕ್ತಿಗಳೆಂದು ಗುರುತಿಸಿದರು',
    holderPhoneCorrected: 'ಆಮದಾದ {{previousPhone}} ಸಂಖ್ಯೆಯನ್ನು {{phone}} ಎಂದು ಸರಿಪಡಿಸಿದರು',
  },
};

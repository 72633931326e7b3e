export const auctions = {
  bannerTitle: '{{planName}} ಹರಾಜು',
  enter: 'ಪ್ರವೇಶಿಸಿ',
  planTitle: '{{planName}} {{chitValuePaise, lakhs}}',
  groupMonth: '{{groupCode}} · ತಿಂಗಳು {{monthNumber}}',
  timing: {
    start: {
      countdown: '{{instant, time}} · ಆರಂಭಕ್ಕೆ ಇನ್ನೂ {{countdown}}',
      reached: 'ಈಗ ಆರಂಭವಾಗುತ್ತಿದೆ',
    },
    end: {
      countdown: 'ಮುಗಿಯಲು ಇನ್ನೂ {{countdown}}',
      reached: 'ಕೊನೆಯ ಬಿಡ್‌ಗಳು',
    },
    date: '{{startsAt, weekdayDate}}, {{startsAt, time}}',
    suspended: 'ಹೊಸ ದಿನಾಂಕ ಬರಬೇಕಿದೆ',
    ended: 'ಮುಗಿಯಿತು: {{endsAt, dateTime}}',
  },
  empty: {
    live: {
      title: 'ಈಗ ಹರಾಜು ನಡೆಯುತ್ತಿಲ್ಲ',
      message: 'ನಿಮ್ಮ ಹರಾಜು ಆರಂಭವಾದಾಗ ತಿಳಿಸುತ್ತೇವೆ.',
    },
    upcoming: {
      title: 'ಮುಂಬರುವ ಹರಾಜುಗಳಿಲ್ಲ',
      message: 'ದಿನಾಂಕ ನಿಗದಿಯಾದಾಗ ನಿಮ್ಮ ಮುಂದಿನ ಹರಾಜು ಇಲ್ಲಿ ಕಾಣುತ್ತದೆ. ಚೀಟಿಯ ಕೊನೆಯ ತಿಂಗಳಲ್ಲಿ ಹರಾಜು ಇಲ್ಲ.',
    },
    closed: {
      title: 'ಇನ್ನೂ ಫಲಿತಾಂಶಗಳಿಲ್ಲ',
      message: 'ಪ್ರತಿ ಹರಾಜಿನ ವಿಜೇತರು ಮತ್ತು ಡಿವಿಡೆಂಡ್ ವಿವರ ಇಲ್ಲಿ ಕಾಣುತ್ತದೆ.',
    },
  },
  seeUpcoming: 'ಮುಂಬರುವ ಹರಾಜುಗಳನ್ನು ನೋಡಿ',
  topDiscount: 'ಅತಿ ಹೆಚ್ಚು ಸೋಡಿ',
  noBids: 'ಇನ್ನೂ ಬಿಡ್ ಇಲ್ಲ',
  chitValue: 'ಚೀಟಿ ಮೊತ್ತ',
  prize: 'ಬಹುಮಾನದ ಮೊತ್ತ',
  dividendEach: 'ತಲಾ ಡಿವಿಡೆಂಡ್',
  youWon: 'ನೀವು ಗೆದ್ದಿರಿ',
  advanceBidUpTo: '{{maximumDiscountPaise, rupees}} ವರೆಗೆ ಮುಂಗಡ ಬಿಡ್',
  eligibility: {
    eligible: 'ಟಿಕೆಟ್ {{ticketNumber}}: ಬಿಡ್ ಮಾಡಬಹುದು',
    willBeOverdue: 'ಟಿಕೆಟ್ {{ticketNumber}}: ಹರಾಜಿಗೆ ಮೊದಲು ಪಾವತಿಸಿ',
    paymentPending: 'ಟಿಕೆಟ್ {{ticketNumber}}: ಪಾವತಿ ಪರಿಶೀಲನೆಯಲ್ಲಿ',
    TICKET_OVERDUE: 'ಟಿಕೆಟ್ {{ticketNumber}}: ಬಿಡ್ ಮಾಡಲು ಪಾವತಿಸಿ',
    TICKET_PLEDGED: 'ಟಿಕೆಟ್ {{ticketNumber}} ಅಡಮಾನದಲ್ಲಿದೆ',
    TICKET_PRIZED: 'ಟಿಕೆಟ್ {{ticketNumber}} ಈಗಾಗಲೇ ಗೆದ್ದಿದೆ',
  },
};

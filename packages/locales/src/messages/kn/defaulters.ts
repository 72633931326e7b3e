export const defaulters = {
  title: 'ಸುಸ್ತಿದಾರರು',
  arrears: 'ಬಾಕಿ',
  emptyTitle: 'ಇಲ್ಲಿ ಸುಸ್ತಿದಾರರಿಲ್ಲ',
  emptyMessage: 'ಕಂತು 5 ದಿನಕ್ಕಿಂತ ಹೆಚ್ಚು ತಡವಾದರೆ ಟಿಕೆಟ್ ಇಲ್ಲಿ ಕಾಣುತ್ತದೆ.',
  total_one: '{{count}} ಟಿಕೆಟ್‌ನ ಬಾಕಿ',
  total_other: '{{count}} ಟಿಕೆಟ್‌ಗಳ ಬಾಕಿ',
  ageBand: {
    UpTo30: '6–30 ದಿನ',
    UpTo60: '31–60 ದಿನ',
    UpTo90: '61–90 ದಿನ',
    Over90: '90 ದಿನ ಮೀರಿದ್ದು',
  },
  age: '{{ageDays}} ದಿನ ತಡ',
  stage: {
    NotOverdue: 'ಬಾಕಿ ಇಲ್ಲ',
    Prized: 'ಗೆದ್ದಿದ್ದಾರೆ; ತೆಗೆಯಲಾಗದು',
    Pledged: 'ಅಡಮಾನದಲ್ಲಿದೆ; ತೆಗೆಯಲಾಗದು',
    NoticeNeeded: 'ಇನ್ನೂ ನೋಟಿಸ್ ಕಳುಹಿಸಿಲ್ಲ',
    NoticeRunning: 'ನೋಟಿಸ್ ಕಳುಹಿಸಲಾಗಿದೆ',
    Removable: 'ನೋಟಿಸ್ ಅವಧಿ ಮುಗಿದಿದೆ: ತೆಗೆಯಬಹುದು',
    Removed: 'ಸದಸ್ಯರನ್ನು ತೆಗೆಯಲಾಗಿದೆ',
  },
  reminder:
    'ನಮಸ್ಕಾರ {{userName}}, ನಿಮ್ಮ {{groupCode}} ಚೀಟಿಯ ಟಿಕೆಟ್ {{ticketNumber}} ಮೇಲೆ {{overduePaise, rupees}} ಬಾಕಿ ಇದೆ. ದಯವಿಟ್ಟು ಆ್ಯಪ್‌ನಲ್ಲಿ ಅಥವಾ ಶಾಖೆಯಲ್ಲಿ ಪಾವತಿಸಿ.',
  paymentToConfirm: 'ಪಾವತಿ ಖಚಿತಪಡಿಸಬೇಕು',
  pendingPayment: 'ಈ ಟಿಕೆಟ್‌ನ ಒಂದು ಪಾವತಿ ಪರಿಶೀಲನೆಯಲ್ಲಿದೆ. ಮೊದಲು ಅದನ್ನು ನೋಡಿ.',
  guarantorPayment: 'ಇವರ ಪಾವತಿ ದಾಖಲಿಸಿ',
  notice: {
    send: 'ನೋಟಿಸ್ ಕಳುಹಿಸಿ',
    effect: 'ಬಾಕಿ ಪಾವತಿಸಿ ಟಿಕೆಟ್ ಉಳಿಸಿಕೊಳ್ಳಲು ಸದಸ್ಯರಿಗೆ 7 ದಿನ ಸಿಗುತ್ತದೆ.',
    delivery: 'ನೋಟಿಸ್ ಆ್ಯಪ್‌ನಲ್ಲಿ ತಲುಪುತ್ತದೆ. ಆ್ಯಪ್ ಬಳಸದವರಿಗೆ ಲಿಖಿತ ಪ್ರತಿ ನೀಡಿ.',
    sentOn: 'ನೋಟಿಸ್ ಕಳುಹಿಸಿದ್ದು {{removalNoticeAt, date}}',
    deadline: 'ಪಾವತಿಸಲು ಕೊನೆಯ ದಿನ: {{deadlineDate, date}}',
  },
  removal: {
    title: 'ತೆಗೆದುಹಾಕುವುದು',
    confirmTitle: '{{userName}} ಅವರನ್ನು ತೆಗೆಯಬೇಕೇ?',
    effect:
      'ಟಿಕೆಟ್ ಖಾಲಿಯಾಗುತ್ತದೆ; ಡಿವಿಡೆಂಡ್ ಮುಂದಿನವರಿಗೆ ಹೋಗುತ್ತದೆ. ಬೇರೆಯವರು ಪಡೆದಾಗ ಅಥವಾ ಚೀಟಿ ಮುಗಿದಾಗ ಮರುಪಾವತಿ ಮಾಡಬೇಕು. ಇದನ್ನು ಹಿಂಪಡೆಯಲಾಗದು.',
    feeHint: 'ಗರಿಷ್ಠ {{maxPaise, rupees}}. ಕಡಿಮೆ ಮಾಡಬಹುದು.',
    vacated: 'ಹೊಸ ಸದಸ್ಯರಿಗಾಗಿ ಟಿಕೆಟ್ {{removedAt, date}} ರಂದು ಖಾಲಿಯಾಯಿತು.',
    viewRefund: 'ಮರುಪಾವತಿ ನೋಡಿ',
  },
  errors: {
    REMOVAL_WITHOUT_ARREARS: 'ಈ ಟಿಕೆಟ್‌ಗೆ ಬಾಕಿ ಇಲ್ಲ.',
    REMOVAL_OF_PRIZED_TICKET: 'ಗೆದ್ದ ಟಿಕೆಟ್ ತೆಗೆಯಲಾಗದು. ಸದಸ್ಯರಿಂದ ಅಥವಾ ಜಾಮೀನುದಾರರಿಂದ ವಸೂಲಿ ಮಾಡಿ.',
    REMOVAL_OF_PLEDGED_TICKET: 'ಈ ಟಿಕೆಟ್ ಒಂದು ಬಹುಮಾನಕ್ಕೆ ಜಾಮೀನು; ತೆಗೆಯಲಾಗದು.',
    REMOVAL_BEFORE_NOTICE_END: 'ನೋಟಿಸ್ ನಂತರ 7 ದಿನ ಕಳೆದ ಮೇಲೆಯೇ ತೆಗೆಯಬಹುದು.',
    REMOVAL_FEE_TOO_LARGE: 'ಶುಲ್ಕ {{maximumPaise, rupees}} ಮೀರುವಂತಿಲ್ಲ.',
  },
  alertMessages: {
    removalNoticeSent: {
      title: '{{groupCode}}: ತೆಗೆದುಹಾಕುವ ನೋಟಿಸ್',
      body: 'ಟಿಕೆಟ್ {{ticketNumber}} ಮೇಲೆ {{overduePaise, rupees}} ಬಾಕಿ ಇದೆ. ಉಳಿಸಿಕೊಳ್ಳಲು {{deadlineDate, date}} ರೊಳಗೆ ಪಾವತಿಸಿ.',
    },
    subscriberRemoved: {
      title: 'ನಿಮ್ಮನ್ನು {{groupCode}} ಗುಂಪಿನಿಂದ ತೆಗೆಯಲಾಗಿದೆ',
      body: 'ನೋಟಿಸ್ ನಂತರವೂ ಟಿಕೆಟ್ {{ticketNumber}} ಬಾಕಿ ತೀರಲಿಲ್ಲ. {{feePaise, rupees}} ಶುಲ್ಕ ಕಳೆದು ನಿಮಗೆ ಸಿಗುವ ಮರುಪಾವತಿ {{refundPaise, rupees}}.',
    },
  },
  auditMessages: {
    removalNoticeSent: 'ಟಿಕೆಟ್ {{ticketNumber}} ಗೆ ತೆಗೆದುಹಾಕುವ ನೋಟಿಸ್ ಕಳುಹಿಸಿದರು',
    subscriberRemoved: 'ಟಿಕೆಟ್ {{ticketNumber}} ಸದಸ್ಯರನ್ನು {{feePaise, rupees}} ಶುಲ್ಕದೊಂದಿಗೆ ತೆಗೆದರು',
  },
};

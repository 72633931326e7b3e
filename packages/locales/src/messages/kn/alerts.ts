export const alerts = {
  title: 'ಸೂಚನೆಗಳು',
  unread: 'ಹೊಸದು',
  markAllRead: 'ಎಲ್ಲವನ್ನೂ ಓದಿದ್ದೇನೆ',
  settings: 'ಸೂಚನೆ ಸೆಟ್ಟಿಂಗ್ಸ್',
  todayAt: 'ಇಂದು, {{createdAt, time}}',
  empty: {
    title: 'ಇನ್ನೂ ಸೂಚನೆಗಳಿಲ್ಲ',
    message: 'ಕಂತಿನ ದಿನಾಂಕಗಳು, ಹರಾಜಿನ ಫಲಿತಾಂಶಗಳು, ರಸೀದಿಗಳು ಇಲ್ಲಿ ಕಾಣುತ್ತವೆ.',
  },
  unknown: {
    title: 'ನಿಮ್ಮ ಖಾತೆಯಲ್ಲಿ ಹೊಸ ಮಾಹಿತಿ',
    body: 'ಇದನ್ನು ಓದಲು ಆ್ಯಪ್ ಅಪ್‌ಡೇಟ್ ಮಾಡಿ.',
  },
  prompt: {
    title: 'ಕಂತು, ಹರಾಜು ಯಾವುದೂ ತಪ್ಪದಿರಲಿ',
    message: 'ಸೂಚನೆಗಳಿಗೆ ಅನುಮತಿ ನೀಡಿದರೆ ಸಮಯಕ್ಕೆ ತಿಳಿಸುತ್ತೇವೆ.',
    allow: 'ಆನ್ ಮಾಡಿ',
    postpone: 'ಈಗ ಬೇಡ',
  },
  reminder: {
    dueTomorrow: 'ನಾಳೆ {{amountPaise, rupees}} ಪಾವತಿಸಬೇಕು',
    dueToday: 'ಇಂದಿನ {{amountPaise, rupees}} ಪಾವತಿಸಿದಿರಾ?',
    graceEndsTomorrow: 'ನಾಳೆಯೊಳಗೆ {{amountPaise, rupees}} ಪಾವತಿಸದಿದ್ದರೆ ಅವಧಿ ಮೀರುತ್ತದೆ',
    body: '{{planName}}, ಟಿಕೆಟ್ {{ticketNumber}}. ಈಗಾಗಲೇ ಪಾವತಿಸಿದ್ದರೆ ಇದನ್ನು ಬಿಟ್ಟುಬಿಡಿ.',
  },
  alertMessages: {
    instalmentDueSoon: {
      title: '{{dueDate, shortDate}} ರಂದು {{amountPaise, rupees}} ಪಾವತಿಸಬೇಕು',
      body: '{{planName}}, ಟಿಕೆಟ್ {{ticketNumber}} ಕಂತನ್ನು ಈಗಲೇ ಪಾವತಿಸಬಹುದು.',
    },
    instalmentDueToday: {
      title: 'ಇಂದು {{amountPaise, rupees}} ಪಾವತಿಸಬೇಕು',
      body: '{{planName}}, ಟಿಕೆಟ್ {{ticketNumber}} ಕಂತನ್ನು ಪಾವತಿಸಿ.',
    },
    instalmentOverdue: {
      title: 'ಅವಧಿ ಮೀರಿದೆ: {{amountPaise, rupees}} ಪಾವತಿಸಿ',
      body: '{{planName}}, ಟಿಕೆಟ್ {{ticketNumber}} ಕಂತು {{dueDate, shortDate}} ರಿಂದ ಬಾಕಿ ಇದೆ.',
    },
  },
};

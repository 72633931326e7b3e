export const dashboard = {
  greeting: {
    welcome: 'ಸ್ವಾಗತ',
    morning: 'ಶುಭೋದಯ',
    afternoon: 'ನಮಸ್ಕಾರ',
    evening: 'ಶುಭ ಸಂಜೆ',
  },
  alerts: 'ಸೂಚನೆಗಳು, ಓದದವು {{unreadAlertCount}}',
  totalSavings: 'ಒಟ್ಟು ಉಳಿತಾಯ',
  invested: 'ಹೂಡಿಕೆ',
  dividendsEarned: 'ಬಂದ ಡಿವಿಡೆಂಡ್',
  support: 'ಸಹಾಯ',
  branches: 'ಶಾಖೆಗಳು',
  getReady: 'ಸೇರಲು ಸಿದ್ಧರಾಗಿ',
  rooted: {
    title: 'ಈ ಫೋನ್‌ನಲ್ಲಿ ಪಾವತಿ ಅಥವಾ ಬಿಡ್ ಮಾಡಲಾಗದು',
    message: 'ಇದು ರೂಟ್ ಆದಂತಿದೆ. ಶಾಖೆಯಲ್ಲಿ ಪಾವತಿಸಿ. ಬಿಡ್ ಮಾಡಲು ಹರಾಜಿಗೆ ಮೊದಲು ಸಹಿ ಮಾಡಿದ ಪತ್ರವನ್ನು ಶಾಖೆಗೆ ಕೊಡಿ.',
  },
  payments: {
    overdue: '{{amountPaise, rupees}} ಅವಧಿ ಮೀರಿದೆ',
    dueToday: '{{amountPaise, rupees}} ಇಂದು ಪಾವತಿಸಬೇಕು',
    dueOn: '{{dueDate, shortDate}} ಒಳಗೆ {{amountPaise, rupees}}',
    upcoming: '{{dueDate, shortDate}} ರಂದು {{amountPaise, rupees}} ವರೆಗೆ',
    active: 'ಚಾಲ್ತಿ',
    joining: 'ಸೇರಲು',
  },
  suretyPending: 'ನೀವು ಗೆದ್ದಿರಿ. ಮುಂದಿನ ಹಂತ ನೋಡಿ',
  payouts: {
    title: 'ನಿಮಗೆ ಬರಬೇಕಾದ ಹಣ',
    prize: '{{amountPaise, rupees}} ಬಹುಮಾನ, GST ಕಳೆಯುವ ಮೊದಲು',
    refund: '{{amountPaise, rupees}} ಮರುಪಾವತಿ',
  },
};

export const refunds = {
  title: 'ಮರುಪಾವತಿಗಳು',
  emptyTitle: 'ಇಲ್ಲಿ ಮರುಪಾವತಿ ಇಲ್ಲ',
  emptyMessage: 'ಸದಸ್ಯತ್ವ ರದ್ದು, ರದ್ದಾದ ಗುಂಪು, ಹೆಚ್ಚುವರಿ ಪಾವತಿಯಿಂದ ಮರುಪಾವತಿ ಬರುತ್ತದೆ.',
  state: {
    Due: 'ಪಾವತಿಸಬೇಕು',
    Deferred: 'ಇನ್ನೂ ಸಮಯವಾಗಿಲ್ಲ',
    Paid: 'ಮರುಪಾವತಿಯಾಗಿದೆ',
  },
  cause: {
    UnappliedPayment: 'ಟಿಕೆಟ್‌ಗೆ ಜಮೆಯಾಗದ ಪಾವತಿ',
    CancelledGroup: 'ಗುಂಪು ರದ್ದಾಗಿದೆ',
    Removal: 'ಗುಂಪಿನಿಂದ ತೆಗೆಯಲಾಗಿದೆ',
    Excess: 'ಹೆಚ್ಚು ಪಾವತಿಸಿದ್ದು',
  },
  amountPaid: 'ಪಾವತಿಸಿದ ಮೊತ್ತ',
  removalFee: 'ತೆಗೆದುಹಾಕುವ ಶುಲ್ಕ',
  ticketVacant: 'ಟಿಕೆಟ್ ಇನ್ನೂ ಖಾಲಿ ಇದೆ',
  dueSince: '{{dueAt, date}} ರಿಂದ ಬರಬೇಕಿದೆ',
  deletedPayee: 'ಇವರು ಆ್ಯಪ್ ತೊರೆದಿದ್ದಾರೆ. ಹಣ ಬಂದ ಖಾತೆಗೇ ಮರಳಿ ಕಳುಹಿಸಿ.',
  record: 'ಮರುಪಾವತಿ ದಾಖಲಿಸಿ',
  done: 'ಮರುಪಾವತಿ ದಾಖಲಾಗಿದೆ',
  voucher: 'ಮರುಪಾವತಿ ವೋಚರ್',
  errors: {
    REFUND_NOT_DUE: 'ಟಿಕೆಟ್ ಬೇರೆಯವರು ಪಡೆದಾಗ ಅಥವಾ ಚೀಟಿ ಮುಗಿದಾಗ ಈ ಮರುಪಾವತಿ ಸಿಗುತ್ತದೆ.',
  },
  alertMessages: {
    refundPaid: {
      title: 'ನಿಮಗೆ ಮರುಪಾವತಿ ಆಗಿದೆ',
      body: '{{groupCode}} ಚೀಟಿಯ {{amountPaise, rupees}} ನಿಮ್ಮ ಬ್ಯಾಂಕ್ ಖಾತೆಗೆ ಕಳುಹಿಸಲಾಗಿದೆ.',
    },
  },
  auditMessages: {
    refundPaid: '{{amountPaise, rupees}} ಮರುಪಾವತಿ ಮಾಡಿದರು',
  },
};

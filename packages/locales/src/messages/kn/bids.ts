export const bids = {
  errors: {
    BID_NOT_WHOLE_RUPEES: 'ಪೈಸೆ ಇಲ್ಲದೆ ಪೂರ್ಣ ರೂಪಾಯಿಗಳಲ್ಲಿ ಬಿಡ್ ಮಾಡಿ.',
    BID_BELOW_COMMISSION: 'ಕನಿಷ್ಠ ಬಿಡ್ {{minimumBidPaise, rupees}}.',
    BID_STEP_TOO_SMALL: 'ಕನಿಷ್ಠ ₹500 ಹೆಚ್ಚಿಸಿ',
    BID_ABOVE_CAP: 'ಸೋಡಿ ಗರಿಷ್ಠ ಮಿತಿ {{capPaise, rupees}} ಮೀರುವಂತಿಲ್ಲ.',
    BID_CAP_ALREADY_PLACED: 'ಈ ಟಿಕೆಟ್‌ನಿಂದ ಈಗಾಗಲೇ ಗರಿಷ್ಠ ಮಿತಿಗೆ ಬಿಡ್ ಆಗಿದೆ.',
    TICKET_PRIZED: 'ಈ ಟಿಕೆಟ್ ಈಗಾಗಲೇ ಗೆದ್ದಿದೆ, ಮತ್ತೆ ಬಿಡ್ ಮಾಡಲಾಗದು.',
    TICKET_OVERDUE: 'ಈ ಟಿಕೆಟ್‌ನ ಕಂತಿನ ಅವಧಿ ಮೀರಿದೆ. ಬಿಡ್ ಮಾಡಲು ಅದನ್ನು ಪಾವತಿಸಿ.',
    TICKET_PLEDGED: 'ಈ ಟಿಕೆಟ್ ಜಾಮೀನಾಗಿ ಅಡಮಾನದಲ್ಲಿದೆ, ಹಾಗಾಗಿ ಬಿಡ್ ಮಾಡಲಾಗದು.',
    AUCTION_NOT_OPEN: 'ಈ ಹರಾಜಿನಲ್ಲಿ ಈಗ ಬಿಡ್ ಮಾಡಲಾಗದು.',
    AUCTION_ENDED: 'ಈ ಹರಾಜು ಮುಗಿದಿದೆ.',
    ADVANCE_BID_NOT_STEP_MULTIPLE: '₹500ರ ಗುಣಕ ಅಥವಾ ಗರಿಷ್ಠ ಮಿತಿ {{capPaise, rupees}} ಆಯ್ಕೆಮಾಡಿ.',
    ADVANCE_BID_BELOW_TOP: 'ಹಿಂದಿನ ಬಿಡ್‌ಗಳು ಮಾನ್ಯವಾಗಿವೆ. {{minimumBidPaise, rupees}} ಅಥವಾ ಹೆಚ್ಚು ಆಯ್ಕೆಮಾಡಿ.',
    ADVANCE_BIDS_CLOSED: 'ಹರಾಜು ಆರಂಭವಾಗಿದೆ, ಇನ್ನು ಮುಂಗಡ ಬಿಡ್ ಬದಲಿಸಲಾಗದು.',
    TICKET_HAS_PENDING_PAYMENT: 'ಈ ಟಿಕೆಟ್‌ನ ಒಂದು ಪಾವತಿ ಪರಿಶೀಲನೆಯಲ್ಲಿದೆ. ಅದು ಮುಗಿದ ಮೇಲೆ ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ.',
    TICKET_HAS_UNSETTLED_BID: 'ಈ ಟಿಕೆಟ್‌ನ ಬಿಡ್ ಒಂದು ಹರಾಜಿನಲ್ಲಿದೆ. ಫಲಿತಾಂಶದ ನಂತರ ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ.',
    OPERATOR_HOLDS_TICKET: 'ಈ ಗುಂಪಿನಲ್ಲಿ ನಿಮ್ಮ ಟಿಕೆಟ್ ಇದೆ, ಹಾಗಾಗಿ ಇದನ್ನು ಬೇರೆ ಆಪರೇಟರ್ ಮಾಡಬೇಕು.',
  },
  alertMessages: {
    advanceBidEntered: {
      title: 'ಶಾಖೆ ನಿಮ್ಮ ಮುಂಗಡ ಬಿಡ್ ದಾಖಲಿಸಿದೆ',
      body: '{{groupCode}}, ತಿಂಗಳು {{monthNumber}}ರಲ್ಲಿ ಟಿಕೆಟ್ {{ticketNumber}} ಪರವಾಗಿ {{maximumDiscountPaise, rupees}} ವರೆಗೆ ಬಿಡ್ ಆಗುತ್ತದೆ. ಹರಾಜು ಆರಂಭವಾಗುವವರೆಗೆ ಇದನ್ನು ಬದಲಿಸಬಹುದು ಅಥವಾ ಹಿಂಪಡೆಯಬಹುದು.',
    },
  },
  auditMessages: {
    advanceBidEntered:
      '{{groupCode}}, ತಿಂಗಳು {{monthNumber}}: ಟಿಕೆಟ್ {{ticketNumber}}ಕ್ಕೆ ಲಿಖಿತ ಅನುಮತಿಯ ಮೇರೆಗೆ ಮುಂಗಡ ಬಿಡ್ ದಾಖಲಿಸಿದರು',
  },
};

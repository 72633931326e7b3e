export const refunds = {
  title: 'திருப்பித் தரும் தொகைகள்',
  emptyTitle: 'இங்கே எதுவும் இல்லை',
  emptyMessage: 'நீக்கம், ரத்தான குழு, கூடுதலாக வந்த பணம் ஆகியவை இங்கே வரும்.',
  state: {
    Due: 'தர வேண்டியது',
    Deferred: 'பின்னர் தர வேண்டியது',
    Paid: 'திருப்பித் தந்தது',
  },
  cause: {
    UnappliedPayment: 'டிக்கெட்டில் வரவாகாத பணம்',
    CancelledGroup: 'குழு ரத்தானது',
    Removal: 'குழுவிலிருந்து நீக்கம்',
    Excess: 'கூடுதலாகச் செலுத்தியது',
  },
  amountPaid: 'செலுத்திய தொகை',
  removalFee: 'நீக்கக் கட்டணம்',
  ticketVacant: 'டிக்கெட் இன்னும் காலி',
  dueSince: '{{dueAt, date}} முதல் வர வேண்டியது',
  deletedPayee: 'இவர் செயலியிலிருந்து விலகிவிட்டார். பணம் வந்த கணக்குக்கே திருப்பி அனுப்புங்கள்.',
  record: 'தந்ததைப் பதியுங்கள்',
  done: 'திருப்பித் தந்தது பதிவானது',
  voucher: 'பணம் திருப்பிய வவுச்சர்',
  errors: {
    REFUND_NOT_DUE: 'டிக்கெட்டில் வேறொருவர் சேர்ந்ததும் அல்லது சீட்டு முடிந்ததும் இது தரப்படும்.',
  },
  alertMessages: {
    refundPaid: {
      title: 'உங்கள் பணம் திருப்பித் தரப்பட்டது',
      body: '{{groupCode}} சீட்டின் {{amountPaise, rupees}} உங்கள் வங்கிக் கணக்குக்கு அனுப்பப்பட்டது.',
    },
  },
  auditMessages: {
    refundPaid: '{{amountPaise, rupees}} திருப்பித் தந்தார்',
  },
};

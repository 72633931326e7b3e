export const bids = {
  errors: {
    BID_NOT_WHOLE_RUPEES: 'பைசா இல்லாமல் முழு ரூபாயில் ஏலம் கேளுங்கள்.',
    BID_BELOW_COMMISSION: 'குறைந்தபட்ச ஏலக் கேள்வி {{minimumBidPaise, rupees}}.',
    BID_STEP_TOO_SMALL: 'குறைந்தது ₹500 கூட்டுங்கள்',
    BID_ABOVE_CAP: 'தள்ளு, உச்ச வரம்பான {{capPaise, rupees}}-ஐத் தாண்டக் கூடாது.',
    BID_CAP_ALREADY_PLACED: 'இந்த டிக்கெட்டில் ஏற்கெனவே உச்ச வரம்பு கேட்கப்பட்டது.',
    TICKET_PRIZED: 'இந்த டிக்கெட் ஏற்கெனவே சீட்டு எடுத்துவிட்டது. மீண்டும் ஏலம் கேட்க முடியாது.',
    TICKET_OVERDUE: 'இந்த டிக்கெட்டின் தவணை கெடு தாண்டியது. ஏலம் கேட்க அதைச் செலுத்துங்கள்.',
    TICKET_PLEDGED: 'இந்த டிக்கெட் ஜாமீனாக அடமானத்தில் உள்ளதால் ஏலம் கேட்க முடியாது.',
    AUCTION_NOT_OPEN: 'இந்த ஏலத்தில் இப்போது கேட்க முடியாது.',
    AUCTION_ENDED: 'இந்த ஏலம் முடிந்துவிட்டது.',
    ADVANCE_BID_NOT_STEP_MULTIPLE:
      '₹500-இன் மடங்கு அல்லது உச்ச வரம்பான {{capPaise, rupees}}-ஐத் தேர்ந்தெடுங்கள்.',
    ADVANCE_BID_BELOW_TOP:
      'முந்தைய ஏலக் கேள்விகள் செல்லும். {{minimumBidPaise, rupees}} அல்லது அதற்கு மேல் தேர்ந்தெடுங்கள்.',
    ADVANCE_BIDS_CLOSED: 'ஏலம் தொடங்கிவிட்டதால் முன்பதிவு ஏலத்தை இனி மாற்ற முடியாது.',
    TICKET_HAS_PENDING_PAYMENT:
      'இந்த டிக்கெட்டுக்குச் செலுத்திய பணம் சரிபார்ப்பில் உள்ளது. அது முடிந்ததும் மீண்டும் முயலுங்கள்.',
    TICKET_HAS_UNSETTLED_BID: 'இந்த டிக்கெட் ஒரு ஏலத்தில் கேட்டுள்ளது. முடிவு வந்ததும் மீண்டும் முயலுங்கள்.',
    OPERATOR_HOLDS_TICKET: 'இந்தக் குழுவில் உங்களுக்கு டிக்கெட் உள்ளதால் இதை வேறொரு அலுவலர் செய்ய வேண்டும்.',
  },
  alertMessages: {
    advanceBidEntered: {
      title: 'கிளை உங்கள் முன்பதிவு ஏலத்தைப் பதிவு செய்தது',
      body: '{{groupCode}}, மாதம் {{monthNumber}}-இல் டிக்கெட் {{ticketNumber}} சார்பாக {{maximumDiscountPaise, rupees}} வரை ஏலம் கேட்கப்படும். ஏலம் தொடங்கும் வரை இதை மாற்றலாம் அல்லது திரும்பப் பெறலாம்.',
    },
  },
  auditMessages: {
    advanceBidEntered:
      '{{groupCode}}, மாதம் {{monthNumber}}: டிக்கெட் {{ticketNumber}}-க்கு எழுத்துமூல அனுமதியின்படி முன்பதிவு ஏலம் பதிவு செய்தார்',
  },
};

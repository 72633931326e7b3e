export const auctions = {
  bannerTitle: '{{planName}} ஏலம்',
  enter: 'நுழை',
  planTitle: '{{planName}} {{chitValuePaise, lakhs}}',
  groupMonth: '{{groupCode}} · மாதம் {{monthNumber}}',
  timing: {
    start: {
      countdown: '{{instant, time}} · தொடங்க இன்னும் {{countdown}}',
      reached: 'இப்போது தொடங்குகிறது',
    },
    end: {
      countdown: 'இன்னும் {{countdown}}',
      reached: 'கடைசிக் கேள்விகள்',
    },
    date: '{{startsAt, weekdayDate}}, {{startsAt, time}}',
    suspended: 'புதிய தேதி வர வேண்டும்',
    ended: 'முடிந்தது: {{endsAt, dateTime}}',
  },
  empty: {
    live: {
      title: 'இப்போது ஏலம் நடக்கவில்லை',
      message: 'உங்கள் ஏலம் தொடங்கும்போது தெரிவிப்போம்.',
    },
    upcoming: {
      title: 'வரவிருக்கும் ஏலம் இல்லை',
      message: 'தேதி குறித்ததும் உங்கள் அடுத்த ஏலம் இங்கே தெரியும். சீட்டின் கடைசி மாதத்தில் ஏலம் இல்லை.',
    },
    closed: {
      title: 'இன்னும் முடிவுகள் இல்லை',
      message: 'ஒவ்வொரு ஏலத்திலும் சீட்டு எடுத்தவரும் கசரும் இங்கே தெரியும்.',
    },
  },
  seeUpcoming: 'அடுத்த ஏலங்களைப் பாருங்கள்',
  topDiscount: 'அதிகபட்சத் தள்ளு',
  noBids: 'இன்னும் யாரும் கேட்கவில்லை',
  chitValue: 'சீட்டுத் தொகை',
  prize: 'பரிசுத் தொகை',
  dividendEach: 'தலா கசர்',
  youWon: 'நீங்கள் எடுத்தீர்கள்',
  advanceBidUpTo: '{{maximumDiscountPaise, rupees}} வரை முன்பதிவு ஏலம்',
  eligibility: {
    eligible: 'டிக்கெட் {{ticketNumber}}: ஏலம் கேட்கலாம்',
    willBeOverdue: 'டிக்கெட் {{ticketNumber}}: ஏலத்துக்கு முன் செலுத்துங்கள்',
    paymentPending: 'டிக்கெட் {{ticketNumber}}: பணம் சரிபார்ப்பில்',
    TICKET_OVERDUE: 'டிக்கெட் {{ticketNumber}}: செலுத்தினால் கேட்கலாம்',
    TICKET_PLEDGED: 'டிக்கெட் {{ticketNumber}} அடமானத்தில் உள்ளது',
    TICKET_PRIZED: 'டிக்கெட் {{ticketNumber}} ஏற்கெனவே எடுத்தது',
  },
};

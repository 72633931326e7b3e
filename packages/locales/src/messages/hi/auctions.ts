export const auctions = {
  bannerTitle: '{{planName}} नीलामी',
  enter: 'अंदर जाएँ',
  planTitle: '{{planName}} {{chitValuePaise, lakhs}}',
  groupMonth: '{{groupCode}} · महीना {{monthNumber}}',
  timing: {
    start: {
      countdown: '{{instant, time}} · {{countdown}} में शुरू',
      reached: 'अभी शुरू हो रही है',
    },
    end: {
      countdown: '{{countdown}} में खत्म',
      reached: 'आखिरी बोलियाँ जारी',
    },
    date: '{{startsAt, weekdayDate}}, {{startsAt, time}}',
    suspended: 'नई तारीख का इंतज़ार',
    ended: '{{endsAt, dateTime}} पर खत्म हुई',
  },
  empty: {
    live: {
      title: 'अभी कोई नीलामी नहीं चल रही',
      message: 'आपकी नीलामी शुरू होने पर हम सूचना देंगे।',
    },
    upcoming: {
      title: 'आगे कोई नीलामी नहीं',
      message: 'तारीख तय होते ही आपकी अगली नीलामी यहाँ दिखेगी। चिट के आखिरी महीने में नीलामी नहीं होती।',
    },
    closed: {
      title: 'अभी कोई नतीजा नहीं',
      message: 'हर नीलामी का विजेता और डिविडेंड यहाँ दिखेगा।',
    },
  },
  seeUpcoming: 'आने वाली नीलामियाँ देखें',
  topDiscount: 'सबसे ऊँची छूट',
  noBids: 'अभी कोई बोली नहीं',
  chitValue: 'चिट राशि',
  prize: 'इनामी राशि',
  dividendEach: 'हर टिकट का डिविडेंड',
  youWon: 'आप जीते',
  advanceBidUpTo: '{{maximumDiscountPaise, rupees}} तक अग्रिम बोली',
  eligibility: {
    eligible: 'टिकट {{ticketNumber}} से बोली लगा सकते हैं',
    willBeOverdue: 'टिकट {{ticketNumber}}: नीलामी से पहले भुगतान करें',
    paymentPending: 'टिकट {{ticketNumber}}: भुगतान की पुष्टि बाकी',
    TICKET_OVERDUE: 'टिकट {{ticketNumber}}: बोली के लिए भुगतान करें',
    TICKET_PLEDGED: 'टिकट {{ticketNumber}} गिरवी है',
    TICKET_PRIZED: 'टिकट {{ticketNumber}} जीत चुका है',
  },
};

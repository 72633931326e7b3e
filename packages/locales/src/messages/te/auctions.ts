export const auctions = {
  bannerTitle: '{{planName}} వేలం',
  enter: 'ప్రవేశించండి',
  planTitle: '{{planName}} {{chitValuePaise, lakhs}}',
  groupMonth: '{{groupCode}} · నెల {{monthNumber}}',
  timing: {
    start: {
      countdown: '{{instant, time}} · {{countdown}}లో మొదలవుతుంది',
      reached: 'ఇప్పుడే మొదలవుతోంది',
    },
    end: {
      countdown: '{{countdown}}లో ముగుస్తుంది',
      reached: 'చివరి పాటలు',
    },
    date: '{{startsAt, weekdayDate}}, {{startsAt, time}}',
    suspended: 'కొత్త తేదీ రావాలి',
    ended: 'ముగిసింది: {{endsAt, dateTime}}',
  },
  empty: {
    live: {
      title: 'ఇప్పుడు వేలం జరగడం లేదు',
      message: 'మీ వేలం మొదలైనప్పుడు తెలియజేస్తాం.',
    },
    upcoming: {
      title: 'రాబోయే వేలాలు లేవు',
      message: 'తేదీ పెట్టగానే మీ తదుపరి వేలం ఇక్కడ కనిపిస్తుంది. చిట్టీ చివరి నెలలో వేలం ఉండదు.',
    },
    closed: {
      title: 'ఇంకా ఫలితాలు లేవు',
      message: 'ప్రతి వేలం విజేత, డివిడెండ్ ఇక్కడ కనిపిస్తాయి.',
    },
  },
  seeUpcoming: 'రాబోయే వేలాలు చూడండి',
  topDiscount: 'అత్యధిక డిస్కౌంట్',
  noBids: 'ఇంకా ఎవరూ పాడలేదు',
  chitValue: 'చిట్టీ విలువ',
  prize: 'ప్రైజ్ మొత్తం',
  dividendEach: 'తలా డివిడెండ్',
  youWon: 'మీరు గెలిచారు',
  advanceBidUpTo: '{{maximumDiscountPaise, rupees}} వరకు ముందస్తు పాట',
  eligibility: {
    eligible: 'టికెట్ {{ticketNumber}}: పాడవచ్చు',
    willBeOverdue: 'టికెట్ {{ticketNumber}}: వేలానికి ముందే చెల్లించండి',
    paymentPending: 'టికెట్ {{ticketNumber}}: చెల్లింపు పరిశీలనలో',
    TICKET_OVERDUE: 'టికెట్ {{ticketNumber}}: పాడాలంటే చెల్లించండి',
    TICKET_PLEDGED: 'టికెట్ {{ticketNumber}} తాకట్టులో ఉంది',
    TICKET_PRIZED: 'టికెట్ {{ticketNumber}} ఇప్పటికే గెలిచింది',
  },
};

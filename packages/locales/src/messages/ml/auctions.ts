export const auctions = {
  bannerTitle: '{{planName}} ലേലം',
  enter: 'കയറുക',
  planTitle: '{{planName}} {{chitValuePaise, lakhs}}',
  groupMonth: '{{groupCode}} · മാസം {{monthNumber}}',
  timing: {
    start: {
      countdown: '{{instant, time}} · തുടങ്ങാൻ ഇനി {{countdown}}',
      reached: 'ഉടൻ തുടങ്ങും',
    },
    end: {
      countdown: 'തീരാൻ ഇനി {{countdown}}',
      reached: 'അവസാന വിളികൾ',
    },
    date: '{{startsAt, weekdayDate}}, {{startsAt, time}}',
    suspended: 'പുതിയ തീയതി വരാനുണ്ട്',
    ended: 'കഴിഞ്ഞു: {{endsAt, dateTime}}',
  },
  empty: {
    live: {
      title: 'ഇപ്പോൾ ലേലം നടക്കുന്നില്ല',
      message: 'നിങ്ങളുടെ ലേലം തുടങ്ങുമ്പോൾ അറിയിക്കാം.',
    },
    upcoming: {
      title: 'ലേലമൊന്നും വരാനില്ല',
      message: 'തീയതി നിശ്ചയിച്ചാൽ അടുത്ത ലേലം ഇവിടെ കാണാം. ചിട്ടിയുടെ അവസാന മാസം ലേലമില്ല.',
    },
    closed: {
      title: 'ഇതുവരെ ഫലങ്ങളില്ല',
      message: 'ഓരോ ലേലത്തിലെയും വിജയിയും വീതപ്പലിശയും ഇവിടെ കാണാം.',
    },
  },
  seeUpcoming: 'അടുത്ത ലേലങ്ങൾ കാണുക',
  topDiscount: 'ഉയർന്ന ലേലക്കിഴിവ്',
  noBids: 'ആരും വിളിച്ചിട്ടില്ല',
  chitValue: 'സല',
  prize: 'ചിട്ടിത്തുക',
  dividendEach: 'ടിക്കറ്റിന് വീതപ്പലിശ',
  youWon: 'നിങ്ങൾ പിടിച്ചു',
  advanceBidUpTo: '{{maximumDiscountPaise, rupees}} വരെ മുൻകൂർ വിളി',
  eligibility: {
    eligible: 'ടിക്കറ്റ് {{ticketNumber}}: വിളിക്കാം',
    willBeOverdue: 'ടിക്കറ്റ് {{ticketNumber}}: ലേലത്തിന് മുമ്പ് അടയ്ക്കുക',
    paymentPending: 'ടിക്കറ്റ് {{ticketNumber}}: പേയ്മെന്റ് പരിശോധനയിൽ',
    TICKET_OVERDUE: 'ടിക്കറ്റ് {{ticketNumber}}: അടച്ചാൽ വിളിക്കാം',
    TICKET_PLEDGED: 'ടിക്കറ്റ് {{ticketNumber}} ഈടിലാണ്',
    TICKET_PRIZED: 'ടിക്കറ്റ് {{ticketNumber}} പിടിച്ചതാണ്',
  },
};

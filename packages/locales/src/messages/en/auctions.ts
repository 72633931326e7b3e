export const auctions = {
  bannerTitle: '{{planName}} auction',
  enter: 'Enter',
  planTitle: '{{planName}} {{chitValuePaise, lakhs}}',
  groupMonth: '{{groupCode}} · Month {{monthNumber}}',
  timing: {
    start: { countdown: 'Starts in {{countdown}}, at {{instant, time}}', reached: 'Opening now' },
    end: { countdown: 'Ends in {{countdown}}', reached: 'Taking final bids' },
    date: '{{startsAt, weekdayDate}}, {{startsAt, time}}',
    suspended: 'Waiting for a new date',
    ended: 'Ended {{endsAt, dateTime}}',
  },
  empty: {
    live: {
      title: 'No auction is live now',
      message: 'We will alert you when one of your auctions starts.',
    },
    upcoming: {
      title: 'No auctions coming up',
      message:
        'Your next auction appears here once it has a date. A chit’s last month has no auction.',
    },
    closed: {
      title: 'No results yet',
      message: 'The winner and dividend of each auction will be here.',
    },
  },
  seeUpcoming: 'See upcoming auctions',
  topDiscount: 'Highest discount',
  noBids: 'No bids yet',
  chitValue: 'Chit value',
  prize: 'Prize',
  dividendEach: 'Dividend each',
  youWon: 'You won',
  advanceBidUpTo: 'Advance bid up to {{maximumDiscountPaise, rupees}}',
  eligibility: {
    eligible: 'Ticket {{ticketNumber}} can bid',
    willBeOverdue: 'Ticket {{ticketNumber}}: pay before the auction',
    paymentPending: 'Ticket {{ticketNumber}}: payment not confirmed',
    TICKET_OVERDUE: 'Ticket {{ticketNumber}}: pay to bid',
    TICKET_PLEDGED: 'Ticket {{ticketNumber}} is pledged',
    TICKET_PRIZED: 'Ticket {{ticketNumber}} has already won',
  },
};

export const operatorAuctions = {
  errors: {
    AUCTION_GROUP_NOT_RUNNING: 'Auctions can be scheduled only while the group is running.',
    MONTH_HAS_NO_AUCTION: 'Month {{monthNumber}} is already settled, or has no auction.',
    AUCTION_START_IN_PAST: 'This time has passed. Choose a later one.',
    AUCTION_START_TOO_LATE: 'Choose a date within {{dayCount}} days of the month’s due date.',
    AUCTION_BEFORE_EARLIER_MONTH: 'Month {{monthNumber}} must come after the months before it.',
    AUCTION_AFTER_LATER_MONTH:
      'This is after the next month’s auction. Choose an earlier date, or postpone that one first.',
    POSTPONEMENT_NOT_LATER: 'Choose a time after {{startsAt, dateTime}}.',
  },
  alertMessages: {
    auctionScheduled: {
      title: '{{groupCode}} auction on {{startsAt, shortDate}}',
      body: 'Bidding for month {{monthNumber}} opens on {{startsAt, weekdayDate}} at {{startsAt, time}}.',
    },
    auctionReminder: {
      title: '{{groupCode}} auction is tomorrow',
      body: 'Bidding opens on {{startsAt, weekdayDate}} at {{startsAt, time}}.',
    },
    auctionTicketOverdue: {
      title: 'Pay now to bid in {{groupCode}}',
      body: 'Ticket {{ticketNumber, ticket}} cannot bid on {{startsAt, dateTime}} unless {{amountPaise, rupees}} is paid and confirmed before then.',
    },
    auctionPaymentPending: {
      title: 'Your {{groupCode}} payment is not confirmed yet',
      body: 'Until it is, ticket {{ticketNumber, ticket}} cannot bid. The auction is on {{startsAt, dateTime}}, so please call your branch.',
    },
    auctionStarted: {
      title: '{{groupCode}} auction is live',
      body: 'Bidding for month {{monthNumber}} has started. Tap to enter the room.',
    },
    auctionPostponed: {
      title: '{{groupCode}} auction is postponed',
      body: 'It is now on {{startsAt, dateTime}}. Any bids made still stand. Reason: {{reason}}',
    },
    auctionInterrupted: {
      title: '{{groupCode}} auction has a new date',
      body: 'Our service was down, so it is now on {{startsAt, dateTime}}. Any bids made still stand.',
    },
    auctionSuspended: {
      title: '{{groupCode}} auction is waiting for a new date',
      body: 'Month {{monthNumber}} could not be decided. We will alert you when the branch sets a date.',
    },
    auctionNeedsDate: {
      title: 'Set a new auction date for {{groupCode}}',
      body: 'Month {{monthNumber}} could not be decided, and its members are waiting.',
    },
  },
  auditMessages: {
    auctionScheduled:
      'Scheduled the auction of {{groupCode}}, month {{monthNumber}}, for {{startsAt, dateTime}}',
    auctionCalendarScheduled:
      'Scheduled {{auctionCount}} auctions of {{groupCode}}, from month {{monthNumber}} on {{startsAt, dateTime}}',
    auctionPostponed:
      'Postponed the auction of {{groupCode}}, month {{monthNumber}}, to {{startsAt, dateTime}}: {{reason}}',
  },
};

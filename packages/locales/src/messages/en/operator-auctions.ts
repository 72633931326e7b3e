export const operatorAuctions = {
  title: 'Auction rooms',
  month: 'Month {{monthNumber}}',
  time: 'Start time (India)',
  startTime: '{{startsAt, dateTime}}',
  startDay: '{{startsAt, fullDate}}',
  startTimeOfDay: '{{startsAt, time}}',
  tabs: { unsettled: 'Live and next', unscheduled: 'To schedule', closed: 'Closed' },
  unscheduledGroups_one: '{{count}} running group has no auction date',
  unscheduledGroups_other: '{{count}} running groups have no auction date',
  unscheduledMonth: '{{chitValuePaise, lakhs}} · month {{monthNumber}}, due {{dueDate, shortDate}}',
  empty: {
    unsettled: {
      title: 'No auctions coming up',
      message: 'Give a running group an auction date, and its room appears here.',
    },
    unscheduled: {
      title: 'Nothing to schedule',
      message: 'Every running group has a date for its next auction.',
    },
    closed: { title: 'No results yet', message: 'Each result appears here with its minutes.' },
  },
  card: {
    terms: '{{chitValuePaise, lakhs}} · month {{monthNumber}} of {{memberCount}}',
    scheduledFor: 'Scheduled for',
    closedOn: '{{endsAt, date}}',
    present: 'In the room',
    eligible: 'Can bid',
    bids: 'Bids',
    eligibleTickets_one: '{{count}} ticket can bid as of today',
    eligibleTickets_other: '{{count}} tickets can bid as of today',
    suspended: 'Needs a new date',
  },
  suspensionCauses: {
    NoEligibleTicket:
      'Every ticket that could win was overdue or pledged. Collect the dues before the new date.',
    EarlierMonthUnsettled: 'The room did not open, because the month before it was not settled.',
  },
  actions: {
    watch: 'Watch',
    reschedule: 'Change date',
    minutes: 'Minutes',
    setNewDate: 'Set a new date',
  },
  calendar: {
    tabs: { upcoming: 'Months to come', settled: 'Results' },
    datedMethod: '{{date, date}} · {{method}}',
    dueOn: 'Due {{dueDate, date}}',
    noDate: 'No date',
    rescheduleFirst: 'First set a new date for month {{monthNumber}}',
    empty: {
      upcoming: {
        title: 'No months to come',
        message: 'A group holds auctions from its start until the month before its last.',
      },
      settled: {
        title: 'No results yet',
        message: 'Each month appears here once it has a winner.',
      },
    },
  },
  scheduler: {
    title: 'Schedule auctions',
    scope: 'Which months?',
    oneMonth: 'Only month {{monthNumber}}',
    allMonths: 'All {{auctionCount}} remaining auctions',
    allMonthsHint: 'On the same day and time each month',
    date: 'Date for month {{monthNumber}}',
    dateHint: 'The instalment is due on {{dueDate, date}}.',
    duration: 'Bidding time',
    durationHint: 'Last-minute bids can add up to 5 minutes.',
    minuteCount: '{{minuteCount}} min',
    confirmTitle_one: 'Schedule {{count}} auction?',
    confirmTitle_other: 'Schedule {{count}} auctions?',
    confirm: 'Schedule',
    beforeDueDate: 'This is before the instalment falls due on {{dueDate, date}}.',
    afterGracePeriod:
      'The instalment due on {{dueDate, date}} will be overdue by then. Members who have not paid it cannot bid.',
    effect: 'Members are alerted now. You can change a date afterwards.',
    done_one: '{{count}} auction scheduled',
    done_other: '{{count}} auctions scheduled',
    complete: 'Every auction of this group has a date',
  },
  reschedule: {
    title: 'Change auction date',
    reasonTitle: 'Why is the date changing?',
    date: 'New date',
    dateHint: 'An earlier date must give members {{hourCount}} hours’ notice.',
    reasonHint: 'Members see this, and it goes in the minutes.',
    reasons: {
      holiday: 'Public holiday',
      network: 'Network problem',
      request: 'Members asked for more time',
      mistake: 'Wrong date was entered',
    },
    confirmTitle: 'Change the date of the {{groupCode}} auction?',
    liveEffect: 'This auction is live. Bidding will stop at once.',
    effect: 'Members are alerted now. Bids and advance bids already made still stand.',
    done: 'Auction date changed',
  },
  advanceBid: {
    title: 'Advance bid',
    subtitle: 'On a member’s behalf',
    ticket: 'Ticket',
    ticketNotes: {
      TICKET_OVERDUE: 'Overdue: bids only if paid before the auction',
      TICKET_PLEDGED: 'Pledged: cannot bid',
    },
    maximum: 'Maximum discount',
    maximumHint: '{{minimumBidPaise, rupees}} to {{capPaise, rupees}}, in steps of ₹500.',
    authority: 'Written authority',
    authorityHint: 'The member’s signed letter, with the ticket and the amount.',
    confirmTitle: 'Enter this advance bid?',
    lowestPrize: 'Prize at this discount',
    effect:
      'This replaces any advance bid of this member, who is alerted and can change it. Operators cannot see it afterwards.',
    done: 'Advance bid entered',
  },
  errors: {
    AUCTION_GROUP_NOT_RUNNING: 'Auctions can be scheduled only while the group is running.',
    MONTH_HAS_NO_AUCTION: 'Month {{monthNumber}} is already settled, or has no auction.',
    AUCTION_START_IN_PAST: 'This time has passed. Choose a later one.',
    AUCTION_START_TOO_LATE: 'Choose a date within {{dayCount}} days of the month’s due date.',
    AUCTION_BEFORE_EARLIER_MONTH: 'Month {{monthNumber}} must come after the months before it.',
    AUCTION_AFTER_LATER_MONTH:
      'This is after the next month’s auction. Choose an earlier date, or postpone that one first.',
    AUCTION_START_UNCHANGED: 'The auction is already at this time.',
    AUCTION_START_TOO_EARLY: 'Choose a time after {{startsAt, dateTime}}.',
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
      body: 'Ticket {{ticketNumber}} cannot bid on {{startsAt, dateTime}} unless {{amountPaise, rupees}} is paid and confirmed before then.',
    },
    auctionPaymentPending: {
      title: 'Your {{groupCode}} payment is not confirmed yet',
      body: 'Until it is, ticket {{ticketNumber}} cannot bid. The auction is on {{startsAt, dateTime}}, so please call your branch.',
    },
    auctionStarted: {
      title: '{{groupCode}} auction is live',
      body: 'Bidding for month {{monthNumber}} has started. Tap to enter the room.',
    },
    auctionRescheduled: {
      title: '{{groupCode}} auction has a new date',
      body: 'It is now on {{startsAt, dateTime}}. Any bids made still stand. Reason: {{reason, presetReason}}',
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
    auctionRescheduled:
      'Moved the auction of {{groupCode}}, month {{monthNumber}}, to {{startsAt, dateTime}}: {{reason, presetReason}}',
  },
};

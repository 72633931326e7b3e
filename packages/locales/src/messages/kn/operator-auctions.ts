export const operatorAuctions = {
  title: 'ಹರಾಜು ಕೊಠಡಿಗಳು',
  month: 'ತಿಂಗಳು {{monthNumber}}',
  time: 'ಆರಂಭದ ಸಮಯ (ಭಾರತ)',
  startTime: '{{startsAt, dateTime}}',
  startDay: '{{startsAt, fullDate}}',
  startTimeOfDay: '{{startsAt, time}}',
  tabs: {
    unsettled: 'ಲೈವ್, ಮುಂದಿನವು',
    unscheduled: 'ದಿನಾಂಕ ಬೇಕು',
    closed: 'ಮುಗಿದವು',
  },
  unscheduledGroups_one: 'ಚಾಲ್ತಿಯಲ್ಲಿರುವ {{count}} ಗುಂಪಿಗೆ ಹರಾಜು ದಿನಾಂಕ ಇಲ್ಲ',
  unscheduledGroups_other: 'ಚಾಲ್ತಿಯಲ್ಲಿರುವ {{count}} ಗುಂಪುಗಳಿಗೆ ಹರಾಜು ದಿನಾಂಕ ಇಲ್ಲ',
  unscheduledMonth:
    '{{chitValuePaise, lakhs}} · ತಿಂಗಳು {{monthNumber}}, ಕೊನೆಯ ದಿನಾಂಕ {{dueDate, shortDate}}',
  empty: {
    unsettled: {
      title: 'ಮುಂಬರುವ ಹರಾಜುಗಳಿಲ್ಲ',
      message: 'ಚಾಲ್ತಿಯಲ್ಲಿರುವ ಗುಂಪಿಗೆ ಹರಾಜು ದಿನಾಂಕ ನಿಗದಿಪಡಿಸಿದರೆ ಅದು ಇಲ್ಲಿ ಕಾಣುತ್ತದೆ.',
    },
    unscheduled: {
      title: 'ನಿಗದಿಪಡಿಸಲು ಏನೂ ಇಲ್ಲ',
      message: 'ಚಾಲ್ತಿಯಲ್ಲಿರುವ ಪ್ರತಿ ಗುಂಪಿಗೂ ಮುಂದಿನ ಹರಾಜಿನ ದಿನಾಂಕ ಇದೆ.',
    },
    closed: {
      title: 'ಇನ್ನೂ ಫಲಿತಾಂಶಗಳಿಲ್ಲ',
      message: 'ಪ್ರತಿ ಫಲಿತಾಂಶ ಅದರ ನಡಾವಳಿಯೊಂದಿಗೆ ಇಲ್ಲಿ ಕಾಣುತ್ತದೆ.',
    },
  },
  card: {
    terms: '{{chitValuePaise, lakhs}} · ತಿಂಗಳು {{monthNumber}} / {{memberCount}}',
    scheduledFor: 'ನಿಗದಿತ ಸಮಯ',
    closedOn: '{{endsAt, date}}',
    present: 'ಕೊಠಡಿಯಲ್ಲಿ',
    eligible: 'ಅರ್ಹರು',
    bids: 'ಬಿಡ್‌ಗಳು',
    eligibleTickets_one: 'ಇಂದಿಗೆ {{count}} ಟಿಕೆಟ್ ಬಿಡ್ ಮಾಡಬಹುದು',
    eligibleTickets_other: 'ಇಂದಿಗೆ {{count}} ಟಿಕೆಟ್‌ಗಳು ಬಿಡ್ ಮಾಡಬಹುದು',
    suspended: 'ಹೊಸ ದಿನಾಂಕ ಬೇಕು',
  },
  suspensionCauses: {
    NoEligibleTicket: 'ಗೆಲ್ಲಬಹುದಾದ ಎಲ್ಲ ಟಿಕೆಟ್‌ಗಳೂ ಬಾಕಿ ಅಥವಾ ಅಡಮಾನದಲ್ಲಿದ್ದವು. ಹೊಸ ದಿನಾಂಕದೊಳಗೆ ಬಾಕಿ ವಸೂಲಿ ಮಾಡಿ.',
    EarlierMonthUnsettled: 'ಹಿಂದಿನ ತಿಂಗಳ ಫಲಿತಾಂಶ ಬಾರದ ಕಾರಣ ಹರಾಜು ಆರಂಭವಾಗಲಿಲ್ಲ.',
  },
  actions: {
    watch: 'ವೀಕ್ಷಿಸಿ',
    reschedule: 'ದಿನಾಂಕ ಬದಲಿಸಿ',
    minutes: 'ನಡಾವಳಿ',
    setNewDate: 'ಹೊಸ ದಿನಾಂಕ ನಿಗದಿಪಡಿಸಿ',
  },
  calendar: {
    tabs: {
      upcoming: 'ಮುಂದಿನ ತಿಂಗಳುಗಳು',
      settled: 'ಫಲಿತಾಂಶಗಳು',
    },
    datedMethod: '{{date, date}} · {{method}}',
    dueOn: 'ಕೊನೆಯ ದಿನಾಂಕ {{dueDate, date}}',
    noDate: 'ದಿನಾಂಕ ಇಲ್ಲ',
    rescheduleFirst: 'ಮೊದಲು ತಿಂಗಳು {{monthNumber}}ಕ್ಕೆ ಹೊಸ ದಿನಾಂಕ ನಿಗದಿಪಡಿಸಿ',
    empty: {
      upcoming: {
        title: 'ಮುಂದಿನ ತಿಂಗಳುಗಳಿಲ್ಲ',
        message: 'ಗುಂಪು ಆರಂಭವಾದಾಗಿನಿಂದ ಕೊನೆಯ ತಿಂಗಳ ಹಿಂದಿನ ತಿಂಗಳವರೆಗೆ ಹರಾಜು ನಡೆಯುತ್ತದೆ.',
      },
      settled: {
        title: 'ಇನ್ನೂ ಫಲಿತಾಂಶಗಳಿಲ್ಲ',
        message: 'ವಿಜೇತರು ನಿರ್ಧಾರವಾದ ಪ್ರತಿ ತಿಂಗಳೂ ಇಲ್ಲಿ ಕಾಣುತ್ತದೆ.',
      },
    },
  },
  scheduler: {
    title: 'ಹರಾಜು ನಿಗದಿಪಡಿಸಿ',
    scope: 'ಯಾವ ತಿಂಗಳುಗಳು?',
    oneMonth: 'ತಿಂಗಳು {{monthNumber}} ಮಾತ್ರ',
    allMonths: 'ಉಳಿದ ಎಲ್ಲ {{auctionCount}} ಹರಾಜುಗಳು',
    allMonthsHint: 'ಪ್ರತಿ ತಿಂಗಳೂ ಅದೇ ದಿನಾಂಕ, ಅದೇ ಸಮಯ',
    date: 'ತಿಂಗಳು {{monthNumber}}ರ ದಿನಾಂಕ',
    dateHint: 'ಕಂತಿನ ಕೊನೆಯ ದಿನಾಂಕ {{dueDate, date}}.',
    duration: 'ಹರಾಜಿನ ಅವಧಿ',
    durationHint: 'ಕೊನೆಯ ಕ್ಷಣದ ಬಿಡ್‌ಗಳಿಂದ 5 ನಿಮಿಷದವರೆಗೆ ಹೆಚ್ಚಬಹುದು.',
    minuteCount: '{{minuteCount}} ನಿಮಿಷ',
    confirmTitle_one: '{{count}} ಹರಾಜು ನಿಗದಿಪಡಿಸಬೇಕೇ?',
    confirmTitle_other: '{{count}} ಹರಾಜುಗಳನ್ನು ನಿಗದಿಪಡಿಸಬೇಕೇ?',
    confirm: 'ನಿಗದಿಪಡಿಸಿ',
    beforeDueDate: 'ಇದು ಕಂತಿನ ಕೊನೆಯ ದಿನಾಂಕ {{dueDate, date}}ಕ್ಕಿಂತ ಮೊದಲಿದೆ.',
    afterGracePeriod: '{{dueDate, date}}ರ ಕಂತಿನ ಅವಧಿ ಅಷ್ಟರಲ್ಲಿ ಮೀರಿರುತ್ತದೆ. ಅದನ್ನು ಪಾವತಿಸದವರು ಬಿಡ್ ಮಾಡಲಾಗದು.',
    effect: 'ಸದಸ್ಯರಿಗೆ ಈಗಲೇ ಸೂಚನೆ ಹೋಗುತ್ತದೆ. ದಿನಾಂಕವನ್ನು ನಂತರ ಬದಲಿಸಬಹುದು.',
    done_one: '{{count}} ಹರಾಜು ನಿಗದಿಯಾಗಿದೆ',
    done_other: '{{count}} ಹರಾಜುಗಳು ನಿಗದಿಯಾಗಿವೆ',
    complete: 'ಈ ಗುಂಪಿನ ಪ್ರತಿ ಹರಾಜಿಗೂ ದಿನಾಂಕ ಇದೆ',
  },
  reschedule: {
    title: 'ಹರಾಜು ದಿನಾಂಕ ಬದಲಿಸಿ',
    reasonTitle: 'ದಿನಾಂಕ ಏಕೆ ಬದಲಾಗುತ್ತಿದೆ?',
    date: 'ಹೊಸ ದಿನಾಂಕ',
    dateHint: 'ಮೊದಲೇ ನಡೆಸಲು ಸದಸ್ಯರಿಗೆ {{hourCount}} ಗಂಟೆ ಮುಂಚೆ ಸೂಚನೆ ಸಿಗಬೇಕು.',
    reasonHint: 'ಇದು ಸದಸ್ಯರಿಗೆ ಕಾಣುತ್ತದೆ, ನಡಾವಳಿಯಲ್ಲೂ ದಾಖಲಾಗುತ್ತದೆ.',
    reasons: {
      holiday: 'ಸಾರ್ವಜನಿಕ ರಜೆ',
      network: 'ನೆಟ್‌ವರ್ಕ್ ಸಮಸ್ಯೆ',
      request: 'ಸದಸ್ಯರು ಹೆಚ್ಚು ಸಮಯ ಕೇಳಿದರು',
      mistake: 'ತಪ್ಪು ದಿನಾಂಕ ನಮೂದಾಗಿತ್ತು',
    },
    confirmTitle: '{{groupCode}} ಹರಾಜಿನ ದಿನಾಂಕ ಬದಲಿಸಬೇಕೇ?',
    liveEffect: 'ಈ ಹರಾಜು ಈಗ ನಡೆಯುತ್ತಿದೆ. ಬಿಡ್ ತಕ್ಷಣ ನಿಲ್ಲುತ್ತದೆ.',
    effect: 'ಸದಸ್ಯರಿಗೆ ಈಗಲೇ ಸೂಚನೆ ಹೋಗುತ್ತದೆ. ಈವರೆಗಿನ ಬಿಡ್ ಮತ್ತು ಮುಂಗಡ ಬಿಡ್‌ಗಳು ಮಾನ್ಯವಾಗಿರುತ್ತವೆ.',
    done: 'ಹರಾಜಿನ ದಿನಾಂಕ ಬದಲಾಗಿದೆ',
  },
  advanceBid: {
    title: 'ಮುಂಗಡ ಬಿಡ್',
    subtitle: 'ಸದಸ್ಯರ ಪರವಾಗಿ',
    ticket: 'ಟಿಕೆಟ್',
    ticketNotes: {
      TICKET_OVERDUE: 'ಅವಧಿ ಮೀರಿದೆ: ಹರಾಜಿಗೆ ಮೊದಲು ಪಾವತಿಸಿದರೆ ಮಾತ್ರ ಬಿಡ್ ಆಗುತ್ತದೆ',
      TICKET_PLEDGED: 'ಅಡಮಾನ: ಬಿಡ್ ಮಾಡಲಾಗದು',
    },
    maximum: 'ಗರಿಷ್ಠ ಸೋಡಿ',
    maximumHint: '{{minimumBidPaise, rupees}} ರಿಂದ {{capPaise, rupees}} ವರೆಗೆ, ₹500ರ ಗುಣಕಗಳಲ್ಲಿ.',
    authority: 'ಲಿಖಿತ ಅನುಮತಿ',
    authorityHint: 'ಟಿಕೆಟ್ ಮತ್ತು ಮೊತ್ತ ಬರೆದು ಸದಸ್ಯರು ಸಹಿ ಮಾಡಿದ ಪತ್ರ.',
    confirmTitle: 'ಈ ಮುಂಗಡ ಬಿಡ್ ದಾಖಲಿಸಬೇಕೇ?',
    lowestPrize: 'ಈ ಸೋಡಿಗೆ ಬಹುಮಾನದ ಮೊತ್ತ',
    effect:
      'ಇದು ಈ ಸದಸ್ಯರ ಹಿಂದಿನ ಮುಂಗಡ ಬಿಡ್ ಬದಲಿಗೆ ಬರುತ್ತದೆ. ಅವರಿಗೆ ಸೂಚನೆ ಹೋಗುತ್ತದೆ, ಅವರು ಬದಲಿಸಬಹುದು. ಆಪರೇಟರ್‌ಗಳು ಇದನ್ನು ನಂತರ ನೋಡಲಾಗದು.',
    done: 'ಮುಂಗಡ ಬಿಡ್ ದಾಖಲಾಗಿದೆ',
  },
  errors: {
    AUCTION_GROUP_NOT_RUNNING: 'ಚಾಲ್ತಿಯಲ್ಲಿರುವ ಗುಂಪಿಗೆ ಮಾತ್ರ ಹರಾಜು ನಿಗದಿಪಡಿಸಬಹುದು.',
    MONTH_HAS_NO_AUCTION: 'ತಿಂಗಳು {{monthNumber}} ಈಗಾಗಲೇ ಇತ್ಯರ್ಥವಾಗಿದೆ, ಅಥವಾ ಅದಕ್ಕೆ ಹರಾಜು ಇಲ್ಲ.',
    AUCTION_START_IN_PAST: 'ಈ ಸಮಯ ಕಳೆದಿದೆ. ನಂತರದ ಸಮಯ ಆಯ್ಕೆಮಾಡಿ.',
    AUCTION_START_TOO_LATE: 'ಆ ತಿಂಗಳ ಕಂತಿನ ಕೊನೆಯ ದಿನಾಂಕದಿಂದ {{dayCount}} ದಿನಗಳೊಳಗಿನ ದಿನಾಂಕ ಆಯ್ಕೆಮಾಡಿ.',
    AUCTION_BEFORE_EARLIER_MONTH: 'ತಿಂಗಳು {{monthNumber}}ರ ಹರಾಜು ಹಿಂದಿನ ತಿಂಗಳುಗಳ ನಂತರವೇ ಇರಬೇಕು.',
    AUCTION_AFTER_LATER_MONTH:
      'ಇದು ಮುಂದಿನ ತಿಂಗಳ ಹರಾಜಿನ ನಂತರ ಇದೆ. ಮೊದಲಿನ ದಿನಾಂಕ ಆಯ್ಕೆಮಾಡಿ, ಅಥವಾ ಮೊದಲು ಅದನ್ನು ಮುಂದೂಡಿ.',
    AUCTION_START_UNCHANGED: 'ಹರಾಜು ಈಗಾಗಲೇ ಇದೇ ಸಮಯಕ್ಕೆ ಇದೆ.',
    AUCTION_START_TOO_EARLY: '{{startsAt, dateTime}} ನಂತರದ ಸಮಯ ಆಯ್ಕೆಮಾಡಿ.',
  },
  alertMessages: {
    auctionScheduled: {
      title: '{{startsAt, shortDate}} ರಂದು {{groupCode}} ಹರಾಜು',
      body: 'ತಿಂಗಳು {{monthNumber}}ರ ಹರಾಜು {{startsAt, weekdayDate}} ರಂದು {{startsAt, time}}ಕ್ಕೆ ಆರಂಭವಾಗುತ್ತದೆ.',
    },
    auctionReminder: {
      title: '{{groupCode}} ಹರಾಜು ನಾಳೆ',
      body: 'ಹರಾಜು {{startsAt, weekdayDate}} ರಂದು {{startsAt, time}}ಕ್ಕೆ ಆರಂಭವಾಗುತ್ತದೆ.',
    },
    auctionTicketOverdue: {
      title: '{{groupCode}} ರಲ್ಲಿ ಬಿಡ್ ಮಾಡಲು ಈಗಲೇ ಪಾವತಿಸಿ',
      body: '{{startsAt, dateTime}} ಒಳಗೆ {{amountPaise, rupees}} ಪಾವತಿಸಿ, ಅದು ಖಚಿತವಾದರೆ ಮಾತ್ರ ಟಿಕೆಟ್ {{ticketNumber}} ಬಿಡ್ ಮಾಡಬಹುದು.',
    },
    auctionPaymentPending: {
      title: 'ನಿಮ್ಮ {{groupCode}} ಪಾವತಿ ಇನ್ನೂ ಖಚಿತವಾಗಿಲ್ಲ',
      body: 'ಖಚಿತವಾಗುವವರೆಗೆ ಟಿಕೆಟ್ {{ticketNumber}} ಬಿಡ್ ಮಾಡಲಾಗದು. ಹರಾಜು {{startsAt, dateTime}}ಕ್ಕೆ ಇದೆ. ನಿಮ್ಮ ಶಾಖೆಗೆ ಕರೆ ಮಾಡಿ.',
    },
    auctionStarted: {
      title: '{{groupCode}} ಹರಾಜು ಆರಂಭವಾಗಿದೆ',
      body: 'ತಿಂಗಳು {{monthNumber}}ರ ಹರಾಜು ನಡೆಯುತ್ತಿದೆ. ಭಾಗವಹಿಸಲು ಒತ್ತಿ.',
    },
    auctionRescheduled: {
      title: '{{groupCode}} ಹರಾಜಿನ ದಿನಾಂಕ ಬದಲಾಗಿದೆ',
      body: 'ಹೊಸ ಸಮಯ {{startsAt, dateTime}}. ಈವರೆಗಿನ ಬಿಡ್‌ಗಳು ಮಾನ್ಯ. ಕಾರಣ: {{reason, presetReason}}',
    },
    auctionInterrupted: {
      title: '{{groupCode}} ಹರಾಜಿಗೆ ಹೊಸ ದಿನಾಂಕ',
      body: 'ನಮ್ಮ ಸೇವೆ ಸ್ಥಗಿತವಾಗಿದ್ದರಿಂದ ಹೊಸ ಸಮಯ {{startsAt, dateTime}}. ಈವರೆಗಿನ ಬಿಡ್‌ಗಳು ಮಾನ್ಯ.',
    },
    auctionSuspended: {
      title: '{{groupCode}} ಹರಾಜು ಹೊಸ ದಿನಾಂಕಕ್ಕೆ ಕಾಯುತ್ತಿದೆ',
      body: 'ತಿಂಗಳು {{monthNumber}} ನಿರ್ಧಾರವಾಗಲಿಲ್ಲ. ಶಾಖೆ ದಿನಾಂಕ ನಿಗದಿಪಡಿಸಿದಾಗ ತಿಳಿಸುತ್ತೇವೆ.',
    },
    auctionNeedsDate: {
      title: '{{groupCode}} ಹರಾಜಿಗೆ ಹೊಸ ದಿನಾಂಕ ನಿಗದಿಪಡಿಸಿ',
      body: 'ತಿಂಗಳು {{monthNumber}} ನಿರ್ಧಾರವಾಗಲಿಲ್ಲ. ಸದಸ್ಯರು ಕಾಯುತ್ತಿದ್ದಾರೆ.',
    },
  },
  auditMessages: {
    auctionScheduled:
      '{{groupCode}}, ತಿಂಗಳು {{monthNumber}}ರ ಹರಾಜನ್ನು {{startsAt, dateTime}}ಕ್ಕೆ ನಿಗದಿಪಡಿಸಿದರು',
    auctionCalendarScheduled:
      '{{groupCode}} ಗುಂಪಿನ {{auctionCount}} ಹರಾಜುಗಳನ್ನು ತಿಂಗಳು {{monthNumber}} ({{startsAt, dateTime}}) ರಿಂದ ನಿಗದಿಪಡಿಸಿದರು',
    auctionRescheduled:
      '{{groupCode}}, ತಿಂಗಳು {{monthNumber}}ರ ಹರಾಜನ್ನು {{startsAt, dateTime}}ಕ್ಕೆ ಬದಲಿಸಿದರು: {{reason, presetReason}}',
  },
};

export const defaulters = {
  title: 'Defaulters',
  arrears: 'Arrears',
  emptyTitle: 'No defaulters here',
  emptyMessage: 'A ticket appears here when an instalment is more than 5 days late.',
  total_one: 'Overdue on {{count}} ticket',
  total_other: 'Overdue on {{count}} tickets',
  ageBand: {
    UpTo30: '6–30 days',
    UpTo60: '31–60 days',
    UpTo90: '61–90 days',
    Over90: 'Over 90 days',
  },
  age: '{{ageDays}} days late',
  stage: {
    NotOverdue: 'Nothing is overdue',
    Prized: 'Has won, so cannot be removed',
    Pledged: 'Pledged, so cannot be removed',
    NoticeNeeded: 'No notice sent yet',
    NoticeRunning: 'Notice sent',
    Removable: 'Notice has ended: can be removed',
    Removed: 'Subscriber removed',
  },
  reminder:
    'Dear {{userName}}, ticket {{ticketNumber}} of your chit {{groupCode}} has {{overduePaise, rupees}} overdue. Please pay in the app or at the branch.',
  paymentToConfirm: 'Payment to confirm',
  pendingPayment: 'A payment for this ticket is waiting to be confirmed. Check it first.',
  guarantorPayment: "Record this guarantor's payment",
  notice: {
    send: 'Send notice',
    effect: 'The subscriber gets 7 days to pay the arrears and keep the ticket.',
    delivery:
      'The notice arrives in the app. Give a written copy to a subscriber who does not use it.',
    sentOn: 'Notice sent {{removalNoticeAt, date}}',
    deadline: 'Last day to pay: {{deadlineDate, date}}',
  },
  removal: {
    title: 'Removal',
    confirmTitle: 'Remove {{userName}}?',
    effect:
      'The ticket becomes vacant and its dividends go to the next holder. The refund falls due when it is taken again, or the chit ends. This cannot be undone.',
    feeHint: 'At most {{maxPaise, rupees}}. You may lower it.',
    vacated: 'The ticket was vacated on {{removedAt, date}}, for a new subscriber to join.',
    viewRefund: 'View refund',
  },
  errors: {
    REMOVAL_WITHOUT_ARREARS: 'This ticket has nothing overdue.',
    REMOVAL_OF_PRIZED_TICKET:
      'A ticket that has won cannot be removed. Collect from the subscriber or a guarantor.',
    REMOVAL_OF_PLEDGED_TICKET: 'This ticket is the surety for a prize, so it cannot be removed.',
    REMOVAL_BEFORE_NOTICE_END: 'A subscriber can be removed only after a notice of 7 full days.',
    REMOVAL_FEE_TOO_LARGE: 'The fee cannot be more than {{maximumPaise, rupees}}.',
  },
  alertMessages: {
    removalNoticeSent: {
      title: 'Removal notice for {{groupCode}}',
      body: 'Ticket {{ticketNumber}} has {{overduePaise, rupees}} overdue. Pay by {{deadlineDate, date}} to keep it.',
    },
    subscriberRemoved: {
      title: 'You have been removed from {{groupCode}}',
      body: 'Ticket {{ticketNumber}} stayed unpaid after the notice. Your refund is {{refundPaise, rupees}}, after a fee of {{feePaise, rupees}}.',
    },
  },
  auditMessages: {
    removalNoticeSent: 'Sent a removal notice to ticket {{ticketNumber}}',
    subscriberRemoved:
      'Removed the holder of ticket {{ticketNumber}}, with a fee of {{feePaise, rupees}}',
  },
};

export const defaulters = {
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
      body: 'Ticket {{ticketNumber, ticket}} has {{overduePaise, rupees}} overdue. Pay by {{deadlineDate, date}} to keep it.',
    },
    subscriberRemoved: {
      title: 'You have been removed from {{groupCode}}',
      body: 'Ticket {{ticketNumber, ticket}} stayed unpaid after the notice. Your refund is {{refundPaise, rupees}}, after a fee of {{feePaise, rupees}}.',
    },
  },
  auditMessages: {
    removalNoticeSent: 'Sent a removal notice to ticket {{ticketNumber, ticket}}',
    subscriberRemoved:
      'Removed the holder of ticket {{ticketNumber, ticket}}, with a fee of {{feePaise, rupees}}',
  },
};

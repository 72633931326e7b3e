export const refunds = {
  title: 'Refunds',
  emptyTitle: 'No refunds here',
  emptyMessage: 'Refunds come from removals, cancelled groups and money that no instalment needs.',
  state: {
    Due: 'To pay',
    Deferred: 'Not due yet',
    Paid: 'Refunded',
  },
  cause: {
    UnappliedPayment: 'Payment not applied to a ticket',
    CancelledGroup: 'Group cancelled',
    Removal: 'Removed from the group',
    Excess: 'Paid more than was due',
  },
  amountPaid: 'Amount paid in',
  removalFee: 'Removal fee',
  ticketVacant: 'Ticket is still vacant',
  dueSince: 'Due since {{dueAt, date}}',
  deletedPayee:
    'This subscriber has left the app. Send the money back to the account that it came from.',
  record: 'Record refund',
  done: 'Refund recorded',
  voucher: 'Refund voucher',
  errors: {
    REFUND_NOT_DUE: 'This refund falls due when the ticket is taken again, or the chit ends.',
  },
  alertMessages: {
    refundPaid: {
      title: 'Your refund is paid',
      body: '{{amountPaise, rupees}} from {{groupCode}} was sent to your bank account.',
    },
  },
  auditMessages: {
    refundPaid: 'Paid a refund of {{amountPaise, rupees}}',
  },
};

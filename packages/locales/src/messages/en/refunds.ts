export const refunds = {
  voucher: 'Refund voucher',
  amountPaid: 'Amount paid in',
  removalFee: 'Removal fee',
  cause: {
    UnappliedPayment: 'Payment not applied to a ticket',
    CancelledGroup: 'Group cancelled',
    Removal: 'Removed from the group',
    Excess: 'Paid more than was due',
  },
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

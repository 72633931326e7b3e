export const operatorPayments = {
  queue: {
    title: 'Payments',
    search: 'Name, phone, reference or UTR',
    waiting: 'Waiting',
    blocksBid: 'Blocks a bid · {{startsAt, shortDate}}, {{startsAt, time}}',
    joining: 'Joining',
    openClaim: 'Failed · UTR to check',
    refundable: 'Refundable',
    emptyTitle: 'No payments are waiting',
    emptyMessage: 'New payments appear here as subscribers send them.',
    emptyHistoryTitle: 'No payments here',
  },
  detail: {
    claimedReference: 'UTR given by the payer',
    startedAt: 'Started on',
    quotedAmount: 'Amount expected',
    confirmedBy: 'Confirmed by',
    reversedAt: 'Reversed on',
    blocksBid:
      'This ticket cannot bid on {{startsAt, dateTime}} until its overdue amount is confirmed.',
    conflictTitle: 'Another payment has this UTR',
    willBeRefundable:
      'This money cannot go to the ticket. Confirming it makes it refundable in full.',
    refundable: 'This money is not applied to a ticket. Pay it back from Refunds.',
    refunded: 'Refunded on {{refundedAt, date}}',
    stillConfirmable: 'You can still confirm it if you find the money.',
    openClaim: 'The payer has given a UTR. Look for it in the bank, then confirm or reject.',
    Expired: 'Not confirmed in time',
    Cancelled: 'Cancelled',
    Rejected: 'Rejected: {{reason, presetReason}}',
  },
  form: {
    amount: 'Amount received',
    method: 'Received as',
    bankReferenceHint: "As it appears in the company's bank statement.",
    chequeNumber: 'Cheque number',
    chequeNumberInvalid: 'Enter the 6 digits printed on the cheque',
    chequeBankName: "Cheque's bank",
  },
  confirm: {
    action: 'Confirm payment',
    effect: 'The amount goes into the ledger and a receipt is issued.',
    joiningEffect: 'The subscriber gets ticket {{ticketNumber}} and a receipt.',
    less: '{{differencePaise, rupees}} less than expected. The rest stays due.',
    more: '{{differencePaise, rupees}} more than expected. It counts toward the next instalment, or is refundable after the last.',
    done: 'Payment confirmed',
  },
  reject: {
    action: 'Reject payment',
    effect:
      'The payment of {{amountPaise, rupees}} fails, and any ticket held for it is released. The subscriber sees your reason.',
    claimEffect:
      'The payment of {{amountPaise, rupees}} stays failed, and leaves the waiting list. The subscriber sees your reason.',
    reasons: {
      notInStatement: 'Not in the bank statement',
      wrongReference: 'The UTR belongs to another payment',
      duplicate: 'Entered twice',
    },
    done: 'Payment rejected',
  },
  reverse: {
    action: 'Reverse payment',
    hint: 'For a bounced cheque or a wrong confirmation',
    effect:
      '{{amountPaise, rupees}} is taken back in the ledger, and any instalment that it paid reopens. This cannot be undone.',
    joiningEffect: 'The subscriber keeps the ticket, and owes this amount again.',
    reasons: {
      chequeBounced: 'Cheque bounced',
      wrongConfirmation: 'Confirmed by mistake',
      wrongAmount: 'Wrong amount entered',
    },
    done: 'Payment reversed',
  },
  counter: {
    title: 'Record payment',
    search: 'Name, phone or group code',
    promptTitle: 'Who is paying?',
    promptMessage: 'Search by name or phone, or by group code and ticket, like SV-12/18.',
    nothingDue: 'Nothing due',
    outstanding: 'Due now',
    overdue: '{{overduePaise, rupees}} overdue',
    latestPayment: 'Last payment: {{amountPaise, rupees}}',
    duplicateTitle: '{{amountPaise, rupees}} is already recorded today',
    duplicateMessage:
      '{{method}}, {{confirmedAt, time}}, on this ticket. Check that this is not the same money.',
    unresolvedTitle: '{{amountPaise, rupees}} may already be recorded',
    unresolvedMessage:
      'You sent it from this phone, but no answer came. Press Record payment to finish it. This entry counts only once.',
    enterAnother: 'Enter a different payment',
    unconfirmedTitle: 'Started in the app',
    unconfirmedHint: 'If this is the same money, open it and confirm it there.',
    foreman: 'Foreman',
    guarantor: 'Guarantor',
    guarantorName: "Guarantor's name",
    done: 'Payment recorded',
  },
  errors: {
    BANK_REFERENCE_USED: 'This bank reference already confirms another payment.',
    CHEQUE_INVALID: 'Enter the 6-digit cheque number and the name of its bank.',
    CHEQUE_USED: 'This cheque is already recorded for this subscriber.',
    CASH_LIMIT_REACHED:
      'Cash from one person in a day must stay below {{limitPaise, rupees}}. This would make it {{totalPaise, rupees}}. Take a cheque or a transfer.',
    REVERSAL_OF_SET_OFF: 'This amount was deducted from a prize, so it cannot be reversed.',
    REVERSAL_AFTER_REFUND: 'This money has been refunded, so the payment cannot be reversed.',
    REVERSAL_AFTER_CLOSURE: 'The group is closed, so its payments cannot be reversed.',
  },
  auditMessages: {
    paymentConfirmed: 'Confirmed payment {{reference}} of {{amountPaise, rupees}}',
    paymentRecorded: 'Recorded payment {{reference}} of {{amountPaise, rupees}} at the counter',
    paymentRejected:
      'Rejected payment {{reference}} of {{amountPaise, rupees}}: {{reason, presetReason}}',
    paymentReversed:
      'Reversed payment {{reference}} of {{amountPaise, rupees}}: {{reason, presetReason}}',
  },
};

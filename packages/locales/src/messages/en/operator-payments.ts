export const operatorPayments = {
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
    paymentRejected: 'Rejected payment {{reference}} of {{amountPaise, rupees}}: {{reason}}',
    paymentReversed: 'Reversed payment {{reference}} of {{amountPaise, rupees}}: {{reason}}',
  },
};

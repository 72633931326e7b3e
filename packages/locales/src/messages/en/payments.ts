export const payments = {
  instant: '{{instant, date}}, {{instant, time}}',
  foreman: 'Foreman (the company)',
  guarantor: '{{guarantorName}} (guarantor)',
  months: {
    none: 'Paid ahead',
    single: 'Month {{monthNumber}}',
    range: 'Months {{firstMonthNumber}} to {{lastMonthNumber}}',
  },
  fields: {
    receiptNumber: 'Receipt number',
    confirmedAt: 'Received on',
    subscriber: 'Subscriber',
    payer: 'Paid by',
    chit: 'Chit',
    ticket: 'Ticket',
    method: 'Method',
    bankReference: 'Bank reference (UTR)',
    cheque: 'Cheque',
    reference: 'Payment reference',
    registrationNumber: 'Registration number',
  },
  document: {
    title: 'Payment receipt',
    amount: 'Amount received',
    reversedTitle: 'Payment receipt: REVERSED',
    reversedAmount: 'Amount reversed',
    reversed:
      'Reversed on {{reversedAt, date}}. This is no longer proof of payment. Reason: {{reason}}',
    refundable: 'Not applied to a ticket. Refundable in full.',
    footer: 'This receipt is made by computer and needs no signature.',
  },
  errors: {
    JOIN_KYC_REQUIRED: 'You can join once the branch has verified your KYC.',
    JOIN_BANK_ACCOUNT_REQUIRED: 'Add your bank account first. Your prize is paid there.',
    JOIN_HOLD_LIMIT_REACHED:
      'Two tickets are already held for you. You can join again when one is confirmed or cancelled.',
    JOIN_NO_TICKET_LEFT: 'Every ticket in this group is taken or held for someone.',
    JOIN_QUOTE_CHANGED:
      'The amount to join is now {{payablePaise, rupees}}. Check it and pay again.',
    UPI_LIMIT_EXCEEDED: 'UPI allows up to {{upiLimitPaise, rupees}}. Use a bank transfer for more.',
    PAYMENT_TOO_LARGE: 'The amount cannot be more than {{maximumPaise, rupees}}.',
    TOO_MANY_UNCONFIRMED_PAYMENTS:
      'Too many payments are waiting for this ticket. Cancel one, or wait for the branch.',
    TICKET_NOT_PAYABLE: 'This ticket no longer takes payments.',
    BANK_REFERENCE_INVALID:
      'Enter the 12 digits of a UPI or IMPS reference, or the 16 or 22 characters of a NEFT or RTGS one.',
  },
  alertMessages: {
    ticketHeld: {
      title: 'Ticket {{ticketNumber}} is held for you',
      body: 'Pay {{amountPaise, rupees}} by {{expiresAt, dateTime}} to join {{planName}}.',
    },
    ticketConfirmed: {
      title: 'You have joined {{planName}}',
      body: 'We received {{amountPaise, rupees}}. Ticket {{ticketNumber}} is yours.',
    },
    ticketReleased: {
      title: 'Ticket {{ticketNumber}} was released',
      body: 'Your payment to join {{planName}} was not confirmed. If you did pay, send us the bank reference.',
    },
    joiningAgreementDue: {
      title: 'Sign your agreement',
      body: 'Read and sign the agreement for {{planName}}, ticket {{ticketNumber}}.',
    },
    paymentConfirmed: {
      title: '{{amountPaise, rupees}} received',
      body: 'Your receipt for {{planName}}, ticket {{ticketNumber}}, is ready.',
    },
    paymentRefundable: {
      title: '{{amountPaise, rupees}} will be refunded',
      body: 'We received it, but could not apply it to a ticket in {{planName}}.',
    },
    paymentExpired: {
      title: 'Payment not confirmed',
      body: 'We have not found your {{amountPaise, rupees}} for {{planName}}. If you did pay, send us the bank reference.',
    },
    paymentRejected: {
      title: 'Payment not received',
      body: 'The branch could not confirm {{amountPaise, rupees}} for {{planName}}. Reason: {{reason}}',
    },
    paymentReversed: {
      title: 'Payment reversed',
      body: 'The branch reversed {{amountPaise, rupees}} for {{planName}}. Reason: {{reason}}',
    },
    instalmentReopened: {
      title: 'An earlier payment was reversed',
      body: '{{amountPaise, rupees}} paid on {{planName}}, ticket {{ticketNumber}}, before its transfer to you was reversed. Please check what is due.',
    },
  },
};

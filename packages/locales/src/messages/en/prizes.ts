export const prizes = {
  monthPrize: 'Prize of month {{monthNumber}}',
  amounts: {
    chitValue: 'Chit value',
    discount: 'Discount',
    gst: 'GST on commission',
    setOff: 'Overdue instalments',
    transferred: 'Sent to the bank',
  },
  transfer: {
    paidOn: 'Paid on',
    date: '{{paidAt, date}}',
    account: 'Bank account',
  },
  voucher: {
    title: 'Prize voucher',
    payee: 'Paid to',
    group: 'Group',
    ticket: 'Ticket',
    item: 'Details',
    amount: 'Amount',
    company: 'For the company',
    recipient: 'Received by',
  },
  errors: {
    SURETY_NOT_NEEDED: 'This ticket does not need surety now.',
    SURETY_DOCUMENT_REQUIRED: 'Add at least one document',
    SURETY_PLEDGE_ENDED:
      'That ticket is no longer pledged. Reject this surety and ask for another.',
    GUARANTOR_PHONE_INVALID: 'Each guarantor needs a mobile number of their own',
    TICKET_NOT_PLEDGEABLE: 'That ticket can no longer be pledged. Choose another.',
    PAYOUT_SURETY_REQUIRED: 'Accept the surety before paying the prize.',
    PAYOUT_AMOUNT_CHANGED: 'The amount to send is now {{amountPaise, rupees}}. Check it again.',
    PAYEE_ACCOUNT_UNVERIFIED: 'Money is sent only to a verified bank account.',
  },
  alertMessages: {
    suretyEntered: {
      title: 'The branch has entered your surety',
      body: 'The surety for ticket {{ticketNumber, ticket}} of {{groupCode}} is now in review.',
    },
    suretyAccepted: {
      title: 'Your surety is accepted',
      body: 'Your {{groupCode}} prize is due to be paid by {{deadlineDate, date}}.',
    },
    suretyRejected: {
      title: 'Please give surety again',
      body: 'Your surety for {{groupCode}} was not accepted: {{reason}}',
    },
    prizePaid: {
      title: 'Your {{groupCode}} prize is paid',
      body: '{{transferPaise, rupees}} was sent to your bank account. The voucher has the details.',
    },
    prizeSetOff: {
      title: 'Your {{groupCode}} prize went to your dues',
      body: 'All {{setOffPaise, rupees}} of it paid your overdue instalments.',
    },
  },
  auditMessages: {
    suretyEntered: 'Entered surety for ticket {{ticketNumber, ticket}}',
    suretyAccepted: 'Accepted the surety of ticket {{ticketNumber, ticket}}',
    suretyRejected: 'Rejected the surety of ticket {{ticketNumber, ticket}}: {{reason}}',
    prizePaid: 'Paid {{transferPaise, rupees}} as the prize of ticket {{ticketNumber, ticket}}',
    prizeSetOff:
      'Applied the prize of ticket {{ticketNumber, ticket}}, {{setOffPaise, rupees}}, to its dues',
  },
};

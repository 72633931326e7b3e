export const prizes = {
  monthPrize: 'Prize of month {{monthNumber}}',
  stage: {
    SuretyNeeded: 'Surety needed',
    SuretyReview: 'To review',
    Payable: 'To pay',
    Paid: 'Paid',
  },
  amounts: {
    chitValue: 'Chit value',
    discount: 'Discount',
    gst: 'GST on commission',
    setOff: 'Overdue instalments',
    toTransfer: 'To send',
    transferred: 'Amount sent',
  },
  card: {
    won: 'You won month {{monthNumber}}',
    unpaid: 'You receive, after {{gstPaise, rupees}} GST',
    unpaidAfterDues:
      'You receive, after {{gstPaise, rupees}} GST and {{setOffPaise, rupees}} overdue',
    paid: 'You received, after {{gstPaise, rupees}} GST',
    paidAfterDues:
      'You received, after {{gstPaise, rupees}} GST and {{setOffPaise, rupees}} overdue',
  },
  timeline: {
    wonOn: '{{wonAt, date}} · prize {{prizePaise, rupees}}',
    suretyTypes: 'Guarantors, a deposit, gold, property or another ticket',
    inReview: 'Branch is checking the surety',
    sent: 'Sent {{submittedAt, date}}',
    accepted: 'Surety accepted',
    acceptedOn: 'Sent {{submittedAt, shortDate}} · accepted {{reviewedAt, date}}',
    rejected: 'Surety not accepted',
    rejectedOn: 'Rejected {{reviewedAt, date}}: {{rejectionReason, presetReason}}',
    notNeeded: 'No surety is due',
    payment: 'Payment to the bank account',
    paymentTo: 'Payment to {{account}}',
    setOff: 'Applied to overdue instalments',
    period_one: 'Within {{count}} day of approval',
    period_other: 'Within {{count}} days of approval',
    due: 'Due by {{deadlineDate, date}}',
    late: 'Late: it was due by {{deadlineDate, date}}',
    paid: 'Paid {{paidAt, date}}',
  },
  surety: {
    give: 'Give surety',
    enter: 'Enter surety',
    heading: 'To receive {{transferPaise, rupees}}',
    purpose:
      'Surety covers the instalments still to be paid, at most {{remainingLiabilityPaise, rupees}}. The prize is paid once the branch accepts it.',
    type: 'Kind of surety',
    about: {
      Guarantors: 'People who will pay a missed instalment',
      Deposit: 'A fixed deposit or savings certificate',
      Gold: 'Jewellery or coins, kept by the branch',
      Property: 'Land or a building, with its title deed',
      Pledge: 'A running ticket that has not won yet',
    },
    noTicket: 'No other ticket can be pledged',
    guarantor: 'Guarantor {{number}}',
    addGuarantor: 'Add another guarantor',
    description: 'Description',
    descriptionHints: {
      Deposit: 'Bank, deposit number, amount and maturity date',
      Gold: 'The items, their weight in grams and their purity',
      Property: 'Address, survey number, owner and value',
    },
    document: 'Document {{number}}',
    optional: 'Optional',
    documentHints: {
      Guarantors: 'A signed guarantee letter, or proof of income',
      Deposit: 'The deposit receipt',
      Gold: "The valuer's certificate, or the purchase bill",
      Property: 'The title deed or encumbrance certificate',
    },
    ticket: 'Ticket to pledge',
    ticketValue: '{{chitValuePaise, lakhs}} chit · {{paidPaise, rupees}} paid',
    pledgeEffect: 'A pledged ticket cannot bid until this chit ends or the branch releases it.',
    send: 'Send for review',
    sendEffect: 'You cannot change it during the review.',
    sent: 'Surety sent for review',
  },
  queue: {
    title: 'Prizes and sureties',
    late: 'Delayed by the branch',
    won: 'Won {{wonAt, date}}',
    emptyTitle: 'No prizes here',
    emptyMessage: 'A prize joins the queue as soon as its month has a winner.',
  },
  review: {
    title: 'Surety',
    liability: 'For instalments of up to {{remainingLiabilityPaise, rupees}}',
    accept: 'Accept surety',
    acceptTitle: 'Accept this surety?',
    acceptEffect:
      'The ticket becomes PS, and the payout period for {{transferPaise, rupees}} starts. This cannot be undone.',
    rejectTitle: 'Reject this surety?',
    rejectEffect:
      'The subscriber sees your reason and can give surety again. A pledged ticket is released.',
    reasons: {
      unreadable: 'A document is missing or cannot be read',
      insufficient: 'It does not cover the remaining instalments',
      unconfirmed: 'We could not confirm the details',
    },
  },
  payout: {
    waitingSince: 'Waiting for the branch since {{stageStartedAt, date}}.',
    record: 'Record payout',
    done: 'Payout recorded',
  },
  transfer: {
    paidOn: 'Paid on',
    date: '{{paidAt, date}}',
    account: 'Bank account',
    companyAccount: "Company's account",
    unverified: 'No verified bank account',
    effect:
      "Send the money from the company's bank first, then enter its reference. This cannot be undone.",
    setOffEffect:
      'The whole prize goes to overdue instalments, so nothing is sent. This cannot be undone.',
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
    PAYEE_ACCOUNT_UNVERIFIED: 'Money is sent only to an account that the branch has verified.',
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
      body: 'Your surety for {{groupCode}} was not accepted: {{reason, presetReason}}',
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
    suretyRejected:
      'Rejected the surety of ticket {{ticketNumber, ticket}}: {{reason, presetReason}}',
    prizePaid: 'Paid {{transferPaise, rupees}} as the prize of ticket {{ticketNumber, ticket}}',
    prizeSetOff:
      'Applied the prize of ticket {{ticketNumber, ticket}}, {{setOffPaise, rupees}}, to its dues',
  },
};

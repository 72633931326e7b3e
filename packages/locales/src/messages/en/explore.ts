export const explore = {
  seePlans: 'Explore',
  join: 'Join',
  ticketsLeft_one: '{{count}} ticket left',
  ticketsLeft_other: '{{count}} tickets left',
  noTicketsLeft: 'No tickets left',
  startsOn: 'Starts {{startDate, shortDate}} · {{branchName}} branch',
  startsWhenFull: 'Starts when full · {{branchName}} branch',
  empty: {
    title: 'No plans here right now',
    message: 'Try another filter, or come back soon.',
    showAllValues: 'Show all chit values',
  },
  estimate: {
    shortTitle: 'Est. dividend',
    title: 'Estimated dividend over {{monthCount}} months',
    monthly: 'About {{amountPaise, rupees}} a month, on average',
    basis_one:
      'An estimate from {{count}} past auction, not a promise. Your dividend depends on the bids in your group.',
    basis_other:
      'An estimate from {{count}} past auctions, not a promise. Your dividend depends on the bids in your group.',
    none: 'No estimate yet',
    noHistory: 'Estimates come from our past auctions, and none has been held yet.',
  },
  documents: {
    title: 'Read before you join',
    missing: 'Ask the branch for a copy',
  },
  howItWorks: 'How it works',
  steps: {
    pay: {
      title: 'Everyone pays each month',
      body: '{{memberCount}} members pay up to {{instalmentPaise, rupees}} each.',
    },
    bid: {
      title: 'One member takes the prize',
      body: "Whoever offers the largest discount in that month's auction. Every ticket wins once.",
    },
    share: {
      title: 'The discount is shared',
      body: 'After the commission, it is your dividend, and lowers your next instalment.',
    },
    continue: {
      title: 'After you win',
      body: 'You give surety, receive the prize less GST on the commission, and pay until the last month.',
    },
  },
  blockers: {
    kyc: 'Complete KYC',
    kycStates: {
      None: 'ID, PAN and a selfie',
      Submitted: "Only the branch's check is left",
      Rejected: 'Please send your details again',
    },
    bankAccount: 'Add your bank account',
    bankAccountReason: 'Your prize is paid there',
  },
  vacancies: {
    title: 'Vacant tickets',
    benefit: 'Join a running group, get its past dividends',
    lastDiscount: 'Last discount',
    currentBid: 'Current bid',
    noBid: 'None yet',
    subscribers: 'Subscribers',
    planDetails: 'Plan details',
    emptyTitle: 'No vacant tickets now',
    emptyMessage:
      'One appears here when a member leaves a running group. You can join a new group today.',
  },
  arrears: {
    instalments_one: '{{count}} instalment',
    instalments_other: '{{count}} instalments',
    dividends: 'Past dividends',
    total: 'Pay to join',
    byMonth: 'Month by month',
  },
};

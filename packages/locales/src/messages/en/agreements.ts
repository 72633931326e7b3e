export const agreements = {
  title: 'Chit agreement',
  sign: 'Sign your agreement',
  introduction: 'Read it, add your address and nominee, then confirm with an OTP.',
  form: {
    title: 'Address and nominee',
    address: 'Postal address',
    addressHint: 'House, street, town and PIN code.',
    nomineeName: "Nominee's name",
    nomineeHint: 'The person who receives your money if you die.',
    nomineeRelationship: "Nominee's relationship",
    relationshipHint: 'Like wife, husband, son or mother.',
    consent: 'I have read the agreement and I agree to it',
    submit: 'Sign with OTP',
  },
  confirmation: {
    title: 'Give your consent',
    message:
      'You agree to pay every instalment of ticket {{ticketNumber}} in {{planName}}. This cannot be undone.',
    action: 'I agree',
  },
  signed: {
    title: 'Agreement signed',
    message: 'Your consent was recorded on {{signedAt, date}}. Your copy is under Certificates.',
    view: 'View agreement',
  },
  showNewText: 'Show the new text',
  ended: 'This chit has ended, so there is nothing to sign',
  record: {
    title: 'Record of consent',
    nomineeRelationship: "Nominee's relationship",
    phone: 'Confirmed by an OTP sent to',
    signedAt: 'Consent given on',
    time: '{{signedAt, date}}, {{signedAt, timeWithSeconds}} IST',
    textHash: 'SHA-256 of the clauses above',
    footer: 'This is a record of consent by OTP. It is not a certified electronic signature.',
  },
  clauses: {
    parties: {
      heading: 'Who agrees',
      body: 'This agreement is between {{companyName}} (the foreman) and {{subscriberName}} (you, the subscriber), under the Chit Funds Act, 1982. You hold ticket {{ticketNumber}} in group {{groupCode}} of the {{planName}} plan, registered as {{registrationNumber}} and run by the {{branchName}} branch.',
    },
    chit: {
      heading: 'The chit',
      body: 'The chit value is {{chitValuePaise, rupees}}. The group has {{memberCount}} tickets and runs for {{memberCount}} months, from {{startDate, date}} to {{lastDueDate, monthYear}}. Each ticket takes the prize once. If the group never starts, you get back all that you paid.',
    },
    instalments: {
      heading: 'Your instalments',
      body: "Each month you pay {{grossPaise, rupees}}, less the previous month's dividend, before and after you take the prize. It is due on the same day of the month as the start date, and never sooner than {{dueNoticeDays}} days after the previous auction. It is overdue if it is still unpaid {{gracePeriodDays}} days later. Your money settles the oldest instalment first.",
    },
    auction: {
      heading: 'The auction',
      body: 'Each month the ticket that offers the largest discount wins. A bid is at least {{commissionPaise, rupees}} and at most {{capPaise, rupees}}. Below that maximum, it must beat the top bid by at least {{minimumStepPaise, rupees}}. A tie, or a month with no bids, is decided by a draw. A ticket that is overdue, is pledged or has already won cannot bid. The last ticket wins without an auction.',
    },
    foremanMonth: {
      heading: "The foreman's month",
      body: 'The foreman holds one ticket and takes the whole chit value in month {{foremanMonthNumber}}. That month has no auction, commission or dividend.',
    },
    dividend: {
      heading: 'Commission and dividend',
      body: 'From each discount the foreman keeps a commission of {{commissionPaise, rupees}}, which is {{commissionBasisPoints, percent}} of the chit value. The rest is shared equally among all tickets as dividend.',
    },
    prize: {
      heading: 'Your prize',
      body: 'Your prize is the chit value less your discount. You must give surety for the instalments that remain. The foreman pays the prize to your verified bank account within {{payoutPeriodDays}} days of accepting the surety. GST on the commission, now {{gstBasisPoints, percent}}, and any overdue instalments are deducted.',
    },
    missedPayments: {
      heading: 'If you do not pay',
      body: 'If you have not won and are overdue, the foreman may send you a notice, and may remove you if you do not pay within {{removalNoticeDays}} days. You then lose your dividends. You get back what you paid, less a fee of at most {{commissionPaise, rupees}}, when the ticket is taken again or the last month is settled. If you have taken the prize, the foreman may recover what you owe from you and your surety.',
    },
    transfer: {
      heading: 'Transfer and nominee',
      body: "With the foreman's approval you may transfer a ticket that has not won, owes nothing and is not pledged. If you die, money due to you under this agreement is paid to your nominee, as the law provides.",
    },
    foremanDuties: {
      heading: "The foreman's duties",
      body: "The foreman obtains the government's sanction and the permission to start, and keeps a security deposit as the Act requires. The foreman gives you a receipt for every payment, and lets you see your ledger and the minutes of every auction.",
    },
    disputes: {
      heading: 'Disputes',
      body: "The plan's bye-laws also apply. Where they or this agreement differ from the Act, the Act prevails. A dispute about this chit goes to the Registrar of Chits with whom it is registered.",
    },
    consent: {
      heading: 'Your consent',
      body: 'By entering the OTP sent to your mobile number, you confirm that you have read this agreement and accept it. This is a record of your consent, not a certified electronic signature.',
    },
  },
  errors: {
    AGREEMENT_NOT_DUE: 'This agreement is already signed, or the chit has ended.',
    AGREEMENT_TEXT_CHANGED: 'The agreement changed after you opened it. Please read it again.',
  },
};

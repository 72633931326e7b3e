export const groupImports = {
  title: 'Import a group',
  steps: {
    terms: 'Step 1 of 3 · Terms',
    sheet: 'Step 2 of 3 · Sheet',
    preview: 'Step 3 of 3 · Check',
  },
  terms: {
    introduction: 'For a group that is already running. Copy its terms from the chit agreement.',
    planNameHint: 'An existing plan with the same terms is reused.',
    startDateHint: 'The date on which the first instalment was due.',
    edit: 'Change terms',
  },
  sheet: {
    title: 'One row for each ticket',
    message: 'Fill in the template, or use your own sheet with these headings.',
    holderColumns: 'Write Foreman for a company ticket. A vacant one has no name or mobile.',
    prizeColumns: 'For winners only: the month’s number, the discount, and Yes or No.',
    paidColumn: 'All the money received on the ticket so far, without dividends.',
    shareTemplate: 'Share the template',
    choose: 'Choose the sheet',
    chooseAgain: 'Choose again',
    checking: 'Checking every row…',
  },
  problems: {
    title_one: '{{count}} problem to correct',
    title_other: '{{count}} problems to correct',
    message: 'Nothing was imported. Correct the sheet and choose it again, or change the terms.',
    missingTickets: 'Tickets without a row: {{numbers}}. Add a row for each, even a vacant one.',
    missingMonths: 'Months without a winner: {{numbers}}. Enter each in its winner’s row.',
    unlisted: 'Not shown here: {{unlistedCount}} more.',
  },
  preview: {
    nextInstalment: 'Instalment {{monthNumber}} · due {{dueDate, date}}',
    ready: 'No problems found. Compare these figures with your books before you import.',
    overdue:
      'Instalment {{monthNumber}} will be overdue at once for everyone who has not paid it. Check the start date, and that the sheet is up to date.',
    existingPlan: 'Existing plan',
    totalPaid: 'Paid so far',
    arrears: 'Arrears',
    advances: 'Paid ahead',
    unpaidPrizes: 'Prizes to pay',
    months: 'Past months',
    noMonths: 'No month has been settled yet',
    monthResult: 'Discount {{discountPaise, rupees}} · dividend {{dividendPaise, rupees}}',
    prizeUnpaid: 'Prize not paid',
    ticketArrears: '{{amountPaise, rupees}} in arrears',
    ticketAdvance: '{{amountPaise, rupees}} paid ahead',
    action: 'Import group',
    question: 'Import {{groupCode}}?',
    effect:
      'Its tickets, past months and payments go into the ledger. Subscribers get no alert. This cannot be undone.',
  },
  done: {
    title: '{{groupCode}} is imported',
    message:
      'Ask its subscribers to sign in and complete KYC. Each sees their ticket once you have matched the names.',
    openGroup: 'Open the group',
  },
  queue: {
    title: 'Names to match',
    subtitle: 'Imported subscribers who have signed in',
    candidate: 'KYC name: {{candidateName}}',
    emptyTitle: 'No names to match',
    emptyMessage: 'An imported subscriber appears here after signing in and passing KYC.',
  },
  match: {
    title: 'Match to an account',
    sheetName: 'Name in the sheet',
    accountName: 'Signed in with this number',
    states: {
      noAccount: 'Nobody has signed in with this number yet.',
      unverified:
        'Someone has signed in with this number. You can match once their KYC is verified.',
      waiting: 'Compare the names. Match only if this is the same person.',
      dismissed: 'The account with this number was marked as a different person.',
    },
    action: 'Match',
    question: 'Are they the same person?',
    effect:
      'Every ticket, payment and prize of {{holderName}} moves to the account of {{candidateName}}. This cannot be undone.',
    done: 'Matched',
    doneMessage: '{{name}} can now see these tickets in the app.',
  },
  dismissal: {
    action: 'Different person',
    effect:
      '{{candidateName}} will see none of these tickets. The branch keeps managing them for {{holderName}}.',
    done: 'Marked as a different person',
  },
  phone: {
    action: 'Correct the number',
    effect: 'Whoever signs in with the new number still needs KYC and your match.',
    done: 'Number corrected',
  },
  errors: {
    GROUP_IMPORT_NOT_STARTED: 'The start date of a running group cannot be in the future.',
    GROUP_IMPORT_REGISTRATION_TAKEN: 'Group {{groupCode}} already has this registration number.',
    GROUP_IMPORT_NO_SUBSCRIBERS: 'This sheet names no subscriber. Fill it in and choose it again.',
    GROUP_IMPORT_SHEET_INVALID: 'This sheet has problems. Choose it again to see them.',
    HOLDER_CANDIDATE_INELIGIBLE: 'The account must have the same number and verified KYC.',
    CELL_ABOVE_MEMBER_COUNT:
      'Row {{rowNumber}}, {{column}}: “{{value}}” is too high. This group has {{memberCount}} tickets and months.',
    CELL_ABOVE_CHIT_VALUE:
      'Row {{rowNumber}}, {{column}}: “{{value}}” is more than the chit value, {{chitValuePaise, rupees}}.',
    CELL_HOLDER_MISSING:
      'Row {{rowNumber}}, {{column}}: a vacant ticket cannot have a prize or payments. Enter its holder.',
    CELL_MONTH_IN_FUTURE:
      'Row {{rowNumber}}, {{column}}: month {{value}} has not come yet. Check it and the start date.',
    CELL_DISCOUNT_OUT_OF_RANGE:
      'Row {{rowNumber}}, {{column}}: “{{value}}” must be from {{commissionPaise, rupees}} to {{capPaise, rupees}}, commission included.',
    CELL_LAST_MONTH_DISCOUNT:
      'Row {{rowNumber}}, {{column}}: the last month’s discount is the commission, {{commissionPaise, rupees}}.',
    CELL_FOREMAN_EXPECTED:
      'Row {{rowNumber}}, {{column}}: the terms keep ticket 1 for the company. Write Foreman, or change the terms.',
    CELL_FOREMAN_UNEXPECTED:
      'Row {{rowNumber}}, {{column}}: the terms do not keep this ticket for the company. Leave it vacant, or change the terms.',
    CELL_FOREMAN_MONTH_MISMATCH:
      'Row {{rowNumber}}, {{column}}: the terms give month {{foremanMonthNumber}} to the company’s ticket 1. Correct this or the terms.',
    CELL_FOREMAN_MONTH_UNDECLARED:
      'Row {{rowNumber}}, {{column}}: this is less than the commission. For the company’s own month, use ticket 1 and enter that month in the terms.',
    CELL_FOREMAN_DISCOUNT:
      'Row {{rowNumber}}, {{column}}: the company’s month has no discount. Write 0.',
  },
  alertMessages: {
    importedTicketMatched: {
      title: 'Your {{planName}} chit is in the app',
      body: 'See ticket {{ticketNumber}} of group {{groupCode}}, with all that you have paid so far.',
    },
  },
  auditMessages: {
    groupImported: 'Imported group {{groupCode}} with {{amountPaise, rupees}} paid so far',
    holderMatched: 'Matched the imported name {{holderName}} to {{candidateName}}',
    holderMatchDismissed: 'Marked {{holderName}} and {{candidateName}} as different people',
    holderPhoneCorrected: 'Corrected an imported number from {{previousPhone}} to {{phone}}',
  },
};

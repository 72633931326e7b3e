export const groups = {
  branch: 'Branch',
  allBranches: 'All branches',
  errors: {
    GROUP_CODE_TAKEN: 'Another group has this code.',
    GROUP_CAP_OUT_OF_RANGE: 'The maximum discount must be above the commission, and at most 40%.',
    GROUP_FOREMAN_MONTH_OUT_OF_RANGE: "The company's month must be one of this plan's months.",
    GROUP_TERMS_FROZEN: 'This group has opened, so its terms are fixed.',
    GROUP_REGISTRATION_MISSING: 'Enter the registration number.',
    GROUP_PSO_MISSING: 'Upload the PSO first.',
    GROUP_START_DATE_PASSED: 'The start date has passed. Choose a new one.',
    GROUP_TICKETS_VACANT: 'Every ticket must be taken first.',
    GROUP_CC_MISSING: 'Upload the CC first.',
    GROUP_MONTHS_UNSETTLED: 'Every month must be settled first.',
    GROUP_ACCOUNTS_UNCLEARED: 'Clear all dues, prizes and refunds first.',
    GROUP_ALREADY_STARTED: 'This group has started, so it cannot be cancelled.',
    CERTIFICATE_HOLDER_MISSING: 'No subscriber holds this ticket.',
  },
  alertMessages: {
    groupStarted: {
      title: '{{planName}} has started',
      body: 'Group {{groupCode}} is now running. Your ticket is number {{ticketNumber}}.',
    },
    groupClosed: {
      title: '{{planName}} is complete',
      body: 'Group {{groupCode}} has closed. Nothing is due on ticket {{ticketNumber}}.',
    },
    groupCancelled: {
      title: '{{planName}} will not start',
      body: 'Group {{groupCode}} is cancelled. All that you paid will be refunded. Reason: {{reason}}',
    },
  },
  auditMessages: {
    groupCreated: 'Created group {{groupCode}}',
    groupUpdated: 'Edited group {{groupCode}}',
    groupOpened: 'Opened group {{groupCode}} for joining',
    groupStarted: 'Started group {{groupCode}}',
    groupClosed: 'Closed group {{groupCode}}',
    groupCancelled: 'Cancelled group {{groupCode}}: {{reason}}',
    groupCertificateIssued: 'Uploaded the {{certificateType}} of {{groupCode}}',
    membershipCertificateIssued:
      'Uploaded the {{certificateType}} of {{groupCode}}, ticket {{ticketNumber}}',
  },
};

export const serviceRequests = {
  title: 'സേവന അപേക്ഷകൾ',
  yourRequests: 'നിങ്ങളുടെ അപേക്ഷകൾ',
  hints: {
    Transfer: 'ടിക്കറ്റ് മറ്റൊരാൾക്ക് നൽകാം',
    PledgeRelease: 'ഈട് ഒഴിവാക്കി വീണ്ടും വിളിക്കാം',
    NumberChange: 'പുതിയ നമ്പറിൽ സൈൻ ഇൻ ചെയ്യാം',
  },
  empty: {
    title: 'അപേക്ഷകൾ ഒന്നുമില്ല',
    message: 'മുകളിൽ ഒന്ന് തിരഞ്ഞെടുക്കുക. പുരോഗതി ഇവിടെ കാണാം.',
  },
  offerFrom: '{{userName}} നൽകുന്ന ടിക്കറ്റ്',
  answerNeeded: 'മറുപടി വേണം',
  send: 'അപേക്ഷ അയയ്ക്കുക',
  sent: 'അപേക്ഷ അയച്ചു',
  fields: {
    ticket: 'ഏത് ടിക്കറ്റ്?',
    recipientPhone: 'പുതിയ ഉടമയുടെ മൊബൈൽ നമ്പർ',
    recipientHint: 'അവർ ഈ ആപ്പിൽ സ്വീകരിക്കണം. സ്ഥിരീകരിച്ച KYC, ബാങ്ക് അക്കൗണ്ട് എന്നിവ വേണം.',
    optionalNote: 'ശാഖയ്ക്കുള്ള കുറിപ്പ് (നിർബന്ധമില്ല)',
    note: 'കുറിപ്പ്',
    currentPhone: 'ഇപ്പോഴത്തെ നമ്പർ',
    newPhone: 'പുതിയ മൊബൈൽ നമ്പർ',
    newPhoneHint: 'ഈ നമ്പറിലേക്ക് കോഡ് അയയ്ക്കും.',
    recipient: 'പുതിയ ഉടമ',
  },
  ticket: {
    paid: 'ഇതുവരെ അടച്ചത്',
    monthly: 'മാസം, പരമാവധി',
    remaining: 'ബാക്കി, പരമാവധി',
    open: 'എന്റെ ചിട്ടി കാണുക',
  },
  noTickets: {
    Transfer: 'കൈമാറാൻ ടിക്കറ്റ് ഒന്നുമില്ല',
    PledgeRelease: 'ഒരു ടിക്കറ്റും ഈട് വച്ചിട്ടില്ല',
  },
  blocked: {
    title: 'ഇപ്പോൾ കഴിയില്ല',
    message: 'കാരണം താഴെ ഓരോ ടിക്കറ്റിലും കാണാം.',
  },
  effects: {
    Transfer: 'അടച്ച മുഴുവൻ പണവും ടിക്കറ്റിനൊപ്പം മാറും. കമ്പനി റീഫണ്ട് നൽകില്ല; ആ കണക്ക് നിങ്ങൾ തമ്മിൽ തീർക്കുക.',
    PledgeRelease: 'ശാഖ ആദ്യം വേറെ ജാമ്യം ചോദിച്ചേക്കാം. ഈട് ഒഴിവായാൽ വീണ്ടും വിളിക്കാം.',
    NumberChange:
      'ശാഖ അംഗീകരിച്ചാൽ എല്ലാ ഫോണിലും സൈൻ ഔട്ട് ആകും. പിന്നെ പുതിയ നമ്പറിൽ മാത്രമേ സൈൻ ഇൻ ചെയ്യാനാകൂ.',
  },
  transfer: {
    confirmTitle: '{{planName}}, ടിക്കറ്റ് {{ticketNumber}} കൈമാറണോ?',
    acceptMessage: 'ശാഖ അംഗീകരിച്ചാൽ ബാക്കി തവണകൾ നിങ്ങൾ അടയ്ക്കണം.',
    yourPayments: 'ഈ ടിക്കറ്റിൽ നിങ്ങൾ അടച്ചവ',
    earlierPayments: 'മുമ്പ് അടച്ചവ',
    tellRecipient: 'ഈ ആപ്പിൽ സേവന അപേക്ഷകൾ തുറന്ന് സ്വീകരിക്കാൻ പുതിയ ഉടമയോട് പറയുക.',
  },
  answers: {
    accept: {
      label: 'സ്വീകരിക്കുക',
      title: 'ടിക്കറ്റ് സ്വീകരിക്കണോ?',
    },
    decline: {
      label: 'നിരസിക്കുക',
      title: 'ടിക്കറ്റ് നിരസിക്കണോ?',
    },
    withdraw: {
      label: 'പിൻവലിക്കുക',
      title: 'അപേക്ഷ പിൻവലിക്കണോ?',
    },
  },
  closingMessage: 'അപേക്ഷ അവസാനിക്കും; ഒന്നും മാറില്ല.',
  steps: {
    startedByBranch: 'ശാഖയിൽ തുടങ്ങി',
    awaitingRecipient: 'പുതിയ ഉടമയുടെ മറുപടി വരണം',
    accepted: '{{recipientName}} സ്വീകരിച്ചു',
    review: 'ശാഖയുടെ പരിശോധന',
    inReview: 'ശാഖ പരിശോധിക്കുന്നു',
  },
  outcomes: {
    Transfer: 'ടിക്കറ്റ് കൈമാറി',
    PledgeRelease: 'ഈട് ഒഴിവാക്കി',
    NumberChange: 'നമ്പർ മാറ്റി',
    Refused: 'ശാഖ നിരസിച്ചു',
    Withdrawn: 'പിൻവലിച്ചു',
    Declined: 'സ്വീകരിച്ചില്ല',
  },
  operator: {
    waiting: 'തീർപ്പാക്കാൻ',
    emptyTitle: 'ഇവിടെ അപേക്ഷകൾ ഇല്ല',
    emptyMessage: 'കൈമാറ്റം, ഈട് ഒഴിവാക്കൽ, നമ്പർ മാറ്റം എന്നിവ ഇവിടെ കാണാം.',
    securedTicket: 'ഈ പിടിച്ച ചിട്ടിക്കുള്ള ജാമ്യം',
    startReview: 'പരിശോധന തുടങ്ങുക',
    complete: 'നടപ്പാക്കുക',
    confirmTitles: {
      Transfer: 'ടിക്കറ്റ് {{recipientName}} എന്നയാൾക്ക് കൈമാറണോ?',
      PledgeRelease: 'ഈട് ഒഴിവാക്കണോ?',
      NumberChange: 'ഈ അംഗത്തിന്റെ നമ്പർ മാറ്റണോ?',
    },
    confirmMessages: {
      Transfer: 'ടിക്കറ്റും പാസ്ബുക്കും ഉടൻ മാറും. ആദ്യം രണ്ടുപേരോടും സംസാരിക്കുക.',
      PledgeRelease: 'ടിക്കറ്റ് ഇനി ചിട്ടിത്തുകയ്ക്ക് ജാമ്യമല്ല; വീണ്ടും വിളിക്കാം.',
      NumberChange: 'അംഗം എല്ലാ ഫോണിലും ഉടൻ സൈൻ ഔട്ട് ആകും.',
    },
    rejectTitle: 'അപേക്ഷ നിരസിക്കണോ?',
    reasons: {
      dues: 'തവണകൾ അടച്ചിട്ടില്ല',
      unconfirmed: 'നിങ്ങളോട് ചോദിച്ച് ഉറപ്പാക്കാനായില്ല',
      surety: 'ആദ്യം വേറെ ജാമ്യം വേണം',
      visit: 'തിരിച്ചറിയൽ രേഖയുമായി ശാഖയിൽ വരിക',
    },
  },
  lostSim: {
    title: 'SIM നഷ്ടമായി',
    hint: 'ആളെ തിരിച്ചറിഞ്ഞ് നമ്പർ മാറ്റാം',
    instructions:
      'അസ്സൽ തിരിച്ചറിയൽ രേഖയും പുതിയ ഫോണുമായി അംഗത്തെ നേരിൽ കാണുക. പിന്നെ മറ്റൊരു ഓപ്പറേറ്റർ മാറ്റം അംഗീകരിക്കണം.',
    compareKyc: 'KYC ഫോട്ടോ നോക്കുക',
    check: 'തിരിച്ചറിയൽ പരിശോധന',
    checkHint: 'ഏത് രേഖയാണ് കണ്ടത്? അതിന്റെ നമ്പർ എഴുതരുത്.',
    declaration: 'ആളെ ഞാൻ നേരിട്ട് തിരിച്ചറിഞ്ഞ് ഉറപ്പാക്കി',
  },
  errors: {
    REQUEST_ALREADY_OPEN: 'ഇതിന് ഒരു അപേക്ഷ നിലവിലുണ്ട്.',
    REQUEST_TICKET_ENDED: 'ഈ ടിക്കറ്റ് അവസാനിച്ചു, അല്ലെങ്കിൽ കൈമാറി.',
    TICKET_NOT_PLEDGED: 'ഈ ടിക്കറ്റ് ഇപ്പോൾ ഈടല്ല.',
    TRANSFER_OF_PRIZED_TICKET: 'പിടിച്ച ചിട്ടി കൈമാറാനാകില്ല.',
    TRANSFER_OF_PLEDGED_TICKET: 'ആദ്യം ഈ ടിക്കറ്റിന്റെ ഈട് ഒഴിവാക്കണം.',
    TRANSFER_WITH_DUES: 'ആദ്യം ഈ ടിക്കറ്റിൽ അടയ്ക്കാനുള്ള തവണകൾ അടയ്ക്കണം.',
    TRANSFER_NOT_ACCEPTED: 'പുതിയ ഉടമ ഇതുവരെ സ്വീകരിച്ചിട്ടില്ല.',
    TRANSFER_RECIPIENT_INELIGIBLE: 'പുതിയ ഉടമയ്ക്ക് സ്ഥിരീകരിച്ച KYC, ബാങ്ക് അക്കൗണ്ട് എന്നിവ വേണം.',
    PHONE_UNCHANGED: 'ഇത് ഇതേ അക്കൗണ്ടിന്റെ നമ്പറാണ്. വേറൊന്ന് നൽകുക.',
    PHONE_TAKEN: 'ഈ നമ്പറിൽ വേറെ അക്കൗണ്ടുണ്ട്. അതിന്റെ സെറ്റിംഗ്സിൽ അത് നീക്കുക, അല്ലെങ്കിൽ വേറെ നമ്പർ നൽകുക.',
  },
  alertMessages: {
    transferOffered: {
      title: '{{userName}} നിങ്ങൾക്ക് ടിക്കറ്റ് നൽകുന്നു',
      body: '{{planName}}, ടിക്കറ്റ് {{ticketNumber}}: സ്വീകരിക്കുക അല്ലെങ്കിൽ നിരസിക്കുക.',
    },
    transferCancelled: {
      title: 'കൈമാറ്റം റദ്ദാക്കി',
      body: '{{planName}}, ടിക്കറ്റ് {{ticketNumber}} നിങ്ങൾക്ക് കൈമാറില്ല.',
    },
    ticketReceived: {
      title: 'ടിക്കറ്റ് {{ticketNumber}} ഇനി നിങ്ങളുടേത്',
      body: '{{userName}} ഈ {{planName}} ടിക്കറ്റ് നിങ്ങൾക്ക് കൈമാറി.',
    },
    transferAccepted: {
      title: '{{recipientName}} നിങ്ങളുടെ ടിക്കറ്റ് സ്വീകരിച്ചു',
      body: 'ഇനി ശാഖ പരിശോധിക്കും. ആൾ മാറിപ്പോയെങ്കിൽ അപേക്ഷ പിൻവലിക്കുക.',
    },
    transferDeclined: {
      title: 'കൈമാറ്റം സ്വീകരിച്ചില്ല',
      body: '{{planName}}, ടിക്കറ്റ് {{ticketNumber}} നിങ്ങളുടെ പേരിൽ തുടരും.',
    },
    ticketTransferred: {
      title: 'ടിക്കറ്റ് കൈമാറി',
      body: '{{planName}}, ടിക്കറ്റ് {{ticketNumber}}: പുതിയ ഉടമ {{recipientName}}.',
    },
    pledgeReleased: {
      title: 'ഈട് ഒഴിവാക്കി',
      body: '{{planName}}, ടിക്കറ്റ് {{ticketNumber}}: ഇനി വീണ്ടും വിളിക്കാം.',
    },
    numberChangeRequested: {
      title: 'നമ്പർ മാറ്റാൻ അപേക്ഷ ലഭിച്ചു',
      body: 'പുതിയ നമ്പറിന്റെ അവസാനം {{phoneLastFour}}. അപേക്ഷിച്ചത് നിങ്ങളല്ലെങ്കിൽ ഉടൻ ഞങ്ങളെ വിളിക്കുക.',
    },
    numberChanged: {
      title: 'നമ്പർ മാറ്റി',
      body: 'ഇനി {{phoneLastFour}}-ൽ അവസാനിക്കുന്ന നമ്പറിൽ സൈൻ ഇൻ ചെയ്യുക.',
    },
    serviceRequestRejected: {
      title: 'നിങ്ങളുടെ അപേക്ഷ നിരസിച്ചു',
      body: 'കാരണം: {{reason, presetReason}}',
    },
  },
  auditMessages: {
    serviceRequestReviewStarted: 'സേവന അപേക്ഷയുടെ പരിശോധന തുടങ്ങി',
    serviceRequestRejected: 'സേവന അപേക്ഷ നിരസിച്ചു: {{reason, presetReason}}',
    ticketTransferred: '{{groupCode}} ടിക്കറ്റ് {{ticketNumber}} {{recipientName}} എന്നയാൾക്ക് കൈമാറി',
    pledgeReleased: '{{groupCode}} ടിക്കറ്റ് {{ticketNumber}}-ന്റെ ഈട് ഒഴിവാക്കി',
    numberChangeRequested: 'SIM നഷ്ടമായതിനാൽ {{phoneLastFour}}-ൽ അവസാനിക്കുന്ന നമ്പറിലേക്ക് മാറ്റം തുടങ്ങി',
    numberChanged: '{{phoneLastFour}}-ൽ അവസാനിക്കുന്ന മൊബൈൽ നമ്പറിലേക്ക് മാറ്റി',
  },
};

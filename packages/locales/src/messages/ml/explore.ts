export const explore = {
  join: 'ചേരുക',
  ticketsLeft_one: '{{count}} ടിക്കറ്റ് ബാക്കി',
  ticketsLeft_other: '{{count}} ടിക്കറ്റ് ബാക്കി',
  noTicketsLeft: 'ടിക്കറ്റ് ബാക്കിയില്ല',
  startsOn: 'തുടക്കം {{startDate, shortDate}} · {{branchName}} ശാഖ',
  startsWhenFull: 'നിറഞ്ഞാൽ തുടങ്ങും · {{branchName}} ശാഖ',
  empty: {
    title: 'ഇപ്പോൾ ഇവിടെ പ്ലാനുകളില്ല',
    message: 'മറ്റൊരു ഫിൽട്ടർ നോക്കുക, അല്ലെങ്കിൽ പിന്നീട് വരിക.',
    showAllValues: 'എല്ലാ സലയും കാണിക്കുക',
  },
  estimate: {
    shortTitle: 'ഏകദേശ വീതപ്പലിശ',
    title: '{{monthCount}} മാസത്തെ ഏകദേശ വീതപ്പലിശ',
    monthly: 'മാസം ശരാശരി ഏകദേശം {{amountPaise, rupees}}',
    basis_one:
      'കഴിഞ്ഞ {{count}} ലേലം വെച്ചുള്ള കണക്കാണിത്, ഉറപ്പല്ല. നിങ്ങളുടെ ഗ്രൂപ്പിലെ വിളികൾ അനുസരിച്ചാണ് വീതപ്പലിശ.',
    basis_other:
      'കഴിഞ്ഞ {{count}} ലേലങ്ങൾ വെച്ചുള്ള കണക്കാണിത്, ഉറപ്പല്ല. നിങ്ങളുടെ ഗ്രൂപ്പിലെ വിളികൾ അനുസരിച്ചാണ് വീതപ്പലിശ.',
    none: 'കണക്കായിട്ടില്ല',
    noHistory: 'മുൻ ലേലങ്ങൾ വെച്ചാണ് കണക്കാക്കുന്നത്. ഇതുവരെ ലേലം നടന്നിട്ടില്ല.',
  },
  documents: {
    title: 'ചേരും മുമ്പ് വായിക്കുക',
    missing: 'ശാഖയിൽ പകർപ്പ് ചോദിക്കുക',
  },
  howItWorks: 'ചിട്ടി നടക്കുന്ന വിധം',
  steps: {
    pay: {
      title: 'എല്ലാവരും മാസം തോറും അടയ്ക്കും',
      body: '{{memberCount}} അംഗങ്ങൾ ഓരോരുത്തരും {{instalmentPaise, rupees}} വരെ അടയ്ക്കും.',
    },
    bid: {
      title: 'ഒരാൾ ചിട്ടി പിടിക്കും',
      body: 'ആ മാസം ഏറ്റവും വലിയ കിഴിവ് വിളിക്കുന്നയാൾ. ഓരോ ടിക്കറ്റിനും ഒരിക്കൽ കിട്ടും.',
    },
    share: {
      title: 'കിഴിവ് വീതിക്കും',
      body: 'കമ്മീഷൻ കഴിച്ചുള്ളതാണ് വീതപ്പലിശ. അടുത്ത തവണ അത്രയും കുറയും.',
    },
    continue: {
      title: 'പിടിച്ച ശേഷം',
      body: 'ജാമ്യം നൽകിയാൽ, കമ്മീഷന്റെ GST കഴിച്ച് ചിട്ടിത്തുക കിട്ടും. അവസാന മാസം വരെ തവണ അടയ്ക്കണം.',
    },
  },
  blockers: {
    kyc: 'KYC പൂർത്തിയാക്കൂ',
    kycStates: {
      None: 'ID, PAN, സെൽഫി',
      Submitted: 'ശാഖ പരിശോധിക്കുന്നു',
      Rejected: 'വിവരങ്ങൾ വീണ്ടും അയയ്ക്കുക',
    },
    bankAccount: 'ബാങ്ക് അക്കൗണ്ട് ചേർക്കുക',
    bankAccountReason: 'ചിട്ടിത്തുക അതിൽ വരും',
  },
  vacancies: {
    title: 'ഒഴിവുള്ള ടിക്കറ്റ്',
    benefit: 'നടക്കുന്ന ഗ്രൂപ്പിൽ ചേരാം, മുൻ വീതപ്പലിശ നേടാം',
    lastDiscount: 'കഴിഞ്ഞ കിഴിവ്',
    currentBid: 'ഇപ്പോഴത്തെ വിളി',
    noBid: 'ഇല്ല',
    subscribers: 'അംഗങ്ങൾ',
    planDetails: 'പ്ലാൻ വിവരം',
    emptyTitle: 'ഇപ്പോൾ ഒഴിവില്ല',
    emptyMessage: 'നടക്കുന്ന ഗ്രൂപ്പിൽ നിന്ന് ഒരാൾ ഒഴിഞ്ഞാൽ ഇവിടെ കാണാം. പുതിയ ഗ്രൂപ്പിൽ ഇന്നുതന്നെ ചേരാം.',
  },
  arrears: {
    instalments_one: '{{count}} തവണ',
    instalments_other: '{{count}} തവണകൾ',
    dividends: 'മുൻ വീതപ്പലിശ',
    total: 'ചേരാൻ അടയ്ക്കേണ്ടത്',
    byMonth: 'മാസക്കണക്ക്',
    netOfDividend: '{{grossPaise, rupees}} തവണയിൽ {{dividendPaise, rupees}} വീതപ്പലിശ കഴിച്ച്',
  },
};

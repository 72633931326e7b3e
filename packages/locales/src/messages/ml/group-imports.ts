export const groupImports = {
  title: 'ഗ്രൂപ്പ് ഇംപോർട്ട്',
  steps: {
    terms: 'ഘട്ടം 1/3 · വ്യവസ്ഥകൾ',
    sheet: 'ഘട്ടം 2/3 · ഷീറ്റ്',
    preview: 'ഘട്ടം 3/3 · പരിശോധന',
  },
  terms: {
    introduction: 'ഇപ്പോൾ നടക്കുന്ന ഗ്രൂപ്പിന്. ചിട്ടിക്കരാർ നോക്കി വ്യവസ്ഥകൾ നൽകുക.',
    planNameHint: 'ഇതേ വ്യവസ്ഥകളുള്ള പ്ലാൻ ഉണ്ടെങ്കിൽ ഗ്രൂപ്പ് അതിൽ ചേരും.',
    startDateHint: 'ആദ്യ തവണ അടയ്ക്കേണ്ട തീയതി.',
    edit: 'വ്യവസ്ഥകൾ മാറ്റുക',
  },
  sheet: {
    title: 'ഓരോ ടിക്കറ്റിനും ഒരു വരി',
    message: 'മാതൃക പൂരിപ്പിക്കുക, അല്ലെങ്കിൽ ഇതേ തലക്കെട്ടുള്ള സ്വന്തം ഷീറ്റ് നൽകുക.',
    holderColumns: 'കമ്പനിയുടെ ടിക്കറ്റിന് Foreman എന്ന് എഴുതുക. ഒഴിവുള്ള ടിക്കറ്റിന് പേരും നമ്പറും വേണ്ട.',
    prizeColumns: 'പിടിച്ച ടിക്കറ്റുകൾക്ക് മാത്രം: മാസത്തിന്റെ നമ്പർ, ലേലക്കിഴിവ്, Yes അല്ലെങ്കിൽ No.',
    paidColumn: 'ടിക്കറ്റിൽ ഇതുവരെ കിട്ടിയ ആകെ തുക, വീതപ്പലിശ കൂട്ടാതെ.',
    shareTemplate: 'മാതൃക പങ്കിടുക',
    choose: 'ഷീറ്റ് നൽകുക',
    chooseAgain: 'വീണ്ടും നൽകുക',
    checking: 'ഓരോ വരിയും നോക്കുന്നു…',
  },
  problems: {
    title_one: '{{count}} തെറ്റ് തിരുത്തണം',
    title_other: '{{count}} തെറ്റുകൾ തിരുത്തണം',
    message: 'ഒന്നും ഇംപോർട്ട് ചെയ്തിട്ടില്ല. ഷീറ്റ് തിരുത്തി വീണ്ടും നൽകുക, അല്ലെങ്കിൽ വ്യവസ്ഥകൾ മാറ്റുക.',
    missingTickets: 'വരിയില്ലാത്ത ടിക്കറ്റുകൾ: {{numbers}}. ഒഴിവുള്ള ടിക്കറ്റിനും ഒരു വരി ചേർക്കുക.',
    missingMonths: 'വിജയി ഇല്ലാത്ത മാസങ്ങൾ: {{numbers}}. ഓരോന്നും വിജയിയുടെ വരിയിൽ എഴുതുക.',
    unlisted: 'ഇവിടെ കാണിക്കാത്തവ: {{unlistedCount}} എണ്ണം.',
  },
  preview: {
    nextInstalment: 'തവണ {{monthNumber}} · തീയതി {{dueDate, date}}',
    ready: 'തെറ്റുകൾ കണ്ടില്ല. ഇംപോർട്ടിന് മുമ്പ് ഈ തുകകൾ കണക്കുമായി ഒത്തുനോക്കുക.',
    overdue:
      'തവണ {{monthNumber}} അടയ്ക്കാത്ത എല്ലാവർക്കും ഉടൻ മുടക്കം വരും. തുടങ്ങുന്ന തീയതി ശരിയാണോ, ഷീറ്റ് പുതിയതാണോ എന്ന് നോക്കുക.',
    existingPlan: 'നിലവിലെ പ്ലാൻ',
    totalPaid: 'ഇതുവരെ അടച്ചത്',
    arrears: 'കുടിശ്ശിക',
    advances: 'മുൻകൂർ അടച്ചത്',
    unpaidPrizes: 'നൽകാനുള്ള ചിട്ടിത്തുക',
    months: 'കഴിഞ്ഞ മാസങ്ങൾ',
    noMonths: 'ഒരു മാസവും തീർന്നിട്ടില്ല',
    monthResult: 'കിഴിവ് {{discountPaise, rupees}} · വീതപ്പലിശ {{dividendPaise, rupees}}',
    prizeUnpaid: 'തുക നൽകിയില്ല',
    ticketArrears: '{{amountPaise, rupees}} കുടിശ്ശിക',
    ticketAdvance: '{{amountPaise, rupees}} മുൻകൂർ',
    action: 'ഇംപോർട്ട് ചെയ്യുക',
    question: '{{groupCode}} ഇംപോർട്ട് ചെയ്യണോ?',
    effect:
      'ടിക്കറ്റുകളും കഴിഞ്ഞ മാസങ്ങളും അടച്ച തുകയും പാസ്ബുക്കിൽ ചേരും. അംഗങ്ങൾക്ക് അറിയിപ്പ് പോകില്ല. ഇത് തിരികെ മാറ്റാനാവില്ല.',
  },
  done: {
    title: '{{groupCode}} ഇംപോർട്ട് ചെയ്തു',
    message: 'സൈൻ ഇൻ ചെയ്ത് KYC നൽകാൻ അംഗങ്ങളോട് പറയുക. നിങ്ങൾ പേര് ഒത്തുനോക്കി ചേർത്താൽ അവർക്ക് ടിക്കറ്റ് കാണാം.',
    openGroup: 'ഗ്രൂപ്പ് കാണുക',
  },
  queue: {
    title: 'പേര് ഒത്തുനോക്കൽ',
    subtitle: 'ഷീറ്റിലെ അംഗങ്ങളിൽ സൈൻ ഇൻ ചെയ്തവർ',
    candidate: 'KYC പേര്: {{candidateName}}',
    emptyTitle: 'നോക്കാൻ പേരുകളില്ല',
    emptyMessage: 'ഇംപോർട്ട് ചെയ്ത അംഗം സൈൻ ഇൻ ചെയ്ത് KYC കഴിഞ്ഞാൽ ഇവിടെ കാണാം.',
  },
  match: {
    title: 'അക്കൗണ്ടിൽ ചേർക്കൽ',
    sheetName: 'ഷീറ്റിലെ പേര്',
    accountName: 'ഈ നമ്പറിൽ സൈൻ ഇൻ ചെയ്തയാൾ',
    states: {
      noAccount: 'ഈ നമ്പറിൽ ആരും സൈൻ ഇൻ ചെയ്തിട്ടില്ല.',
      unverified: 'ഈ നമ്പറിൽ ഒരാൾ സൈൻ ഇൻ ചെയ്തു. KYC സ്ഥിരീകരിച്ച ശേഷം ചേർക്കാം.',
      waiting: 'പേരുകൾ ഒത്തുനോക്കുക. ഒരേ ആളെങ്കിൽ മാത്രം ചേർക്കുക.',
      dismissed: 'ഈ നമ്പറിലെ അക്കൗണ്ട് മറ്റൊരാളുടേത് എന്ന് രേഖപ്പെടുത്തി.',
    },
    action: 'ചേർക്കുക',
    question: 'രണ്ടും ഒരേ ആളാണോ?',
    effect:
      '{{holderName}} എന്ന പേരിലെ ടിക്കറ്റും അടച്ച തുകയും ചിട്ടിത്തുകയും {{candidateName}} എന്നയാളുടെ അക്കൗണ്ടിലേക്ക് മാറും. ഇത് തിരികെ മാറ്റാനാവില്ല.',
    done: 'ചേർത്തു',
    doneMessage: '{{name}} ഇനി ഈ ടിക്കറ്റുകൾ ആപ്പിൽ കാണും.',
  },
  dismissal: {
    action: 'മറ്റൊരാൾ',
    effect: '{{candidateName}} ഈ ടിക്കറ്റുകൾ കാണില്ല. {{holderName}} എന്ന അംഗത്തിനായി ശാഖ ഇവ നോക്കും.',
    done: 'മറ്റൊരാൾ എന്ന് രേഖപ്പെടുത്തി',
  },
  phone: {
    action: 'നമ്പർ തിരുത്തുക',
    effect: 'പുതിയ നമ്പറിൽ സൈൻ ഇൻ ചെയ്യുന്ന ആൾക്കും KYC വേണം, പേരും ഒത്തുനോക്കണം.',
    done: 'നമ്പർ തിരുത്തി',
  },
  errors: {
    GROUP_IMPORT_NOT_STARTED: 'നടക്കുന്ന ഗ്രൂപ്പ് തുടങ്ങിയ തീയതി ഇന്നോ അതിന് മുമ്പോ ആകണം.',
    GROUP_IMPORT_REGISTRATION_TAKEN: 'ഈ രജിസ്ട്രേഷൻ നമ്പർ {{groupCode}} ഗ്രൂപ്പിന് ഉണ്ട്.',
    GROUP_IMPORT_NO_SUBSCRIBERS: 'ഈ ഷീറ്റിൽ അംഗങ്ങളുടെ പേരില്ല. പൂരിപ്പിച്ച് വീണ്ടും നൽകുക.',
    GROUP_IMPORT_SHEET_INVALID: 'ഈ ഷീറ്റിൽ തെറ്റുകളുണ്ട്. കാണാൻ വീണ്ടും നൽകുക.',
    HOLDER_CANDIDATE_INELIGIBLE: 'അക്കൗണ്ടിന് ഇതേ നമ്പറും സ്ഥിരീകരിച്ച KYC-യും വേണം.',
    CELL_ABOVE_MEMBER_COUNT:
      'വരി {{rowNumber}}, {{column}}: “{{value}}” കൂടുതലാണ്. ഈ ഗ്രൂപ്പിൽ {{memberCount}} ടിക്കറ്റും മാസവും മാത്രം.',
    CELL_ABOVE_CHIT_VALUE:
      'വരി {{rowNumber}}, {{column}}: “{{value}}” സലയേക്കാൾ ({{chitValuePaise, rupees}}) കൂടുതലാണ്.',
    CELL_HOLDER_MISSING:
      'വരി {{rowNumber}}, {{column}}: ഒഴിവുള്ള ടിക്കറ്റിന് ചിട്ടിത്തുകയോ അടവോ ഉണ്ടാകില്ല. അംഗത്തിന്റെ പേര് എഴുതുക.',
    CELL_MONTH_IN_FUTURE:
      'വരി {{rowNumber}}, {{column}}: മാസം {{value}} ആയിട്ടില്ല. ഇതും തുടങ്ങുന്ന തീയതിയും നോക്കുക.',
    CELL_DISCOUNT_OUT_OF_RANGE:
      'വരി {{rowNumber}}, {{column}}: “{{value}}” കമ്മീഷൻ അടക്കം {{commissionPaise, rupees}} മുതൽ {{capPaise, rupees}} വരെ ആകണം.',
    CELL_LAST_MONTH_DISCOUNT:
      'വരി {{rowNumber}}, {{column}}: അവസാന മാസത്തെ കിഴിവ് കമ്മീഷൻ മാത്രം: {{commissionPaise, rupees}}.',
    CELL_FOREMAN_EXPECTED:
      'വരി {{rowNumber}}, {{column}}: വ്യവസ്ഥ പ്രകാരം ടിക്കറ്റ് 1 കമ്പനിക്കാണ്. Foreman എന്ന് എഴുതുക, അല്ലെങ്കിൽ വ്യവസ്ഥകൾ മാറ്റുക.',
    CELL_FOREMAN_UNEXPECTED:
      'വരി {{rowNumber}}, {{column}}: വ്യവസ്ഥ പ്രകാരം ഇത് കമ്പനിയുടെ ടിക്കറ്റല്ല. ഒഴിച്ചിടുക, അല്ലെങ്കിൽ വ്യവസ്ഥകൾ മാറ്റുക.',
    CELL_FOREMAN_MONTH_MISMATCH:
      'വരി {{rowNumber}}, {{column}}: വ്യവസ്ഥ പ്രകാരം മാസം {{foremanMonthNumber}} കമ്പനിയുടെ ടിക്കറ്റ് 1-നാണ്. ഇതോ വ്യവസ്ഥകളോ തിരുത്തുക.',
    CELL_FOREMAN_MONTH_UNDECLARED:
      'വരി {{rowNumber}}, {{column}}: ഇത് കമ്മീഷനിലും കുറവാണ്. കമ്പനിയുടെ മാസമെങ്കിൽ ടിക്കറ്റ് 1-ൽ എഴുതി, ആ മാസം വ്യവസ്ഥകളിൽ നൽകുക.',
    CELL_FOREMAN_DISCOUNT: 'വരി {{rowNumber}}, {{column}}: കമ്പനിയുടെ മാസത്തിൽ കിഴിവില്ല. 0 എഴുതുക.',
  },
  alertMessages: {
    importedTicketMatched: {
      title: 'നിങ്ങളുടെ {{planName}} ചിട്ടി ഇനി ആപ്പിൽ',
      body: '{{groupCode}} ഗ്രൂപ്പിലെ ടിക്കറ്റ് {{ticketNumber}}, ഇതുവരെ അടച്ച തുക എന്നിവ കാണാം.',
    },
  },
  auditMessages: {
    groupImported: '{{groupCode}} ഗ്രൂപ്പ് ഇംപോർട്ട് ചെയ്തു, ഇതുവരെ അടച്ചത് {{amountPaise, rupees}}',
    holderMatched: 'ഇംപോർട്ട് ചെയ്ത {{holderName}} എന്ന പേര് {{candidateName}} എന്നയാളുടെ അക്കൗണ്ടിൽ ചേർത്തു',
    holderMatchDismissed: '{{holderName}}, {{candidateName}} എന്നിവർ വെവ്വേറെ ആളുകളെന്ന് രേഖപ്പെടുത്തി',
    holderPhoneCorrected: 'ഇംപോർട്ട് ചെയ്ത {{previousPhone}} എന്ന നമ്പർ {{phone}} ആക്കി',
  },
};

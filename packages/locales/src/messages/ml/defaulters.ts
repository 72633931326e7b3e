export const defaulters = {
  title: 'കുടിശ്ശികക്കാർ',
  arrears: 'കുടിശ്ശിക',
  emptyTitle: 'ഇവിടെ കുടിശ്ശികക്കാർ ഇല്ല',
  emptyMessage: 'തവണ 5 ദിവസത്തിലേറെ വൈകിയാൽ ടിക്കറ്റ് ഇവിടെ കാണാം.',
  total_one: '{{count}} ടിക്കറ്റിലെ കുടിശ്ശിക',
  total_other: '{{count}} ടിക്കറ്റുകളിലെ കുടിശ്ശിക',
  ageBand: {
    UpTo30: '6–30 ദിവസം',
    UpTo60: '31–60 ദിവസം',
    UpTo90: '61–90 ദിവസം',
    Over90: '90 ദിവസത്തിലേറെ',
  },
  age: '{{ageDays}} ദിവസം വൈകി',
  stage: {
    NotOverdue: 'കുടിശ്ശിക ഇല്ല',
    Prized: 'ചിട്ടി പിടിച്ചു; നീക്കാനാകില്ല',
    Pledged: 'ഈടിലാണ്; നീക്കാനാകില്ല',
    NoticeNeeded: 'നോട്ടീസ് അയച്ചിട്ടില്ല',
    NoticeRunning: 'നോട്ടീസ് അയച്ചു',
    Removable: 'നോട്ടീസ് കാലം കഴിഞ്ഞു: നീക്കാം',
    Removed: 'അംഗത്തെ നീക്കി',
  },
  reminder:
    'പ്രിയ {{userName}}, നിങ്ങളുടെ {{groupCode}} ചിട്ടിയിലെ ടിക്കറ്റ് {{ticketNumber}}-ൽ {{overduePaise, rupees}} കുടിശ്ശികയുണ്ട്. ദയവായി ആപ്പിലോ ശാഖയിലോ അടയ്ക്കുക.',
  paymentToConfirm: 'പേയ്മെന്റ് ഉറപ്പാക്കണം',
  pendingPayment: 'ഈ ടിക്കറ്റിന്റെ ഒരു പേയ്മെന്റ് പരിശോധനയിൽ ഉണ്ട്. ആദ്യം അത് നോക്കുക.',
  guarantorPayment: 'ഇവർ അടച്ചത് ചേർക്കുക',
  notice: {
    send: 'നോട്ടീസ് അയയ്ക്കുക',
    effect: 'കുടിശ്ശിക അടച്ച് ടിക്കറ്റ് നിലനിർത്താൻ അംഗത്തിന് 7 ദിവസം ലഭിക്കും.',
    delivery: 'നോട്ടീസ് ആപ്പിലാണ് എത്തുക. ആപ്പ് ഇല്ലാത്തവർക്ക് രേഖാമൂലം നൽകുക.',
    sentOn: 'നോട്ടീസ് അയച്ചത് {{removalNoticeAt, date}}',
    deadline: 'അടയ്ക്കേണ്ട അവസാന ദിവസം: {{deadlineDate, date}}',
  },
  removal: {
    title: 'അംഗത്തെ നീക്കൽ',
    confirmTitle: '{{userName}} എന്ന അംഗത്തെ നീക്കണോ?',
    effect:
      'ടിക്കറ്റ് ഒഴിയും; വീതപ്പലിശ അടുത്തയാൾക്ക് ലഭിക്കും. മറ്റൊരാൾ എടുക്കുമ്പോഴോ ചിട്ടി തീരുമ്പോഴോ റീഫണ്ട് നൽകണം. ഇത് തിരുത്താനാകില്ല.',
    feeHint: 'പരമാവധി {{maxPaise, rupees}}. കുറയ്ക്കാം.',
    vacated: 'പുതിയ അംഗത്തിനായി ടിക്കറ്റ് {{removedAt, date}}-ന് ഒഴിവാക്കി.',
    viewRefund: 'റീഫണ്ട് കാണുക',
  },
  errors: {
    REMOVAL_WITHOUT_ARREARS: 'ഈ ടിക്കറ്റിൽ കുടിശ്ശികയില്ല.',
    REMOVAL_OF_PRIZED_TICKET: 'പിടിച്ച ടിക്കറ്റ് നീക്കാനാകില്ല. അംഗത്തിൽ നിന്നോ ജാമ്യക്കാരിൽ നിന്നോ ഈടാക്കുക.',
    REMOVAL_OF_PLEDGED_TICKET: 'ഈ ടിക്കറ്റ് ഒരു ചിട്ടിത്തുകയുടെ ജാമ്യമാണ്; നീക്കാനാകില്ല.',
    REMOVAL_BEFORE_NOTICE_END: 'നോട്ടീസിന് ശേഷം 7 ദിവസം കഴിഞ്ഞേ നീക്കാനാകൂ.',
    REMOVAL_FEE_TOO_LARGE: 'ഫീസ് {{maximumPaise, rupees}} കവിയരുത്.',
  },
  alertMessages: {
    removalNoticeSent: {
      title: '{{groupCode}}: നീക്കൽ നോട്ടീസ്',
      body: 'ടിക്കറ്റ് {{ticketNumber}}-ൽ {{overduePaise, rupees}} കുടിശ്ശികയുണ്ട്. നിലനിർത്താൻ {{deadlineDate, date}}-നകം അടയ്ക്കുക.',
    },
    subscriberRemoved: {
      title: 'നിങ്ങളെ {{groupCode}} ഗ്രൂപ്പിൽ നിന്ന് നീക്കി',
      body: 'നോട്ടീസിന് ശേഷവും ടിക്കറ്റ് {{ticketNumber}}-ലെ കുടിശ്ശിക തീർന്നില്ല. {{feePaise, rupees}} ഫീസ് കഴിച്ച് റീഫണ്ട് {{refundPaise, rupees}}.',
    },
  },
  auditMessages: {
    removalNoticeSent: 'ടിക്കറ്റ് {{ticketNumber}}-ന് നീക്കൽ നോട്ടീസ് അയച്ചു',
    subscriberRemoved: 'ടിക്കറ്റ് {{ticketNumber}}-ലെ അംഗത്തെ {{feePaise, rupees}} ഫീസോടെ നീക്കി',
  },
};

export const refunds = {
  title: 'റീഫണ്ടുകൾ',
  emptyTitle: 'ഇവിടെ റീഫണ്ട് ഒന്നുമില്ല',
  emptyMessage: 'അംഗത്തെ നീക്കൽ, റദ്ദായ ഗ്രൂപ്പ്, അധികം അടച്ച തുക എന്നിവയ്ക്കാണ് റീഫണ്ട്.',
  state: {
    Due: 'നൽകാനുണ്ട്',
    Deferred: 'സമയമായില്ല',
    Paid: 'തിരികെ നൽകി',
  },
  cause: {
    UnappliedPayment: 'ടിക്കറ്റിൽ ചേരാത്ത പേയ്മെന്റ്',
    CancelledGroup: 'ഗ്രൂപ്പ് റദ്ദാക്കി',
    Removal: 'ഗ്രൂപ്പിൽ നിന്ന് നീക്കി',
    Excess: 'അധികം അടച്ചത്',
  },
  amountPaid: 'അടച്ച തുക',
  removalFee: 'നീക്കൽ ഫീസ്',
  ticketVacant: 'ടിക്കറ്റ് ഇപ്പോഴും ഒഴിവാണ്',
  dueSince: '{{dueAt, date}} മുതൽ ലഭിക്കാനുണ്ട്',
  deletedPayee: 'ഈ അംഗം ആപ്പ് വിട്ടു. പണം വന്ന അക്കൗണ്ടിലേക്ക് തിരിച്ചയയ്ക്കുക.',
  record: 'റീഫണ്ട് ചേർക്കുക',
  done: 'റീഫണ്ട് രേഖപ്പെടുത്തി',
  voucher: 'റീഫണ്ട് വൗച്ചർ',
  errors: {
    REFUND_NOT_DUE: 'ടിക്കറ്റ് മറ്റൊരാൾ എടുത്താലോ ചിട്ടി തീർന്നാലോ ഈ റീഫണ്ട് നൽകും.',
  },
  alertMessages: {
    refundPaid: {
      title: 'നിങ്ങളുടെ റീഫണ്ട് നൽകി',
      body: '{{groupCode}} ചിട്ടിയിലെ {{amountPaise, rupees}} ബാങ്ക് അക്കൗണ്ടിലേക്ക് അയച്ചു.',
    },
  },
  auditMessages: {
    refundPaid: '{{amountPaise, rupees}} റീഫണ്ട് നൽകി',
  },
};

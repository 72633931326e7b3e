export const alerts = {
  title: 'അറിയിപ്പുകൾ',
  unread: 'പുതിയത്',
  markAllRead: 'എല്ലാം വായിച്ചു',
  settings: 'അറിയിപ്പ് സെറ്റിംഗ്സ്',
  todayAt: 'ഇന്ന്, {{createdAt, time}}',
  empty: {
    title: 'അറിയിപ്പുകൾ ഒന്നുമില്ല',
    message: 'അടയ്ക്കേണ്ട തീയതികളും ലേല ഫലങ്ങളും രസീതുകളും ഇവിടെ കാണാം.',
  },
  unknown: {
    title: 'അക്കൗണ്ടിൽ പുതിയ വിവരം',
    body: 'ഇത് വായിക്കാൻ ആപ്പ് അപ്ഡേറ്റ് ചെയ്യുക.',
  },
  prompt: {
    title: 'തവണയും ലേലവും മറക്കില്ല',
    message: 'അറിയിപ്പുകൾ അനുവദിച്ചാൽ സമയത്ത് അറിയിക്കാം.',
    allow: 'ഓണാക്കുക',
    postpone: 'ഇപ്പോൾ വേണ്ട',
  },
  reminder: {
    dueTomorrow: 'നാളെ {{amountPaise, rupees}} അടയ്ക്കണം',
    dueToday: 'ഇന്നത്തെ {{amountPaise, rupees}} അടച്ചോ?',
    graceEndsTomorrow: 'നാളെയ്ക്കകം {{amountPaise, rupees}} അടച്ചില്ലെങ്കിൽ തവണ മുടങ്ങും',
    body: '{{planName}}, ടിക്കറ്റ് {{ticketNumber}}. അടച്ചു കഴിഞ്ഞെങ്കിൽ ഇത് അവഗണിക്കുക.',
  },
  alertMessages: {
    instalmentDueSoon: {
      title: '{{dueDate, shortDate}}-ന് {{amountPaise, rupees}} അടയ്ക്കണം',
      body: '{{planName}}, ടിക്കറ്റ് {{ticketNumber}}: തവണ ഇപ്പോൾ തന്നെ അടയ്ക്കാം.',
    },
    instalmentDueToday: {
      title: 'ഇന്ന് {{amountPaise, rupees}} അടയ്ക്കണം',
      body: '{{planName}}, ടിക്കറ്റ് {{ticketNumber}}: തവണ അടയ്ക്കുക.',
    },
    instalmentOverdue: {
      title: 'തവണ മുടങ്ങി: {{amountPaise, rupees}} അടയ്ക്കുക',
      body: '{{planName}}, ടിക്കറ്റ് {{ticketNumber}}: {{dueDate, shortDate}} മുതൽ കുടിശ്ശികയുണ്ട്.',
    },
  },
};

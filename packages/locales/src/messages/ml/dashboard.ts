export const dashboard = {
  greeting: {
    welcome: 'സ്വാഗതം',
    morning: 'സുപ്രഭാതം',
    afternoon: 'നമസ്കാരം',
    evening: 'ശുഭ സായാഹ്നം',
  },
  alerts: 'അറിയിപ്പുകൾ, വായിക്കാത്തവ {{unreadAlertCount}}',
  totalSavings: 'ആകെ സമ്പാദ്യം',
  invested: 'നിക്ഷേപിച്ചത്',
  dividendsEarned: 'ലഭിച്ച വീതപ്പലിശ',
  support: 'സഹായം',
  branches: 'ശാഖകൾ',
  getReady: 'ചേരാൻ തയ്യാറാകൂ',
  rooted: {
    title: 'ഈ ഫോണിൽ പണം അടയ്ക്കാനോ ലേലം വിളിക്കാനോ കഴിയില്ല',
    message:
      'ഇത് റൂട്ട് ചെയ്തതായി കാണുന്നു. ശാഖയിൽ പണമടയ്ക്കുക. ലേലം വിളിക്കാൻ, ഒപ്പിട്ട കത്ത് ലേലത്തിന് മുമ്പ് ശാഖയിൽ നൽകുക.',
  },
  payments: {
    overdue: '{{amountPaise, rupees}} മുടങ്ങി',
    dueToday: '{{amountPaise, rupees}} ഇന്ന് അടയ്ക്കണം',
    dueOn: '{{amountPaise, rupees}}, തീയതി {{dueDate, shortDate}}',
    upcoming: '{{dueDate, shortDate}}: {{amountPaise, rupees}} വരെ',
    active: 'സജീവം',
    joining: 'ചേരാൻ',
  },
  suretyPending: 'ചിട്ടി പിടിച്ചു. അടുത്ത ഘട്ടം കാണുക',
  payouts: {
    title: 'നിങ്ങൾക്ക് കിട്ടാനുള്ളത്',
    prize: '{{amountPaise, rupees}} ചിട്ടിത്തുക, GST കിഴിക്കും മുമ്പ്',
    refund: '{{amountPaise, rupees}} റീഫണ്ട്',
  },
};

export const plans = {
  title: 'പ്ലാനുകൾ',
  plan: 'പ്ലാൻ',
  newPlan: 'പുതിയ പ്ലാൻ',
  editPlan: 'പ്ലാൻ തിരുത്തുക',
  groupCount_one: '{{count}} ഗ്രൂപ്പ്',
  groupCount_other: '{{count}} ഗ്രൂപ്പുകൾ',
  byeLaws: 'നിയമാവലി',
  draftAgreement: 'കരട് കരാർ',
  terms: {
    chitValue: 'സല',
    monthlyUpTo: 'പരമാവധി തവണ',
    months: 'മാസം',
    members: 'അംഗങ്ങൾ',
    commission: 'കമ്മീഷൻ',
  },
  empty: {
    title: 'പ്ലാനുകളില്ല',
    message: 'ഗ്രൂപ്പുകളുടെ സല, അംഗസംഖ്യ, കമ്മീഷൻ എന്നിവ പ്ലാൻ നിശ്ചയിക്കുന്നു.',
  },
  editor: {
    name: 'പ്ലാനിന്റെ പേര്',
    membersHint: 'ചിട്ടി ഇത്രയും മാസം നടക്കും.',
    previewHint: 'തവണ കാണാൻ സല, അംഗസംഖ്യ, കമ്മീഷൻ എന്നിവ നൽകുക.',
    instalment: 'മാസത്തവണ, വീതപ്പലിശ കുറയ്ക്കും മുമ്പ്',
    monthlyCommission: 'മാസ കമ്മീഷൻ',
    tags: 'ഏതു വിഭാഗങ്ങളിൽ കാണിക്കണം',
    documentsHint: 'ചേരും മുമ്പ് അംഗങ്ങൾ രണ്ടു രേഖകളും വായിക്കും.',
    saved: 'പ്ലാൻ സേവ് ചെയ്തു',
  },
  errors: {
    PLAN_VALUE_OUT_OF_RANGE: 'സല ₹2 ലക്ഷം മുതൽ ₹1 കോടി വരെ ആകണം.',
    PLAN_VALUE_NOT_WHOLE_THOUSANDS: 'സല ₹1,000-ന്റെ ഗുണിതമാകണം.',
    PLAN_MEMBER_COUNT_OUT_OF_RANGE: 'ഒരു പ്ലാനിൽ 2 മുതൽ 120 വരെ അംഗങ്ങളാകാം.',
    PLAN_VALUE_NOT_DIVISIBLE: 'സല ഇത്രയും അംഗങ്ങൾക്ക് തുല്യമായി ഭാഗിക്കാനാകില്ല.',
    PLAN_COMMISSION_OUT_OF_RANGE: 'കമ്മീഷൻ പരമാവധി 5% ആകാം.',
    PLAN_TERMS_FROZEN:
      'ഈ പ്ലാനിൽ ഒരു ഗ്രൂപ്പ് തുറന്നതിനാൽ വ്യവസ്ഥകൾ മാറ്റാനാകില്ല. വേണമെങ്കിൽ പുതിയ പ്ലാൻ ഉണ്ടാക്കുക.',
    PLAN_CONFLICTS_WITH_GROUP:
      '{{groupCode}} ഗ്രൂപ്പിന്റെ പരമാവധി കിഴിവുമായോ കമ്പനിയുടെ മാസവുമായോ ഇവ ചേരുന്നില്ല. ആദ്യം ആ ഗ്രൂപ്പ് തിരുത്തുക.',
  },
  auditMessages: {
    planCreated: '{{planName}} പ്ലാൻ ഉണ്ടാക്കി',
    planUpdated: '{{planName}} പ്ലാൻ തിരുത്തി',
  },
};

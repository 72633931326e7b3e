export const operatorAuctions = {
  title: 'ലേലമുറികൾ',
  month: 'മാസം {{monthNumber}}',
  time: 'തുടങ്ങുന്ന സമയം (ഇന്ത്യ)',
  startTime: '{{startsAt, dateTime}}',
  startDay: '{{startsAt, fullDate}}',
  startTimeOfDay: '{{startsAt, time}}',
  tabs: {
    unsettled: 'ലൈവ്, അടുത്തവ',
    unscheduled: 'തീയതി വേണം',
    closed: 'കഴിഞ്ഞവ',
  },
  unscheduledGroups_one: 'നടപ്പിലുള്ള {{count}} ഗ്രൂപ്പിന് ലേലത്തീയതി ഇല്ല',
  unscheduledGroups_other: 'നടപ്പിലുള്ള {{count}} ഗ്രൂപ്പുകൾക്ക് ലേലത്തീയതി ഇല്ല',
  unscheduledMonth:
    '{{chitValuePaise, lakhs}} · മാസം {{monthNumber}}, അടയ്ക്കേണ്ടത് {{dueDate, shortDate}}',
  empty: {
    unsettled: {
      title: 'ലേലങ്ങളൊന്നും വരാനില്ല',
      message: 'നടപ്പിലുള്ള ഗ്രൂപ്പിന് ലേലത്തീയതി നൽകിയാൽ അത് ഇവിടെ കാണാം.',
    },
    unscheduled: {
      title: 'നിശ്ചയിക്കാൻ ഒന്നുമില്ല',
      message: 'നടപ്പിലുള്ള എല്ലാ ഗ്രൂപ്പിനും അടുത്ത ലേലത്തീയതി ഉണ്ട്.',
    },
    closed: {
      title: 'ഇതുവരെ ഫലങ്ങളില്ല',
      message: 'ഓരോ ഫലവും മിനിറ്റ്സിനൊപ്പം ഇവിടെ കാണാം.',
    },
  },
  card: {
    terms: '{{chitValuePaise, lakhs}} · മാസം {{monthNumber}} / {{memberCount}}',
    scheduledFor: 'നിശ്ചയിച്ച സമയം',
    closedOn: '{{endsAt, date}}',
    present: 'മുറിയിൽ',
    eligible: 'അർഹർ',
    bids: 'വിളികൾ',
    eligibleTickets_one: 'ഇന്നത്തെ നിലയിൽ {{count}} ടിക്കറ്റിന് വിളിക്കാം',
    eligibleTickets_other: 'ഇന്നത്തെ നിലയിൽ {{count}} ടിക്കറ്റുകൾക്ക് വിളിക്കാം',
    suspended: 'പുതിയ തീയതി വേണം',
  },
  suspensionCauses: {
    NoEligibleTicket:
      'ചിട്ടി പിടിക്കാവുന്ന എല്ലാ ടിക്കറ്റും കുടിശ്ശികയിലോ ഈടിലോ ആയിരുന്നു. പുതിയ തീയതിക്കു മുമ്പ് കുടിശ്ശിക പിരിക്കുക.',
    EarlierMonthUnsettled: 'മുൻ മാസത്തെ ഫലം വരാത്തതിനാൽ ലേലം തുടങ്ങിയില്ല.',
  },
  actions: {
    watch: 'കാണുക',
    reschedule: 'തീയതി മാറ്റുക',
    minutes: 'മിനിറ്റ്സ്',
    setNewDate: 'പുതിയ തീയതി നൽകുക',
  },
  calendar: {
    tabs: {
      upcoming: 'വരുന്നവ',
      settled: 'ഫലങ്ങൾ',
    },
    datedMethod: '{{date, date}} · {{method}}',
    dueOn: 'അടയ്ക്കേണ്ടത് {{dueDate, date}}',
    noDate: 'തീയതി ഇല്ല',
    rescheduleFirst: 'ആദ്യം മാസം {{monthNumber}}-ന് പുതിയ തീയതി നൽകുക',
    empty: {
      upcoming: {
        title: 'മാസങ്ങൾ വരാനില്ല',
        message: 'ഗ്രൂപ്പ് തുടങ്ങുന്നതു മുതൽ അവസാന മാസത്തിനു മുമ്പുള്ള മാസം വരെയാണ് ലേലം.',
      },
      settled: {
        title: 'ഇതുവരെ ഫലങ്ങളില്ല',
        message: 'വിജയിയെ തീരുമാനിച്ച ഓരോ മാസവും ഇവിടെ കാണാം.',
      },
    },
  },
  scheduler: {
    title: 'ലേലം നിശ്ചയിക്കുക',
    scope: 'ഏതൊക്കെ മാസങ്ങൾ?',
    oneMonth: 'മാസം {{monthNumber}} മാത്രം',
    allMonths: 'ബാക്കി {{auctionCount}} ലേലങ്ങളും',
    allMonthsHint: 'എല്ലാ മാസവും അതേ തീയതി, അതേ സമയം',
    date: 'മാസം {{monthNumber}}-ന്റെ തീയതി',
    dateHint: 'തവണ അടയ്ക്കേണ്ട തീയതി {{dueDate, date}}.',
    duration: 'ലേലത്തിന്റെ ദൈർഘ്യം',
    durationHint: 'അവസാന നിമിഷത്തെ വിളികൾ കൊണ്ട് 5 മിനിറ്റ് വരെ നീളാം.',
    minuteCount: '{{minuteCount}} മിനിറ്റ്',
    confirmTitle_one: '{{count}} ലേലം നിശ്ചയിക്കണോ?',
    confirmTitle_other: '{{count}} ലേലങ്ങൾ നിശ്ചയിക്കണോ?',
    confirm: 'നിശ്ചയിക്കുക',
    beforeDueDate: 'ഇത് തവണ അടയ്ക്കേണ്ട തീയതിയായ {{dueDate, date}}-നു മുമ്പാണ്.',
    afterGracePeriod:
      '{{dueDate, date}}-ലെ തവണയുടെ സാവകാശം അപ്പോഴേക്കും തീരും. അത് അടയ്ക്കാത്തവർക്ക് വിളിക്കാനാവില്ല.',
    effect: 'അംഗങ്ങളെ ഉടൻ അറിയിക്കും. തീയതി പിന്നീട് മാറ്റാം.',
    done_one: '{{count}} ലേലം നിശ്ചയിച്ചു',
    done_other: '{{count}} ലേലങ്ങൾ നിശ്ചയിച്ചു',
    complete: 'ഈ ഗ്രൂപ്പിലെ എല്ലാ ലേലത്തിനും തീയതിയുണ്ട്',
  },
  reschedule: {
    title: 'ലേല തീയതി മാറ്റുക',
    reasonTitle: 'തീയതി മാറ്റുന്നത് എന്തിന്?',
    date: 'പുതിയ തീയതി',
    dateHint: 'നേരത്തെ ആക്കാൻ അംഗങ്ങളെ {{hourCount}} മണിക്കൂർ മുമ്പ് അറിയിക്കണം.',
    reasonHint: 'ഇത് അംഗങ്ങൾ കാണും, മിനിറ്റ്സിലും ചേർക്കും.',
    reasons: {
      holiday: 'പൊതു അവധി',
      network: 'നെറ്റ്‌വർക്ക് തകരാർ',
      request: 'അംഗങ്ങൾ സാവകാശം ചോദിച്ചു',
      mistake: 'നൽകിയ തീയതി തെറ്റി',
    },
    confirmTitle: '{{groupCode}} ലേലത്തിന്റെ തീയതി മാറ്റണോ?',
    liveEffect: 'ഈ ലേലം ഇപ്പോൾ നടക്കുകയാണ്. വിളി ഉടൻ നിൽക്കും.',
    effect: 'അംഗങ്ങളെ ഉടൻ അറിയിക്കും. ഇതുവരെയുള്ള വിളികളും മുൻകൂർ വിളികളും നിലനിൽക്കും.',
    done: 'ലേല തീയതി മാറ്റി',
  },
  advanceBid: {
    title: 'മുൻകൂർ വിളി',
    subtitle: 'അംഗത്തിനു വേണ്ടി',
    ticket: 'ടിക്കറ്റ്',
    ticketNotes: {
      TICKET_OVERDUE: 'മുടങ്ങി: ലേലത്തിനു മുമ്പ് അടച്ചാൽ മാത്രം വിളിക്കും',
      TICKET_PLEDGED: 'ഈട്: വിളിക്കാനാവില്ല',
    },
    maximum: 'പരമാവധി ലേലക്കിഴിവ്',
    maximumHint: '{{minimumBidPaise, rupees}} മുതൽ {{capPaise, rupees}} വരെ, ₹500-ന്റെ ഗുണിതമായി.',
    authority: 'സമ്മതപത്രം',
    authorityHint: 'ടിക്കറ്റും തുകയും എഴുതി അംഗം ഒപ്പിട്ട കത്ത്.',
    confirmTitle: 'ഈ മുൻകൂർ വിളി ചേർക്കണോ?',
    lowestPrize: 'ഈ കിഴിവിൽ ചിട്ടിത്തുക',
    effect:
      'ഈ അംഗത്തിന്റെ പഴയ മുൻകൂർ വിളിക്ക് പകരമാണിത്. അംഗത്തെ അറിയിക്കും, അവർക്ക് ഇത് മാറ്റാം. ഓപ്പറേറ്റർക്ക് ഇത് പിന്നീട് കാണാനാവില്ല.',
    done: 'മുൻകൂർ വിളി ചേർത്തു',
  },
  errors: {
    AUCTION_GROUP_NOT_RUNNING: 'നടപ്പിലുള്ള ഗ്രൂപ്പിന് മാത്രമേ ലേലം നിശ്ചയിക്കാനാകൂ.',
    MONTH_HAS_NO_AUCTION: 'മാസം {{monthNumber}}-ന്റെ ഫലം വന്നുകഴിഞ്ഞു, അല്ലെങ്കിൽ അതിന് ലേലമില്ല.',
    AUCTION_START_IN_PAST: 'ഈ സമയം കഴിഞ്ഞു. പിന്നീടുള്ള സമയം നൽകുക.',
    AUCTION_START_TOO_LATE: 'തവണ അടയ്ക്കേണ്ട തീയതി മുതൽ {{dayCount}} ദിവസത്തിനുള്ളിലെ തീയതി നൽകുക.',
    AUCTION_BEFORE_EARLIER_MONTH: 'മാസം {{monthNumber}}-ന്റെ ലേലം മുൻ മാസങ്ങൾക്കു ശേഷം വേണം.',
    AUCTION_AFTER_LATER_MONTH:
      'ഇത് അടുത്ത മാസത്തെ ലേലത്തിനു ശേഷമാണ്. നേരത്തെയുള്ള തീയതി നൽകുക, അല്ലെങ്കിൽ ആദ്യം അത് മാറ്റിവെക്കുക.',
    AUCTION_START_UNCHANGED: 'ലേലം ഇപ്പോൾത്തന്നെ ഈ സമയത്താണ്.',
    AUCTION_START_TOO_EARLY: '{{startsAt, dateTime}}-നു ശേഷമുള്ള സമയം നൽകുക.',
  },
  alertMessages: {
    auctionScheduled: {
      title: '{{groupCode}} ലേലം {{startsAt, shortDate}}-ന്',
      body: 'മാസം {{monthNumber}}-ന്റെ ലേലം {{startsAt, weekdayDate}}, {{startsAt, time}}-ന് തുടങ്ങും.',
    },
    auctionReminder: {
      title: '{{groupCode}} ലേലം നാളെ',
      body: 'ലേലം {{startsAt, weekdayDate}}, {{startsAt, time}}-ന് തുടങ്ങും.',
    },
    auctionTicketOverdue: {
      title: '{{groupCode}}-ൽ വിളിക്കാൻ ഇപ്പോൾ അടയ്ക്കുക',
      body: '{{startsAt, dateTime}}-നു മുമ്പ് {{amountPaise, rupees}} അടച്ച് സ്ഥിരീകരിച്ചില്ലെങ്കിൽ ടിക്കറ്റ് {{ticketNumber}}-ന് വിളിക്കാനാവില്ല.',
    },
    auctionPaymentPending: {
      title: 'നിങ്ങളുടെ {{groupCode}} പേയ്മെന്റ് സ്ഥിരീകരിച്ചിട്ടില്ല',
      body: 'അതുവരെ ടിക്കറ്റ് {{ticketNumber}}-ന് വിളിക്കാനാവില്ല. ലേലം {{startsAt, dateTime}}-നാണ്. ശാഖയുമായി ബന്ധപ്പെടുക.',
    },
    auctionStarted: {
      title: '{{groupCode}} ലേലം തുടങ്ങി',
      body: 'മാസം {{monthNumber}}-ന്റെ ലേലം നടക്കുന്നു. പങ്കെടുക്കാൻ തൊടുക.',
    },
    auctionRescheduled: {
      title: '{{groupCode}} ലേലത്തിന്റെ തീയതി മാറ്റി',
      body: 'പുതിയ സമയം {{startsAt, dateTime}}. ഇതുവരെയുള്ള വിളികൾ നിലനിൽക്കും. കാരണം: {{reason, presetReason}}',
    },
    auctionInterrupted: {
      title: '{{groupCode}} ലേലത്തിന് പുതിയ തീയതി',
      body: 'ഞങ്ങളുടെ സേവനം തടസ്സപ്പെട്ടതിനാൽ പുതിയ സമയം {{startsAt, dateTime}}. ഇതുവരെയുള്ള വിളികൾ നിലനിൽക്കും.',
    },
    auctionSuspended: {
      title: '{{groupCode}} ലേലത്തിന് പുതിയ തീയതി വരാനുണ്ട്',
      body: 'മാസം {{monthNumber}} തീരുമാനമായില്ല. ശാഖ തീയതി നിശ്ചയിച്ചാൽ അറിയിക്കാം.',
    },
    auctionNeedsDate: {
      title: '{{groupCode}} ലേലത്തിന് പുതിയ തീയതി നൽകുക',
      body: 'മാസം {{monthNumber}} തീരുമാനമായില്ല. അംഗങ്ങൾ കാത്തിരിക്കുന്നു.',
    },
  },
  auditMessages: {
    auctionScheduled:
      '{{groupCode}}, മാസം {{monthNumber}}-ന്റെ ലേലം {{startsAt, dateTime}}-ന് നിശ്ചയിച്ചു',
    auctionCalendarScheduled:
      '{{groupCode}}-ലെ {{auctionCount}} ലേലങ്ങൾ മാസം {{monthNumber}} ({{startsAt, dateTime}}) മുതൽ നിശ്ചയിച്ചു',
    auctionRescheduled:
      '{{groupCode}}, മാസം {{monthNumber}}-ന്റെ ലേലം {{startsAt, dateTime}}-ലേക്ക് മാറ്റി: {{reason, presetReason}}',
  },
};

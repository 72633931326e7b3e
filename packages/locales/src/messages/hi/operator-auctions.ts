export const operatorAuctions = {
  title: 'नीलामी कक्ष',
  month: 'महीना {{monthNumber}}',
  time: 'शुरू होने का समय (भारत)',
  startTime: '{{startsAt, dateTime}}',
  startDay: '{{startsAt, fullDate}}',
  startTimeOfDay: '{{startsAt, time}}',
  tabs: {
    unsettled: 'लाइव और अगली',
    unscheduled: 'तारीख बाकी',
    closed: 'खत्म',
  },
  unscheduledGroups_one: '{{count}} चालू ग्रुप की नीलामी की तारीख तय नहीं है',
  unscheduledGroups_other: '{{count}} चालू ग्रुपों की नीलामी की तारीख तय नहीं है',
  unscheduledMonth: '{{chitValuePaise, lakhs}} · महीना {{monthNumber}}, देय {{dueDate, shortDate}}',
  empty: {
    unsettled: {
      title: 'कोई नीलामी तय नहीं है',
      message: 'किसी चालू ग्रुप की नीलामी की तारीख तय करें, फिर वह यहाँ दिखेगी।',
    },
    unscheduled: {
      title: 'तय करने को कुछ नहीं',
      message: 'हर चालू ग्रुप की अगली नीलामी की तारीख तय है।',
    },
    closed: {
      title: 'अभी कोई नतीजा नहीं',
      message: 'हर नतीजा अपने कार्यवृत्त के साथ यहाँ दिखेगा।',
    },
  },
  card: {
    terms: '{{chitValuePaise, lakhs}} · महीना {{monthNumber}} / {{memberCount}}',
    scheduledFor: 'तय समय',
    closedOn: '{{endsAt, date}}',
    present: 'मौजूद',
    eligible: 'बोली के पात्र',
    bids: 'बोलियाँ',
    eligibleTickets_one: 'आज {{count}} टिकट बोली का पात्र है',
    eligibleTickets_other: 'आज {{count}} टिकट बोली के पात्र हैं',
    suspended: 'नई तारीख चाहिए',
  },
  suspensionCauses: {
    NoEligibleTicket: 'जीत सकने वाला हर टिकट बकाया या गिरवी था। नई तारीख से पहले बकाया वसूल करें।',
    EarlierMonthUnsettled: 'पिछले महीने का नतीजा नहीं आया था, इसलिए नीलामी शुरू नहीं हुई।',
  },
  actions: {
    watch: 'देखें',
    reschedule: 'तारीख बदलें',
    minutes: 'कार्यवृत्त',
    setNewDate: 'नई तारीख तय करें',
  },
  calendar: {
    tabs: {
      upcoming: 'आने वाले महीने',
      settled: 'नतीजे',
    },
    datedMethod: '{{date, date}} · {{method}}',
    dueOn: 'देय {{dueDate, date}}',
    noDate: 'तारीख नहीं',
    rescheduleFirst: 'पहले महीना {{monthNumber}} की नई तारीख तय करें',
    empty: {
      upcoming: {
        title: 'आगे कोई महीना नहीं',
        message: 'नीलामी ग्रुप शुरू होने से लेकर आखिरी से पहले वाले महीने तक होती है।',
      },
      settled: {
        title: 'अभी कोई नतीजा नहीं',
        message: 'विजेता तय होने पर हर महीना यहाँ दिखेगा।',
      },
    },
  },
  scheduler: {
    title: 'नीलामी तय करें',
    scope: 'कौन से महीने?',
    oneMonth: 'केवल महीना {{monthNumber}}',
    allMonths: 'बाकी सभी {{auctionCount}} नीलामियाँ',
    allMonthsHint: 'हर महीने उसी तारीख और समय पर',
    date: 'महीना {{monthNumber}} की तारीख',
    dateHint: 'किस्त की देय तारीख {{dueDate, date}} है।',
    duration: 'बोली की अवधि',
    durationHint: 'आखिरी पलों की बोलियों से 5 मिनट तक बढ़ सकते हैं।',
    minuteCount: '{{minuteCount}} मिनट',
    confirmTitle_one: '{{count}} नीलामी तय करें?',
    confirmTitle_other: '{{count}} नीलामियाँ तय करें?',
    confirm: 'तय करें',
    beforeDueDate: 'यह किस्त की देय तारीख {{dueDate, date}} से पहले है।',
    afterGracePeriod:
      '{{dueDate, date}} की किस्त तब तक बकाया हो जाएगी। उसे न भरने वाले सदस्य बोली नहीं लगा सकेंगे।',
    effect: 'सदस्यों को अभी सूचना जाएगी। तारीख बाद में बदली जा सकती है।',
    done_one: '{{count}} नीलामी तय हुई',
    done_other: '{{count}} नीलामियाँ तय हुईं',
    complete: 'इस ग्रुप की हर नीलामी की तारीख तय है',
  },
  reschedule: {
    title: 'नीलामी की तारीख बदलें',
    reasonTitle: 'तारीख क्यों बदल रही है?',
    date: 'नई तारीख',
    dateHint: 'नीलामी पहले करनी हो तो सदस्यों को {{hourCount}} घंटे पहले सूचना मिलनी चाहिए।',
    reasonHint: 'यह सदस्यों को दिखेगा और कार्यवृत्त में दर्ज होगा।',
    reasons: {
      holiday: 'सार्वजनिक छुट्टी',
      network: 'नेटवर्क की समस्या',
      request: 'सदस्यों ने और समय माँगा',
      mistake: 'गलत तारीख दर्ज हो गई थी',
    },
    confirmTitle: '{{groupCode}} की नीलामी की तारीख बदलें?',
    liveEffect: 'यह नीलामी चल रही है। बोली तुरंत रुक जाएगी।',
    effect: 'सदस्यों को अभी सूचना जाएगी। लग चुकी बोलियाँ और अग्रिम बोलियाँ मान्य रहेंगी।',
    done: 'नीलामी की तारीख बदल गई',
  },
  advanceBid: {
    title: 'अग्रिम बोली',
    subtitle: 'सदस्य की ओर से',
    ticket: 'टिकट',
    ticketNotes: {
      TICKET_OVERDUE: 'बकाया: नीलामी से पहले भुगतान होने पर ही बोली लगेगी',
      TICKET_PLEDGED: 'गिरवी: बोली नहीं लग सकती',
    },
    maximum: 'अधिकतम छूट',
    maximumHint: '{{minimumBidPaise, rupees}} से {{capPaise, rupees}} तक, ₹500 के गुणज में।',
    authority: 'लिखित अनुमति',
    authorityHint: 'सदस्य का हस्ताक्षरित पत्र, जिसमें टिकट और राशि लिखी हो।',
    confirmTitle: 'यह अग्रिम बोली दर्ज करें?',
    lowestPrize: 'इस छूट पर इनामी राशि',
    effect:
      'यह इस सदस्य की पिछली अग्रिम बोली की जगह लेगी। सदस्य को सूचना जाएगी और वे इसे बदल सकते हैं। ऑपरेटर इसे बाद में नहीं देख सकते।',
    done: 'अग्रिम बोली दर्ज हुई',
  },
  errors: {
    AUCTION_GROUP_NOT_RUNNING: 'नीलामी केवल चालू ग्रुप के लिए तय हो सकती है।',
    MONTH_HAS_NO_AUCTION: 'महीना {{monthNumber}} का नतीजा आ चुका है, या उसमें नीलामी नहीं होती।',
    AUCTION_START_IN_PAST: 'यह समय बीत चुका है। बाद का समय चुनें।',
    AUCTION_START_TOO_LATE: 'महीने की देय तारीख से {{dayCount}} दिन के भीतर की तारीख चुनें।',
    AUCTION_BEFORE_EARLIER_MONTH: 'महीना {{monthNumber}} की नीलामी पिछले महीनों के बाद होनी चाहिए।',
    AUCTION_AFTER_LATER_MONTH: 'यह अगले महीने की नीलामी के बाद है। पहले की तारीख चुनें, या पहले उसे टालें।',
    AUCTION_START_UNCHANGED: 'नीलामी पहले से इसी समय पर है।',
    AUCTION_START_TOO_EARLY: '{{startsAt, dateTime}} के बाद का समय चुनें।',
  },
  alertMessages: {
    auctionScheduled: {
      title: '{{groupCode}} की नीलामी {{startsAt, shortDate}} को',
      body: 'महीना {{monthNumber}} की बोली {{startsAt, weekdayDate}} को {{startsAt, time}} पर शुरू होगी।',
    },
    auctionReminder: {
      title: '{{groupCode}} की नीलामी कल है',
      body: 'बोली {{startsAt, weekdayDate}} को {{startsAt, time}} पर शुरू होगी।',
    },
    auctionTicketOverdue: {
      title: '{{groupCode}} में बोली के लिए अभी भुगतान करें',
      body: '{{startsAt, dateTime}} से पहले {{amountPaise, rupees}} का भुगतान और उसकी पुष्टि नहीं हुई, तो टिकट {{ticketNumber}} बोली नहीं लगा सकेगा।',
    },
    auctionPaymentPending: {
      title: '{{groupCode}} के आपके भुगतान की पुष्टि बाकी है',
      body: 'पुष्टि होने तक टिकट {{ticketNumber}} बोली नहीं लगा सकता। नीलामी {{startsAt, dateTime}} को है, कृपया अपनी शाखा को फ़ोन करें।',
    },
    auctionStarted: {
      title: '{{groupCode}} की नीलामी शुरू हो गई',
      body: 'महीना {{monthNumber}} की बोली चल रही है। शामिल होने के लिए टैप करें।',
    },
    auctionRescheduled: {
      title: '{{groupCode}} की नीलामी की तारीख बदली',
      body: 'अब यह {{startsAt, dateTime}} को होगी। लग चुकी बोलियाँ मान्य रहेंगी। कारण: {{reason, presetReason}}',
    },
    auctionInterrupted: {
      title: '{{groupCode}} की नीलामी की नई तारीख',
      body: 'हमारी सेवा ठप थी, इसलिए अब यह {{startsAt, dateTime}} को होगी। लग चुकी बोलियाँ मान्य रहेंगी।',
    },
    auctionSuspended: {
      title: '{{groupCode}} की नीलामी को नई तारीख का इंतज़ार है',
      body: 'महीना {{monthNumber}} का फ़ैसला नहीं हो सका। शाखा के तारीख तय करते ही हम सूचना देंगे।',
    },
    auctionNeedsDate: {
      title: '{{groupCode}} की नीलामी की नई तारीख तय करें',
      body: 'महीना {{monthNumber}} का फ़ैसला नहीं हो सका, और सदस्य इंतज़ार कर रहे हैं।',
    },
  },
  auditMessages: {
    auctionScheduled:
      '{{groupCode}}, महीना {{monthNumber}} की नीलामी {{startsAt, dateTime}} के लिए तय की',
    auctionCalendarScheduled:
      '{{groupCode}} की {{auctionCount}} नीलामियाँ तय कीं, महीना {{monthNumber}} ({{startsAt, dateTime}}) से',
    auctionRescheduled:
      '{{groupCode}}, महीना {{monthNumber}} की नीलामी का समय बदलकर {{startsAt, dateTime}} किया: {{reason, presetReason}}',
  },
};

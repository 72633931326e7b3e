export const operatorAuctions = {
  title: 'ஏல அறைகள்',
  month: 'மாதம் {{monthNumber}}',
  time: 'தொடங்கும் நேரம் (இந்தியா)',
  startTime: '{{startsAt, dateTime}}',
  startDay: '{{startsAt, fullDate}}',
  startTimeOfDay: '{{startsAt, time}}',
  tabs: {
    unsettled: 'லைவ், அடுத்தவை',
    unscheduled: 'தேதி தேவை',
    closed: 'முடிந்தவை',
  },
  unscheduledGroups_one: 'நடப்பில் உள்ள {{count}} குழுவுக்கு ஏலத் தேதி இல்லை',
  unscheduledGroups_other: 'நடப்பில் உள்ள {{count}} குழுக்களுக்கு ஏலத் தேதி இல்லை',
  unscheduledMonth: '{{chitValuePaise, lakhs}} · மாதம் {{monthNumber}}, கெடு {{dueDate, shortDate}}',
  empty: {
    unsettled: {
      title: 'வரவிருக்கும் ஏலம் இல்லை',
      message: 'நடப்பில் உள்ள குழுவுக்கு ஏலத் தேதி குறித்தால் அது இங்கே தெரியும்.',
    },
    unscheduled: {
      title: 'தேதி குறிக்க எதுவும் இல்லை',
      message: 'நடப்பில் உள்ள எல்லாக் குழுக்களுக்கும் அடுத்த ஏலத் தேதி உள்ளது.',
    },
    closed: {
      title: 'இன்னும் முடிவுகள் இல்லை',
      message: 'ஒவ்வொரு முடிவும் அதன் நடவடிக்கைக் குறிப்புடன் இங்கே தெரியும்.',
    },
  },
  card: {
    terms: '{{chitValuePaise, lakhs}} · மாதம் {{monthNumber}} / {{memberCount}}',
    scheduledFor: 'குறித்த நேரம்',
    closedOn: '{{endsAt, date}}',
    present: 'அறையில்',
    eligible: 'தகுதியுள்ளவை',
    bids: 'கேள்விகள்',
    eligibleTickets_one: 'இன்றைய நிலையில் {{count}} டிக்கெட் ஏலம் கேட்கலாம்',
    eligibleTickets_other: 'இன்றைய நிலையில் {{count}} டிக்கெட்டுகள் ஏலம் கேட்கலாம்',
    suspended: 'புதிய தேதி தேவை',
  },
  suspensionCauses: {
    NoEligibleTicket:
      'சீட்டு எடுக்கக்கூடிய எல்லா டிக்கெட்டுகளும் நிலுவையிலோ அடமானத்திலோ இருந்தன. புதிய தேதிக்கு முன் நிலுவையை வசூலியுங்கள்.',
    EarlierMonthUnsettled: 'முந்தைய மாதத்தின் முடிவு வராததால் ஏலம் தொடங்கவில்லை.',
  },
  actions: {
    watch: 'பாருங்கள்',
    reschedule: 'தேதி மாற்றம்',
    minutes: 'ஏலக் குறிப்பு',
    setNewDate: 'புதிய தேதி குறியுங்கள்',
  },
  calendar: {
    tabs: {
      upcoming: 'வரும் மாதங்கள்',
      settled: 'முடிவுகள்',
    },
    datedMethod: '{{date, date}} · {{method}}',
    dueOn: 'கெடு {{dueDate, date}}',
    noDate: 'தேதி இல்லை',
    rescheduleFirst: 'முதலில் மாதம் {{monthNumber}}-க்குப் புதிய தேதி குறியுங்கள்',
    empty: {
      upcoming: {
        title: 'வரும் மாதங்கள் இல்லை',
        message: 'குழு தொடங்கியது முதல் கடைசிக்கு முந்தைய மாதம் வரை ஏலம் நடக்கும்.',
      },
      settled: {
        title: 'இன்னும் முடிவுகள் இல்லை',
        message: 'முடிவு வந்த ஒவ்வொரு மாதமும் இங்கே தெரியும்.',
      },
    },
  },
  scheduler: {
    title: 'ஏலத் தேதி குறியுங்கள்',
    scope: 'எந்த மாதங்கள்?',
    oneMonth: 'மாதம் {{monthNumber}} மட்டும்',
    allMonths: 'மீதமுள்ள {{auctionCount}} ஏலங்களும்',
    allMonthsHint: 'ஒவ்வொரு மாதமும் அதே தேதி, அதே நேரம்',
    date: 'மாதம் {{monthNumber}}-க்கான தேதி',
    dateHint: 'தவணையின் கெடு தேதி {{dueDate, date}}.',
    duration: 'ஏலத்தின் கால அளவு',
    durationHint: 'கடைசி நேரக் கேள்விகளால் 5 நிமிடம் வரை கூடலாம்.',
    minuteCount: '{{minuteCount}} நிமி.',
    confirmTitle_one: '{{count}} ஏலத்துக்குத் தேதி குறிக்கவா?',
    confirmTitle_other: '{{count}} ஏலங்களுக்குத் தேதி குறிக்கவா?',
    confirm: 'தேதி குறியுங்கள்',
    beforeDueDate: 'இது தவணையின் கெடு தேதியான {{dueDate, date}}-க்கு முன் வருகிறது.',
    afterGracePeriod:
      '{{dueDate, date}} தவணை அப்போது கெடு தாண்டியிருக்கும். அதைச் செலுத்தாதவர்கள் ஏலம் கேட்க முடியாது.',
    effect: 'உறுப்பினர்களுக்கு இப்போதே அறிவிப்பு செல்லும். தேதியைப் பின்னர் மாற்றலாம்.',
    done_one: '{{count}} ஏலத்துக்குத் தேதி குறிக்கப்பட்டது',
    done_other: '{{count}} ஏலங்களுக்குத் தேதி குறிக்கப்பட்டது',
    complete: 'இந்தக் குழுவின் எல்லா ஏலங்களுக்கும் தேதி உள்ளது',
  },
  reschedule: {
    title: 'ஏலத் தேதி மாற்றம்',
    reasonTitle: 'ஏன் தேதி மாறுகிறது?',
    date: 'புதிய தேதி',
    dateHint: 'முன்கூட்டி நடத்த, உறுப்பினர்களுக்கு {{hourCount}} மணி நேர அவகாசம் வேண்டும்.',
    reasonHint: 'இதை உறுப்பினர்கள் பார்ப்பார்கள். ஏலக் குறிப்பிலும் இடம்பெறும்.',
    reasons: {
      holiday: 'பொது விடுமுறை',
      network: 'நெட்வொர்க் கோளாறு',
      request: 'உறுப்பினர்கள் அவகாசம் கேட்டனர்',
      mistake: 'தவறான தேதி பதிவானது',
    },
    confirmTitle: '{{groupCode}} ஏலத் தேதியை மாற்றவா?',
    liveEffect: 'இந்த ஏலம் இப்போது நடக்கிறது. அது உடனே நின்றுவிடும்.',
    effect:
      'உறுப்பினர்களுக்கு இப்போதே அறிவிப்பு செல்லும். இதுவரை கேட்டவையும் முன்பதிவு ஏலங்களும் செல்லுபடியாகும்.',
    done: 'ஏலத் தேதி மாற்றப்பட்டது',
  },
  advanceBid: {
    title: 'முன்பதிவு ஏலம்',
    subtitle: 'உறுப்பினர் சார்பாக',
    ticket: 'டிக்கெட்',
    ticketNotes: {
      TICKET_OVERDUE: 'கெடு தாண்டியது: ஏலத்துக்கு முன் செலுத்தினால் மட்டுமே கேட்கப்படும்',
      TICKET_PLEDGED: 'அடமானம்: ஏலம் கேட்க முடியாது',
    },
    maximum: 'அதிகபட்சத் தள்ளு',
    maximumHint: '{{minimumBidPaise, rupees}} முதல் {{capPaise, rupees}} வரை, ₹500-இன் மடங்காக.',
    authority: 'எழுத்துமூல அனுமதி',
    authorityHint: 'டிக்கெட், தொகை குறிப்பிட்டு உறுப்பினர் கையெழுத்திட்ட கடிதம்.',
    confirmTitle: 'இந்த முன்பதிவு ஏலத்தைப் பதிவு செய்யவா?',
    lowestPrize: 'இந்தத் தள்ளில் பரிசுத் தொகை',
    effect:
      'இந்த உறுப்பினரின் முந்தைய முன்பதிவு ஏலத்துக்குப் பதிலாக இது அமையும். அவருக்கு அறிவிப்பு செல்லும், அவர் இதை மாற்றலாம். அலுவலர்கள் இதைப் பிறகு பார்க்க முடியாது.',
    done: 'முன்பதிவு ஏலம் பதிவானது',
  },
  errors: {
    AUCTION_GROUP_NOT_RUNNING: 'நடப்பில் உள்ள குழுவுக்கு மட்டுமே ஏலத் தேதி குறிக்கலாம்.',
    MONTH_HAS_NO_AUCTION: 'மாதம் {{monthNumber}} ஏற்கெனவே முடிந்தது, அல்லது அதற்கு ஏலம் இல்லை.',
    AUCTION_START_IN_PAST: 'இந்த நேரம் கடந்துவிட்டது. பிந்தைய நேரத்தைத் தேர்ந்தெடுங்கள்.',
    AUCTION_START_TOO_LATE: 'அந்த மாதக் கெடு தேதியிலிருந்து {{dayCount}} நாட்களுக்குள் தேதி குறியுங்கள்.',
    AUCTION_BEFORE_EARLIER_MONTH: 'மாதம் {{monthNumber}} ஏலம் முந்தைய மாதங்களுக்குப் பிறகே வர வேண்டும்.',
    AUCTION_AFTER_LATER_MONTH:
      'இது அடுத்த மாத ஏலத்துக்குப் பின் வருகிறது. முந்தைய தேதியைத் தேர்ந்தெடுங்கள், அல்லது முதலில் அதை ஒத்திவையுங்கள்.',
    AUCTION_START_UNCHANGED: 'ஏலம் ஏற்கெனவே இதே நேரத்தில் உள்ளது.',
    AUCTION_START_TOO_EARLY: '{{startsAt, dateTime}} மணிக்குப் பிந்தைய நேரத்தைத் தேர்ந்தெடுங்கள்.',
  },
  alertMessages: {
    auctionScheduled: {
      title: '{{startsAt, shortDate}} அன்று {{groupCode}} ஏலம்',
      body: 'மாதம் {{monthNumber}} ஏலம் {{startsAt, weekdayDate}} அன்று {{startsAt, time}} மணிக்குத் தொடங்கும்.',
    },
    auctionReminder: {
      title: '{{groupCode}} ஏலம் நாளை',
      body: 'ஏலம் {{startsAt, weekdayDate}} அன்று {{startsAt, time}} மணிக்குத் தொடங்கும்.',
    },
    auctionTicketOverdue: {
      title: '{{groupCode}} ஏலம் கேட்க இப்போதே செலுத்துங்கள்',
      body: '{{startsAt, dateTime}} மணிக்குள் {{amountPaise, rupees}} செலுத்தி உறுதியாகாவிட்டால் டிக்கெட் {{ticketNumber}} ஏலம் கேட்க முடியாது.',
    },
    auctionPaymentPending: {
      title: '{{groupCode}}-க்குச் செலுத்திய பணம் இன்னும் உறுதியாகவில்லை',
      body: 'அது உறுதியாகும் வரை டிக்கெட் {{ticketNumber}} ஏலம் கேட்க முடியாது. ஏலம் {{startsAt, dateTime}} மணிக்கு. உங்கள் கிளையை அழையுங்கள்.',
    },
    auctionStarted: {
      title: '{{groupCode}} ஏலம் தொடங்கியது',
      body: 'மாதம் {{monthNumber}} ஏலம் நடக்கிறது. கலந்துகொள்ளத் தொடுங்கள்.',
    },
    auctionRescheduled: {
      title: '{{groupCode}} ஏலத் தேதி மாற்றப்பட்டது',
      body: 'புதிய நேரம் {{startsAt, dateTime}}. இதுவரை கேட்டவை செல்லும். காரணம்: {{reason, presetReason}}',
    },
    auctionInterrupted: {
      title: '{{groupCode}} ஏலத்துக்குப் புதிய தேதி',
      body: 'எங்கள் சேவை தடைப்பட்டதால் புதிய நேரம் {{startsAt, dateTime}}. இதுவரை கேட்டவை செல்லும்.',
    },
    auctionSuspended: {
      title: '{{groupCode}} ஏலம் புதிய தேதிக்குக் காத்திருக்கிறது',
      body: 'மாதம் {{monthNumber}} முடிவாகவில்லை. கிளை தேதி குறித்ததும் அறிவிப்போம்.',
    },
    auctionNeedsDate: {
      title: '{{groupCode}} ஏலத்துக்குப் புதிய தேதி குறியுங்கள்',
      body: 'மாதம் {{monthNumber}} முடிவாகவில்லை. உறுப்பினர்கள் காத்திருக்கிறார்கள்.',
    },
  },
  auditMessages: {
    auctionScheduled:
      '{{groupCode}}, மாதம் {{monthNumber}} ஏலத்தை {{startsAt, dateTime}} மணிக்குக் குறித்தார்',
    auctionCalendarScheduled:
      '{{groupCode}} குழுவின் {{auctionCount}} ஏலங்களுக்கு மாதம் {{monthNumber}} ({{startsAt, dateTime}}) முதல் தேதி குறித்தார்',
    auctionRescheduled:
      '{{groupCode}}, மாதம் {{monthNumber}} ஏலத்தை {{startsAt, dateTime}} மணிக்கு மாற்றினார்: {{reason, presetReason}}',
  },
};

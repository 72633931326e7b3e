export const groupImports = {
  title: 'குழு இறக்குமதி',
  steps: {
    terms: 'படி 1/3 · நிபந்தனைகள்',
    sheet: 'படி 2/3 · தாள்',
    preview: 'படி 3/3 · சரிபார்ப்பு',
  },
  terms: {
    introduction: 'ஏற்கெனவே நடக்கும் குழுவுக்கு. சீட்டு ஒப்பந்தத்தைப் பார்த்து நிபந்தனைகளை நிரப்புங்கள்.',
    planNameHint: 'இதே நிபந்தனைகளுடன் திட்டம் இருந்தால், குழு அதில் சேரும்.',
    startDateHint: 'முதல் தவணையின் கெடு தேதி.',
    edit: 'நிபந்தனைகளை மாற்றுங்கள்',
  },
  sheet: {
    title: 'ஒரு டிக்கெட்டுக்கு ஒரு வரிசை',
    message: 'மாதிரித் தாளை நிரப்புங்கள், அல்லது இதே தலைப்புகள் உள்ள உங்கள் தாளைத் தாருங்கள்.',
    holderColumns: 'நிறுவன டிக்கெட்டுக்கு Foreman என எழுதுங்கள். காலி டிக்கெட்டுக்குப் பெயரும் எண்ணும் வேண்டாம்.',
    prizeColumns: 'எடுத்த டிக்கெட்டுகளுக்கு மட்டும்: மாத எண், தள்ளு, Yes அல்லது No.',
    paidColumn: 'டிக்கெட்டில் இதுவரை பெற்ற மொத்தப் பணம், கசர் சேர்க்காமல்.',
    shareTemplate: 'மாதிரித் தாளைப் பகிருங்கள்',
    choose: 'தாளைத் தேர்ந்தெடுங்கள்',
    chooseAgain: 'மீண்டும் தேர்ந்தெடுங்கள்',
    checking: 'வரிசைகளைச் சரிபார்க்கிறோம்…',
  },
  problems: {
    title_one: '{{count}} பிழையைத் திருத்த வேண்டும்',
    title_other: '{{count}} பிழைகளைத் திருத்த வேண்டும்',
    message: 'எதுவும் இறக்குமதி ஆகவில்லை. தாளைத் திருத்தி மீண்டும் தாருங்கள், அல்லது நிபந்தனைகளை மாற்றுங்கள்.',
    missingTickets: 'வரிசை இல்லாத டிக்கெட்டுகள்: {{numbers}}. காலி டிக்கெட்டுக்கும் ஒரு வரிசை சேருங்கள்.',
    missingMonths: 'எடுத்தவர் இல்லாத மாதங்கள்: {{numbers}}. சீட்டு எடுத்தவரின் வரிசையில் மாதத்தை எழுதுங்கள்.',
    unlisted: 'இங்கே காட்டாதவை: மேலும் {{unlistedCount}}.',
  },
  preview: {
    nextInstalment: 'தவணை {{monthNumber}} · கெடு {{dueDate, date}}',
    ready: 'பிழை எதுவும் இல்லை. இறக்குமதிக்கு முன் இந்தத் தொகைகளை உங்கள் கணக்குடன் ஒப்பிடுங்கள்.',
    overdue:
      'தவணை {{monthNumber}} செலுத்தாத அனைவருக்கும் உடனே கெடு தாண்டிவிடும். தொடக்கத் தேதி சரியா, தாள் புதியதா எனப் பாருங்கள்.',
    existingPlan: 'உள்ள திட்டம்',
    totalPaid: 'இதுவரை செலுத்தியது',
    arrears: 'நிலுவை',
    advances: 'முன்பணம்',
    unpaidPrizes: 'தர வேண்டிய பரிசுத் தொகை',
    months: 'கடந்த மாதங்கள்',
    noMonths: 'இன்னும் எந்த மாதமும் முடியவில்லை',
    monthResult: 'தள்ளு {{discountPaise, rupees}} · கசர் {{dividendPaise, rupees}}',
    prizeUnpaid: 'பரிசு தரவில்லை',
    ticketArrears: '{{amountPaise, rupees}} நிலுவை',
    ticketAdvance: '{{amountPaise, rupees}} முன்பணம்',
    action: 'இறக்குமதி செய்யுங்கள்',
    question: '{{groupCode}} இறக்குமதி செய்யவா?',
    effect:
      'டிக்கெட்டுகள், கடந்த மாதங்கள், செலுத்திய பணம் பாஸ்புக்கில் பதிவாகும். உறுப்பினர்களுக்கு அறிவிப்பு போகாது. இதைத் திரும்பப் பெற முடியாது.',
  },
  done: {
    title: '{{groupCode}} இறக்குமதி ஆனது',
    message: 'உறுப்பினர்களை உள்நுழைந்து KYC முடிக்கச் சொல்லுங்கள். நீங்கள் பெயரை இணைத்ததும் டிக்கெட் தெரியும்.',
    openGroup: 'குழுவைப் பாருங்கள்',
  },
  queue: {
    title: 'இணைக்க வேண்டிய பெயர்கள்',
    subtitle: 'இறக்குமதியான குழுவில் உள்நுழைந்தவர்கள்',
    candidate: 'KYC பெயர்: {{candidateName}}',
    emptyTitle: 'இணைக்கப் பெயர்கள் இல்லை',
    emptyMessage: 'இறக்குமதியான உறுப்பினர் உள்நுழைந்து KYC முடித்ததும் இங்கே தெரிவார்.',
  },
  match: {
    title: 'கணக்குடன் இணைத்தல்',
    sheetName: 'தாளில் உள்ள பெயர்',
    accountName: 'இந்த எண்ணில் உள்நுழைந்தவர்',
    states: {
      noAccount: 'இந்த எண்ணில் இன்னும் யாரும் உள்நுழையவில்லை.',
      unverified: 'இந்த எண்ணில் ஒருவர் உள்நுழைந்தார். அவரது KYC சரிபார்த்த பின் இணைக்கலாம்.',
      waiting: 'பெயர்களை ஒப்பிடுங்கள். ஒரே நபர் என்றால் மட்டும் இணையுங்கள்.',
      dismissed: 'இந்த எண்ணின் கணக்கு வேறு நபருடையது எனக் குறிக்கப்பட்டது.',
    },
    action: 'இணை',
    question: 'இருவரும் ஒரே நபரா?',
    effect:
      '{{holderName}} பெயரில் உள்ள டிக்கெட், பணம், பரிசு அனைத்தும் {{candidateName}} கணக்குக்கு மாறும். இதைத் திரும்பப் பெற முடியாது.',
    done: 'இணைக்கப்பட்டது',
    doneMessage: '{{name}} இனி இந்த டிக்கெட்டுகளைச் செயலியில் பார்க்கலாம்.',
  },
  dismissal: {
    action: 'வேறு நபர்',
    effect:
      '{{candidateName}} இந்த டிக்கெட்டுகளைப் பார்க்க முடியாது. {{holderName}} சார்பில் கிளையே இவற்றைக் கவனிக்கும்.',
    done: 'வேறு நபர் எனக் குறிக்கப்பட்டது',
  },
  phone: {
    action: 'எண்ணைத் திருத்துங்கள்',
    effect: 'புதிய எண்ணில் உள்நுழைபவருக்கும் KYC, பெயர் இணைப்பு இரண்டும் தேவை.',
    done: 'எண் திருத்தப்பட்டது',
  },
  errors: {
    GROUP_IMPORT_NOT_STARTED: 'நடக்கும் குழுவின் தொடக்கத் தேதி இன்றைக்குப் பின் இருக்க முடியாது.',
    GROUP_IMPORT_REGISTRATION_TAKEN: 'இந்தப் பதிவு எண் ஏற்கெனவே {{groupCode}} குழுவுக்கு உள்ளது.',
    GROUP_IMPORT_NO_SUBSCRIBERS: 'இந்தத் தாளில் உறுப்பினர் பெயர் இல்லை. நிரப்பி மீண்டும் தாருங்கள்.',
    GROUP_IMPORT_SHEET_INVALID: 'இந்தத் தாளில் பிழைகள் உள்ளன. பார்க்க, தாளை மீண்டும் தாருங்கள்.',
    HOLDER_CANDIDATE_INELIGIBLE: 'கணக்கில் இதே எண்ணும் சரிபார்த்த KYC-யும் இருக்க வேண்டும்.',
    CELL_ABOVE_MEMBER_COUNT:
      'வரிசை {{rowNumber}}, {{column}}: “{{value}}” அதிகம். இந்தக் குழுவில் {{memberCount}} டிக்கெட்டுகளும் மாதங்களும் உள்ளன.',
    CELL_ABOVE_CHIT_VALUE:
      'வரிசை {{rowNumber}}, {{column}}: “{{value}}” சீட்டுத் தொகை {{chitValuePaise, rupees}}-ஐ விட அதிகம்.',
    CELL_HOLDER_MISSING:
      'வரிசை {{rowNumber}}, {{column}}: காலி டிக்கெட்டில் பரிசோ பணமோ இருக்க முடியாது. உறுப்பினர் பெயரை எழுதுங்கள்.',
    CELL_MONTH_IN_FUTURE:
      'வரிசை {{rowNumber}}, {{column}}: மாதம் {{value}} இன்னும் வரவில்லை. இதையும் தொடக்கத் தேதியையும் பாருங்கள்.',
    CELL_DISCOUNT_OUT_OF_RANGE:
      'வரிசை {{rowNumber}}, {{column}}: “{{value}}” கமிஷன் சேர்த்து {{commissionPaise, rupees}} முதல் {{capPaise, rupees}} வரை இருக்க வேண்டும்.',
    CELL_LAST_MONTH_DISCOUNT:
      'வரிசை {{rowNumber}}, {{column}}: கடைசி மாதத் தள்ளு கமிஷன் மட்டுமே: {{commissionPaise, rupees}}.',
    CELL_FOREMAN_EXPECTED:
      'வரிசை {{rowNumber}}, {{column}}: நிபந்தனைப்படி டிக்கெட் 1 நிறுவனத்துடையது. Foreman என எழுதுங்கள், அல்லது நிபந்தனைகளை மாற்றுங்கள்.',
    CELL_FOREMAN_UNEXPECTED:
      'வரிசை {{rowNumber}}, {{column}}: நிபந்தனைப்படி இது நிறுவன டிக்கெட் அல்ல. காலியாக விடுங்கள், அல்லது நிபந்தனைகளை மாற்றுங்கள்.',
    CELL_FOREMAN_MONTH_MISMATCH:
      'வரிசை {{rowNumber}}, {{column}}: நிபந்தனைப்படி மாதம் {{foremanMonthNumber}} நிறுவனத்தின் டிக்கெட் 1-க்கு. இதையோ நிபந்தனைகளையோ திருத்துங்கள்.',
    CELL_FOREMAN_MONTH_UNDECLARED:
      'வரிசை {{rowNumber}}, {{column}}: இது கமிஷனை விடக் குறைவு. நிறுவனத்தின் மாதம் என்றால் டிக்கெட் 1-இல் எழுதி, அந்த மாதத்தை நிபந்தனைகளில் சேருங்கள்.',
    CELL_FOREMAN_DISCOUNT:
      'வரிசை {{rowNumber}}, {{column}}: நிறுவனத்தின் மாதத்தில் தள்ளு இல்லை. 0 என எழுதுங்கள்.',
  },
  alertMessages: {
    importedTicketMatched: {
      title: 'உங்கள் {{planName}} சீட்டு இப்போது செயலியில்',
      body: '{{groupCode}} குழுவின் டிக்கெட் {{ticketNumber}}, இதுவரை செலுத்திய பணம் ஆகியவற்றைப் பாருங்கள்.',
    },
  },
  auditMessages: {
    groupImported:
      '{{groupCode}} குழுவை இறக்குமதி செய்தார், இதுவரை செலுத்தியது {{amountPaise, rupees}}',
    holderMatched: 'இறக்குமதியான {{holderName}} பெயரை {{candidateName}} கணக்குடன் இணைத்தார்',
    holderMatchDismissed: '{{holderName}}, {{candidateName}} வெவ்வேறு நபர்கள் எனக் குறித்தார்',
    holderPhoneCorrected: 'இறக்குமதியான {{previousPhone}} எண்ணை {{phone}} எனத் திருத்தினார்',
  },
};

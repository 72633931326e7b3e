export const groupImports = {
  title: 'గ్రూప్ ఇంపోర్ట్',
  steps: {
    terms: 'దశ 1/3 · షరతులు',
    sheet: 'దశ 2/3 · షీట్',
    preview: 'దశ 3/3 · పరిశీలన',
  },
  terms: {
    introduction: 'ఇప్పటికే నడుస్తున్న గ్రూప్ కోసం. చిట్టీ ఒప్పందం చూసి షరతులు నింపండి.',
    planNameHint: 'ఇవే షరతులతో ప్లాన్ ఉంటే, గ్రూప్ అందులో చేరుతుంది.',
    startDateHint: 'మొదటి వాయిదా గడువు తేదీ.',
    edit: 'షరతులు మార్చండి',
  },
  sheet: {
    title: 'ఒక్కో టికెట్‌కు ఒక వరుస',
    message: 'నమూనా షీట్ నింపండి, లేదా ఇవే శీర్షికలున్న మీ షీట్ వాడండి.',
    holderColumns: 'కంపెనీ టికెట్‌కు Foreman అని రాయండి. ఖాళీ టికెట్‌కు పేరు, మొబైల్ వదిలేయండి.',
    prizeColumns: 'పాడుకున్న టికెట్‌లకు మాత్రమే: నెల నంబర్, డిస్కౌంట్, Yes లేదా No.',
    paidColumn: 'టికెట్‌పై ఇప్పటివరకు అందిన మొత్తం, డివిడెండ్ కలపకుండా.',
    shareTemplate: 'నమూనా షీట్ షేర్ చేయండి',
    choose: 'షీట్ ఎంచుకోండి',
    chooseAgain: 'మళ్లీ ఎంచుకోండి',
    checking: 'ప్రతి వరుసను పరిశీలిస్తున్నాం…',
  },
  problems: {
    title_one: '{{count}} తప్పు సరిచేయాలి',
    title_other: '{{count}} తప్పులు సరిచేయాలి',
    message: 'ఏదీ ఇంపోర్ట్ కాలేదు. షీట్ సరిచేసి మళ్లీ ఎంచుకోండి, లేదా షరతులు మార్చండి.',
    missingTickets: 'వరుస లేని టికెట్‌లు: {{numbers}}. ఖాళీ టికెట్‌తో సహా ప్రతిదానికీ వరుస చేర్చండి.',
    missingMonths: 'విజేత లేని నెలలు: {{numbers}}. ప్రతి నెలను దాని విజేత వరుసలో రాయండి.',
    unlisted: 'ఇక్కడ చూపనివి: మరో {{unlistedCount}}.',
  },
  preview: {
    nextInstalment: 'వాయిదా {{monthNumber}} · గడువు {{dueDate, date}}',
    ready: 'తప్పులు కనబడలేదు. ఇంపోర్ట్‌కు ముందు ఈ లెక్కలను మీ పుస్తకాలతో సరిచూడండి.',
    overdue: 'వాయిదా {{monthNumber}} కట్టని అందరికీ వెంటనే గడువు దాటుతుంది. ప్రారంభ తేదీ సరైనదా, షీట్ తాజాదా చూడండి.',
    existingPlan: 'ఉన్న ప్లాన్',
    totalPaid: 'ఇప్పటివరకు చెల్లించినది',
    arrears: 'బకాయి',
    advances: 'ముందస్తు చెల్లింపు',
    unpaidPrizes: 'ఇవ్వాల్సిన ప్రైజ్ మొత్తం',
    months: 'గత నెలలు',
    noMonths: 'ఇంకా ఏ నెలా పూర్తి కాలేదు',
    monthResult: 'డిస్కౌంట్ {{discountPaise, rupees}} · డివిడెండ్ {{dividendPaise, rupees}}',
    prizeUnpaid: 'ప్రైజ్ ఇవ్వలేదు',
    ticketArrears: '{{amountPaise, rupees}} బకాయి',
    ticketAdvance: '{{amountPaise, rupees}} ముందస్తు',
    action: 'ఇంపోర్ట్ చేయండి',
    question: '{{groupCode}} ఇంపోర్ట్ చేయాలా?',
    effect: 'టికెట్‌లు, గత నెలలు, చెల్లింపులు పాస్‌బుక్‌లో నమోదవుతాయి. సభ్యులకు నోటిఫికేషన్ వెళ్లదు. దీన్ని వెనక్కి తీసుకోలేరు.',
  },
  done: {
    title: '{{groupCode}} ఇంపోర్ట్ అయింది',
    message: 'సభ్యులను సైన్ ఇన్ చేసి KYC పూర్తి చేయమనండి. మీరు పేర్లు జత చేశాక వారికి టికెట్ కనిపిస్తుంది.',
    openGroup: 'గ్రూప్ చూడండి',
  },
  queue: {
    title: 'జత చేయాల్సిన పేర్లు',
    subtitle: 'ఇంపోర్ట్ అయిన సభ్యుల్లో సైన్ ఇన్ చేసినవారు',
    candidate: 'KYC పేరు: {{candidateName}}',
    emptyTitle: 'జత చేయాల్సిన పేర్లు లేవు',
    emptyMessage: 'ఇంపోర్ట్ అయిన సభ్యులు సైన్ ఇన్, KYC తర్వాత ఇక్కడ కనిపిస్తారు.',
  },
  match: {
    title: 'ఖాతాకు జత చేయడం',
    sheetName: 'షీట్‌లోని పేరు',
    accountName: 'ఈ నంబర్‌తో సైన్ ఇన్ చేసినవారు',
    states: {
      noAccount: 'ఈ నంబర్‌తో ఇంకా ఎవరూ సైన్ ఇన్ చేయలేదు.',
      unverified: 'ఈ నంబర్‌తో ఒకరు సైన్ ఇన్ చేశారు. వారి KYC ధృవీకరించాక జత చేయవచ్చు.',
      waiting: 'పేర్లను సరిచూడండి. ఒకే వ్యక్తి అయితేనే జత చేయండి.',
      dismissed: 'ఈ నంబర్ ఖాతా వేరే వ్యక్తిదని గుర్తించారు.',
    },
    action: 'జత చేయండి',
    question: 'ఇద్దరూ ఒకే వ్యక్తా?',
    effect:
      '{{holderName}} టికెట్‌లు, చెల్లింపులు, ప్రైజ్ అన్నీ {{candidateName}} ఖాతాకు మారతాయి. దీన్ని వెనక్కి తీసుకోలేరు.',
    done: 'జత చేశారు',
    doneMessage: '{{name}} ఇప్పుడు ఈ టికెట్‌లను యాప్‌లో చూడవచ్చు.',
  },
  dismissal: {
    action: 'వేరే వ్యక్తి',
    effect: '{{candidateName}} ఈ టికెట్‌లను చూడలేరు. {{holderName}} తరఫున బ్రాంచ్ వీటిని నిర్వహిస్తుంది.',
    done: 'వేరే వ్యక్తిగా గుర్తించారు',
  },
  phone: {
    action: 'నంబర్ సరిచేయండి',
    effect: 'కొత్త నంబర్‌తో సైన్ ఇన్ చేసేవారికీ KYC, పేరు జత చేయడం అవసరం.',
    done: 'నంబర్ సరిచేశారు',
  },
  errors: {
    GROUP_IMPORT_NOT_STARTED: 'నడుస్తున్న గ్రూప్ ప్రారంభ తేదీ భవిష్యత్తులో ఉండకూడదు.',
    GROUP_IMPORT_REGISTRATION_TAKEN: 'ఈ రిజిస్ట్రేషన్ నంబర్ ఇప్పటికే {{groupCode}} గ్రూప్‌కు ఉంది.',
    GROUP_IMPORT_NO_SUBSCRIBERS: 'ఈ షీట్‌లో సభ్యుల పేర్లు లేవు. నింపి మళ్లీ ఎంచుకోండి.',
    GROUP_IMPORT_SHEET_INVALID: 'ఈ షీట్‌లో తప్పులున్నాయి. చూడటానికి మళ్లీ ఎంచుకోండి.',
    HOLDER_CANDIDATE_INELIGIBLE: 'ఖాతాకు ఇదే నంబర్, ధృవీకరించిన KYC ఉండాలి.',
    CELL_ABOVE_MEMBER_COUNT:
      'వరుస {{rowNumber}}, {{column}}: “{{value}}” ఎక్కువ. ఈ గ్రూప్‌లో {{memberCount}} టికెట్‌లు, నెలలు ఉన్నాయి.',
    CELL_ABOVE_CHIT_VALUE:
      'వరుస {{rowNumber}}, {{column}}: “{{value}}” చిట్టీ విలువ {{chitValuePaise, rupees}} కంటే ఎక్కువ.',
    CELL_HOLDER_MISSING:
      'వరుస {{rowNumber}}, {{column}}: ఖాళీ టికెట్‌కు ప్రైజ్, చెల్లింపులు ఉండవు. సభ్యుల పేరు రాయండి.',
    CELL_MONTH_IN_FUTURE:
      'వరుస {{rowNumber}}, {{column}}: నెల {{value}} ఇంకా రాలేదు. దీన్ని, ప్రారంభ తేదీని సరిచూడండి.',
    CELL_DISCOUNT_OUT_OF_RANGE:
      'వరుస {{rowNumber}}, {{column}}: “{{value}}” కమీషన్‌తో కలిపి {{commissionPaise, rupees}} నుంచి {{capPaise, rupees}} వరకు ఉండాలి.',
    CELL_LAST_MONTH_DISCOUNT:
      'వరుస {{rowNumber}}, {{column}}: చివరి నెల డిస్కౌంట్ కమీషన్‌కు సమానం: {{commissionPaise, rupees}}.',
    CELL_FOREMAN_EXPECTED:
      'వరుస {{rowNumber}}, {{column}}: షరతుల ప్రకారం టికెట్ 1 కంపెనీది. Foreman అని రాయండి, లేదా షరతులు మార్చండి.',
    CELL_FOREMAN_UNEXPECTED:
      'వరుస {{rowNumber}}, {{column}}: షరతుల ప్రకారం ఇది కంపెనీ టికెట్ కాదు. ఖాళీగా ఉంచండి, లేదా షరతులు మార్చండి.',
    CELL_FOREMAN_MONTH_MISMATCH:
      'వరుస {{rowNumber}}, {{column}}: షరతుల ప్రకారం నెల {{foremanMonthNumber}} కంపెనీ టికెట్ 1ది. దీన్ని లేదా షరతులను సరిచేయండి.',
    CELL_FOREMAN_MONTH_UNDECLARED:
      'వరుస {{rowNumber}}, {{column}}: ఇది కమీషన్ కంటే తక్కువ. కంపెనీ నెల అయితే టికెట్ 1 వాడి, ఆ నెలను షరతుల్లో రాయండి.',
    CELL_FOREMAN_DISCOUNT: 'వరుస {{rowNumber}}, {{column}}: కంపెనీ నెలకు డిస్కౌంట్ ఉండదు. 0 రాయండి.',
  },
  alertMessages: {
    importedTicketMatched: {
      title: 'మీ {{planName}} చిట్టీ ఇప్పుడు యాప్‌లో ఉంది',
      body: '{{groupCode}} గ్రూప్ టికెట్ {{ticketNumber}}, మీరు ఇప్పటివరకు చెల్లించిన మొత్తం చూడండి.',
    },
  },
  auditMessages: {
    groupImported: '{{groupCode}} గ్రూప్ ఇంపోర్ట్ చేశారు, ఇప్పటివరకు చెల్లించినది {{amountPaise, rupees}}',
    holderMatched: 'ఇంపోర్ట్ అయిన {{holderName}} పేరును {{candidateName}} ఖాతాకు జత చేశారు',
    holderMatchDismissed: '{{holderName}}, {{candidateName}} వేర్వేరు వ్యక్తులని గుర్తించారు',
    holderPhoneCorrected: 'ఇంపోర్ట్ అయిన {{previousPhone}} నంబర్‌ను {{phone}} గా సరిచేశారు',
  },
};

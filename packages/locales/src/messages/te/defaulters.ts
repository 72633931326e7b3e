export const defaulters = {
  title: 'బకాయిదారులు',
  arrears: 'బకాయి',
  emptyTitle: 'ఇక్కడ బకాయిదారులు లేరు',
  emptyMessage: 'వాయిదా 5 రోజులకు మించి ఆలస్యమైతే టికెట్ ఇక్కడ కనిపిస్తుంది.',
  total_one: '{{count}} టికెట్‌పై బకాయి',
  total_other: '{{count}} టికెట్లపై బకాయి',
  ageBand: {
    UpTo30: '6–30 రోజులు',
    UpTo60: '31–60 రోజులు',
    UpTo90: '61–90 రోజులు',
    Over90: '90 రోజులకు పైగా',
  },
  age: '{{ageDays}} రోజుల ఆలస్యం',
  stage: {
    NotOverdue: 'బకాయి లేదు',
    Prized: 'పాడుకున్నారు; తొలగించలేరు',
    Pledged: 'తాకట్టులో ఉంది; తొలగించలేరు',
    NoticeNeeded: 'ఇంకా నోటీసు పంపలేదు',
    NoticeRunning: 'నోటీసు పంపారు',
    Removable: 'నోటీసు గడువు ముగిసింది: తొలగించవచ్చు',
    Removed: 'సభ్యులను తొలగించారు',
  },
  reminder:
    'నమస్కారం {{userName}} గారు, మీ {{groupCode}} చిట్టీ టికెట్ {{ticketNumber}} పై {{overduePaise, rupees}} బకాయి ఉంది. దయచేసి యాప్‌లో లేదా బ్రాంచ్‌లో చెల్లించండి.',
  paymentToConfirm: 'చెల్లింపు నిర్ధారించాలి',
  pendingPayment: 'ఈ టికెట్ చెల్లింపు ఒకటి పరిశీలనలో ఉంది. ముందు దాన్ని చూడండి.',
  guarantorPayment: 'వీరి చెల్లింపు నమోదు చేయండి',
  notice: {
    send: 'నోటీసు పంపండి',
    effect: 'బకాయి చెల్లించి టికెట్ నిలుపుకోవడానికి సభ్యులకు 7 రోజులు ఉంటాయి.',
    delivery: 'నోటీసు యాప్‌లో అందుతుంది. యాప్ వాడనివారికి రాతపూర్వకంగా ఇవ్వండి.',
    sentOn: 'నోటీసు పంపినది {{removalNoticeAt, date}}',
    deadline: 'చెల్లించడానికి చివరి రోజు: {{deadlineDate, date}}',
  },
  removal: {
    title: 'తొలగింపు',
    confirmTitle: '{{userName}} గారిని తొలగించాలా?',
    effect:
      'టికెట్ ఖాళీ అవుతుంది; డివిడెండ్ తర్వాతివారికి వెళ్తుంది. మరొకరు తీసుకున్నాక లేదా చిట్టీ ముగిశాక రీఫండ్ ఇవ్వాలి. దీన్ని వెనక్కి తీసుకోలేరు.',
    feeHint: 'గరిష్ఠంగా {{maxPaise, rupees}}. తగ్గించవచ్చు.',
    vacated: 'కొత్త సభ్యుల కోసం టికెట్ {{removedAt, date}} న ఖాళీ అయింది.',
    viewRefund: 'రీఫండ్ చూడండి',
  },
  errors: {
    REMOVAL_WITHOUT_ARREARS: 'ఈ టికెట్‌పై బకాయి లేదు.',
    REMOVAL_OF_PRIZED_TICKET: 'పాడుకున్న టికెట్‌ను తొలగించలేరు. సభ్యుల నుంచి లేదా హామీదారు నుంచి వసూలు చేయండి.',
    REMOVAL_OF_PLEDGED_TICKET: 'ఈ టికెట్ ఒక ప్రైజ్‌కు ష్యూరిటీ; తొలగించలేరు.',
    REMOVAL_BEFORE_NOTICE_END: 'నోటీసు తర్వాత 7 రోజులు పూర్తయ్యాకే తొలగించగలరు.',
    REMOVAL_FEE_TOO_LARGE: 'రుసుము {{maximumPaise, rupees}} మించకూడదు.',
  },
  alertMessages: {
    removalNoticeSent: {
      title: '{{groupCode}}: తొలగింపు నోటీసు',
      body: 'టికెట్ {{ticketNumber}} పై {{overduePaise, rupees}} బకాయి ఉంది. నిలుపుకోవడానికి {{deadlineDate, date}} లోగా చెల్లించండి.',
    },
    subscriberRemoved: {
      title: 'మిమ్మల్ని {{groupCode}} నుంచి తొలగించారు',
      body: 'నోటీసు తర్వాత కూడా టికెట్ {{ticketNumber}} బకాయి తీరలేదు. {{feePaise, rupees}} రుసుము పోను మీ రీఫండ్ {{refundPaise, rupees}}.',
    },
  },
  auditMessages: {
    removalNoticeSent: 'టికెట్ {{ticketNumber}} కు తొలగింపు నోటీసు పంపారు',
    subscriberRemoved: 'టికెట్ {{ticketNumber}} సభ్యులను {{feePaise, rupees}} రుసుముతో తొలగించారు',
  },
};

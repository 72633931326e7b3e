export const explore = {
  join: 'చేరండి',
  ticketsLeft_one: '{{count}} టికెట్ ఉంది',
  ticketsLeft_other: '{{count}} టికెట్లు ఉన్నాయి',
  noTicketsLeft: 'టికెట్లు లేవు',
  startsOn: '{{startDate, shortDate}} ప్రారంభం · {{branchName}} బ్రాంచ్',
  startsWhenFull: 'నిండగానే ప్రారంభం · {{branchName}} బ్రాంచ్',
  empty: {
    title: 'ఇప్పుడు ఇక్కడ ప్లాన్లు లేవు',
    message: 'వేరే ఫిల్టర్ చూడండి, లేదా తర్వాత రండి.',
    showAllValues: 'అన్ని విలువలు చూపించు',
  },
  estimate: {
    shortTitle: 'అంచనా డివిడెండ్',
    title: '{{monthCount}} నెలలకు అంచనా డివిడెండ్',
    monthly: 'సగటున నెలకు సుమారు {{amountPaise, rupees}}',
    basis_one: 'ఇది గత {{count}} వేలం ఆధారంగా అంచనా, హామీ కాదు. మీ డివిడెండ్ మీ గ్రూప్ పాటలపై ఆధారపడుతుంది.',
    basis_other: 'ఇది గత {{count}} వేలాల ఆధారంగా అంచనా, హామీ కాదు. మీ డివిడెండ్ మీ గ్రూప్ పాటలపై ఆధారపడుతుంది.',
    none: 'ఇంకా అంచనా లేదు',
    noHistory: 'గత వేలాల ఆధారంగా అంచనా వేస్తాం. ఇంకా ఏ వేలమూ జరగలేదు.',
  },
  documents: {
    title: 'చేరే ముందు చదవండి',
    missing: 'బ్రాంచ్‌లో కాపీ అడగండి',
  },
  howItWorks: 'చిట్టీ ఎలా నడుస్తుంది',
  steps: {
    pay: {
      title: 'అందరూ ప్రతి నెలా కడతారు',
      body: '{{memberCount}} మంది సభ్యులు ఒక్కొక్కరు {{instalmentPaise, rupees}} వరకు కడతారు.',
    },
    bid: {
      title: 'ఒకరు చిట్టీ పాడుకుంటారు',
      body: 'ఆ నెల వేలంలో ఎక్కువ డిస్కౌంట్ ఇచ్చినవారు. ప్రతి టికెట్ ఒకసారి గెలుస్తుంది.',
    },
    share: {
      title: 'డిస్కౌంట్ అందరికీ పంచుతారు',
      body: 'కమీషన్ పోగా మిగిలింది మీ డివిడెండ్. తర్వాతి వాయిదా అంత తగ్గుతుంది.',
    },
    continue: {
      title: 'పాడుకున్న తర్వాత',
      body: 'ష్యూరిటీ ఇచ్చాక, కమీషన్‌పై GST పోగా ప్రైజ్ మొత్తం అందుతుంది. చివరి నెల వరకు వాయిదాలు కట్టాలి.',
    },
  },
  blockers: {
    kyc: 'KYC పూర్తి చేయండి',
    kycStates: {
      None: 'గుర్తింపు కార్డు, PAN, సెల్ఫీ',
      Submitted: 'బ్రాంచ్ మీ వివరాలు పరిశీలిస్తోంది',
      Rejected: 'వివరాలు మళ్లీ పంపండి',
    },
    bankAccount: 'బ్యాంక్ ఖాతా చేర్చండి',
    bankAccountReason: 'ప్రైజ్ మొత్తం అందులో జమవుతుంది',
  },
  vacancies: {
    title: 'ఖాళీ టికెట్లు',
    benefit: 'నడుస్తున్న గ్రూప్‌లో చేరి గత డివిడెండ్లు పొందండి',
    lastDiscount: 'గత డిస్కౌంట్',
    currentBid: 'ప్రస్తుత పాట',
    noBid: 'ఇంకా లేదు',
    subscribers: 'సభ్యులు',
    planDetails: 'ప్లాన్ వివరాలు',
    emptyTitle: 'ఇప్పుడు ఖాళీ టికెట్లు లేవు',
    emptyMessage: 'నడుస్తున్న గ్రూప్ నుంచి ఎవరైనా తప్పుకుంటే ఇక్కడ కనిపిస్తుంది. కొత్త గ్రూప్‌లో ఈరోజే చేరవచ్చు.',
  },
  arrears: {
    instalments_one: '{{count}} వాయిదా',
    instalments_other: '{{count}} వాయిదాలు',
    dividends: 'గత డివిడెండ్లు',
    total: 'చేరడానికి చెల్లించాలి',
    byMonth: 'నెలవారీ లెక్క',
    netOfDividend: '{{grossPaise, rupees}}లో {{dividendPaise, rupees}} డివిడెండ్ పోగా',
  },
};

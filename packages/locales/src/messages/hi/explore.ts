export const explore = {
  seePlans: 'प्लान देखें',
  join: 'जुड़ें',
  ticketsLeft_one: '{{count}} टिकट बाकी',
  ticketsLeft_other: '{{count}} टिकट बाकी',
  noTicketsLeft: 'कोई टिकट नहीं बचा',
  startsOn: '{{startDate, shortDate}} से शुरू · {{branchName}} शाखा',
  startsWhenFull: 'भरते ही शुरू · {{branchName}} शाखा',
  empty: {
    title: 'अभी यहाँ कोई प्लान नहीं',
    message: 'दूसरा फ़िल्टर चुनें, या कुछ दिन बाद देखें।',
    showAllValues: 'हर राशि के प्लान दिखाएँ',
  },
  estimate: {
    shortTitle: 'अनुमानित डिविडेंड',
    title: '{{monthCount}} महीनों का अनुमानित डिविडेंड',
    monthly: 'औसतन हर महीने लगभग {{amountPaise, rupees}}',
    basis_one:
      'यह {{count}} पिछली नीलामी से निकला अनुमान है, वादा नहीं। आपका डिविडेंड आपके ग्रुप की बोलियों पर निर्भर है।',
    basis_other:
      'यह {{count}} पिछली नीलामियों से निकला अनुमान है, वादा नहीं। आपका डिविडेंड आपके ग्रुप की बोलियों पर निर्भर है।',
    none: 'अभी अनुमान नहीं',
    noHistory: 'अनुमान हमारी पिछली नीलामियों से बनता है, और अभी कोई नीलामी नहीं हुई है।',
  },
  documents: {
    title: 'जुड़ने से पहले पढ़ें',
    missing: 'शाखा से कॉपी माँगें',
  },
  howItWorks: 'चिट कैसे चलती है',
  steps: {
    pay: {
      title: 'सब हर महीने किस्त देते हैं',
      body: '{{memberCount}} सदस्यों में से हर एक अधिकतम {{instalmentPaise, rupees}} देता है।',
    },
    bid: {
      title: 'एक सदस्य चिट उठाता है',
      body: 'जो उस महीने की नीलामी में सबसे बड़ी छूट दे। हर टिकट एक बार जीतता है।',
    },
    share: {
      title: 'छूट सबमें बँटती है',
      body: 'कमीशन के बाद बची छूट आपका डिविडेंड है, जिससे अगली किस्त घटती है।',
    },
    continue: {
      title: 'जीतने के बाद',
      body: 'आप ज़मानत देते हैं, कमीशन का GST काटकर इनामी राशि पाते हैं, और आखिरी महीने तक किस्त देते हैं।',
    },
  },
  blockers: {
    kyc: 'KYC पूरा करें',
    kycStates: {
      None: 'पहचान पत्र, PAN और सेल्फ़ी',
      Submitted: 'बस शाखा की जाँच बाकी है',
      Rejected: 'अपनी जानकारी दोबारा भेजें',
    },
    bankAccount: 'अपना बैंक खाता जोड़ें',
    bankAccountReason: 'इनामी राशि इसी में आएगी',
  },
  vacancies: {
    title: 'खाली टिकट',
    benefit: 'चालू ग्रुप में जुड़ें, पिछले डिविडेंड पाएँ',
    lastDiscount: 'पिछली छूट',
    currentBid: 'अभी की बोली',
    noBid: 'अभी नहीं',
    subscribers: 'सदस्य',
    planDetails: 'प्लान का विवरण',
    emptyTitle: 'अभी कोई खाली टिकट नहीं',
    emptyMessage: 'कोई सदस्य चालू ग्रुप छोड़े तो उसका टिकट यहाँ दिखेगा। नए ग्रुप में आप आज ही जुड़ सकते हैं।',
  },
  arrears: {
    instalments_one: '{{count}} किस्त',
    instalments_other: '{{count}} किस्तें',
    dividends: 'पिछले डिविडेंड',
    total: 'जुड़ने की राशि',
    byMonth: 'महीनेवार हिसाब',
  },
};

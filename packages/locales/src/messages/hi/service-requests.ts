export const serviceRequests = {
  title: 'सेवा अनुरोध',
  yourRequests: 'आपके अनुरोध',
  hints: {
    Transfer: 'अपना टिकट किसी और को दें',
    PledgeRelease: 'गिरवी टिकट छुड़ाकर फिर बोली लगाएँ',
    NumberChange: 'नए नंबर से साइन इन करें',
  },
  empty: {
    title: 'अभी कोई अनुरोध नहीं',
    message: 'ऊपर से एक चुनें। उसकी स्थिति यहाँ दिखेगी।',
  },
  offerFrom: '{{userName}} की ओर से टिकट',
  answerNeeded: 'आपका जवाब चाहिए',
  send: 'अनुरोध भेजें',
  sent: 'अनुरोध भेजा गया',
  fields: {
    ticket: 'कौन-सा टिकट?',
    recipientPhone: 'नए धारक का मोबाइल नंबर',
    recipientHint: 'उन्हें इसी ऐप में स्वीकार करना होगा। सत्यापित KYC और बैंक खाता ज़रूरी है।',
    optionalNote: 'शाखा के लिए नोट (ज़रूरी नहीं)',
    note: 'नोट',
    currentPhone: 'मौजूदा नंबर',
    newPhone: 'नया मोबाइल नंबर',
    newPhoneHint: 'हम इस नंबर पर कोड भेजेंगे।',
    recipient: 'नया धारक',
  },
  ticket: {
    paid: 'अब तक जमा',
    monthly: 'हर महीने, अधिकतम',
    remaining: 'देना बाकी, अधिकतम',
    open: 'मेरी चिट देखें',
  },
  noTickets: {
    Transfer: 'ट्रांसफ़र के लिए आपके पास कोई टिकट नहीं',
    PledgeRelease: 'आपका कोई टिकट गिरवी नहीं है',
  },
  blocked: {
    title: 'अभी संभव नहीं',
    message: 'कारण नीचे हर टिकट के साथ लिखा है।',
  },
  effects: {
    Transfer:
      'टिकट के साथ उसमें जमा पूरा पैसा भी चला जाता है। कंपनी रिफ़ंड नहीं देती, इसलिए यह हिसाब आपस में कर लें।',
    PledgeRelease: 'शाखा पहले दूसरी ज़मानत माँग सकती है। छूटने के बाद टिकट फिर बोली लगा सकता है।',
    NumberChange:
      'शाखा की मंज़ूरी के बाद खाता हर फ़ोन से साइन आउट हो जाएगा। फिर केवल नए नंबर से साइन इन होगा।',
  },
  transfer: {
    confirmTitle: '{{planName}}, टिकट {{ticketNumber}} ट्रांसफ़र करें?',
    acceptMessage: 'शाखा की मंज़ूरी के बाद इसकी बाकी किस्तें आपको देनी होंगी।',
    yourPayments: 'इस टिकट पर आपके भुगतान',
    earlierPayments: 'पहले के भुगतान',
    tellRecipient: 'नए धारक से कहें कि इस ऐप में सेवा अनुरोध खोलकर स्वीकार करें।',
  },
  answers: {
    accept: {
      label: 'टिकट स्वीकार करें',
      title: 'यह टिकट स्वीकार करें?',
    },
    decline: {
      label: 'मना करें',
      title: 'यह टिकट लेने से मना करें?',
    },
    withdraw: {
      label: 'अनुरोध वापस लें',
      title: 'यह अनुरोध वापस लें?',
    },
  },
  closingMessage: 'अनुरोध बंद हो जाएगा और कुछ नहीं बदलेगा।',
  steps: {
    startedByBranch: 'शाखा में शुरू हुआ',
    awaitingRecipient: 'नए धारक के जवाब का इंतज़ार',
    accepted: '{{recipientName}} ने स्वीकार किया',
    review: 'शाखा की जाँच',
    inReview: 'शाखा जाँच कर रही है',
  },
  outcomes: {
    Transfer: 'टिकट ट्रांसफ़र हुआ',
    PledgeRelease: 'गिरवी छूट गई',
    NumberChange: 'नंबर बदल गया',
    Refused: 'शाखा ने नामंज़ूर किया',
    Withdrawn: 'वापस लिया',
    Declined: 'मना किया',
  },
  operator: {
    waiting: 'इंतज़ार में',
    emptyTitle: 'यहाँ कोई अनुरोध नहीं',
    emptyMessage: 'ट्रांसफ़र, गिरवी छुड़ाने और नंबर बदलने के अनुरोध यहाँ दिखते हैं।',
    securedTicket: 'इस उठाई हुई चिट की ज़मानत',
    startReview: 'जाँच शुरू करें',
    complete: 'पूरा करें',
    confirmTitles: {
      Transfer: 'टिकट {{recipientName}} को ट्रांसफ़र करें?',
      PledgeRelease: 'यह गिरवी छोड़ें?',
      NumberChange: 'इस सदस्य का नंबर बदलें?',
    },
    confirmMessages: {
      Transfer: 'टिकट और उसकी पासबुक तुरंत ट्रांसफ़र होंगे। पहले दोनों से बात कर लें।',
      PledgeRelease: 'टिकट इनामी राशि की ज़मानत नहीं रहेगा और फिर बोली लगा सकेगा।',
      NumberChange: 'सदस्य हर फ़ोन से तुरंत साइन आउट हो जाएँगे।',
    },
    rejectTitle: 'यह अनुरोध नामंज़ूर करें?',
    reasons: {
      dues: 'किस्तें जमा नहीं हैं',
      unconfirmed: 'हम आपसे इसकी पुष्टि नहीं कर सके',
      surety: 'पहले दूसरी ज़मानत चाहिए',
      visit: 'कृपया पहचान पत्र लेकर शाखा आएँ',
    },
  },
  lostSim: {
    title: 'SIM खो गया',
    hint: 'पहचान जाँचकर नंबर बदलें',
    instructions:
      'सदस्य से खुद मिलें। मूल पहचान पत्र और नया फ़ोन साथ हो। फिर दूसरे ऑपरेटर को यह बदलाव मंज़ूर करना होगा।',
    compareKyc: 'KYC की फ़ोटो से मिलाएँ',
    check: 'पहचान की जाँच',
    checkHint: 'कौन-सा पहचान पत्र देखा? उसका नंबर न लिखें।',
    declaration: 'मैंने खुद इनकी पहचान जाँची है',
  },
  errors: {
    REQUEST_ALREADY_OPEN: 'इसका अनुरोध पहले से दर्ज है।',
    REQUEST_TICKET_ENDED: 'यह टिकट बंद हो चुका है या किसी और के पास है।',
    TICKET_NOT_PLEDGED: 'यह टिकट अभी गिरवी नहीं है।',
    TRANSFER_OF_PRIZED_TICKET: 'जीता हुआ टिकट ट्रांसफ़र नहीं हो सकता।',
    TRANSFER_OF_PLEDGED_TICKET: 'पहले इस टिकट की गिरवी छुड़ानी होगी।',
    TRANSFER_WITH_DUES: 'पहले इस टिकट की देय किस्तें जमा करनी होंगी।',
    TRANSFER_NOT_ACCEPTED: 'नए धारक ने अभी स्वीकार नहीं किया है।',
    TRANSFER_RECIPIENT_INELIGIBLE: 'नए धारक का सत्यापित KYC और बैंक खाता ज़रूरी है।',
    PHONE_UNCHANGED: 'यह इसी खाते का नंबर है। दूसरा नंबर डालें।',
    PHONE_TAKEN: 'इस नंबर पर दूसरा खाता है। उसकी सेटिंग में जाकर उसे हटाएँ, या दूसरा नंबर दें।',
  },
  alertMessages: {
    transferOffered: {
      title: '{{userName}} आपको टिकट देना चाहते हैं',
      body: '{{planName}}, टिकट {{ticketNumber}} स्वीकार करें या मना करें।',
    },
    transferCancelled: {
      title: 'ट्रांसफ़र रद्द हुआ',
      body: '{{planName}}, टिकट {{ticketNumber}} आपको ट्रांसफ़र नहीं होगा।',
    },
    ticketReceived: {
      title: 'टिकट {{ticketNumber}} अब आपका है',
      body: '{{userName}} ने {{planName}} का यह टिकट आपको ट्रांसफ़र किया है।',
    },
    transferAccepted: {
      title: '{{recipientName}} ने आपका टिकट स्वीकार किया',
      body: 'अब शाखा जाँच करेगी। व्यक्ति गलत हो तो अनुरोध वापस ले लें।',
    },
    transferDeclined: {
      title: 'ट्रांसफ़र के लिए मना किया गया',
      body: '{{planName}}, टिकट {{ticketNumber}} आपके पास ही रहेगा।',
    },
    ticketTransferred: {
      title: 'टिकट ट्रांसफ़र हुआ',
      body: '{{planName}}, टिकट {{ticketNumber}} अब {{recipientName}} का है।',
    },
    pledgeReleased: {
      title: 'गिरवी छूट गई',
      body: '{{planName}}, टिकट {{ticketNumber}} फिर बोली लगा सकता है।',
    },
    numberChangeRequested: {
      title: 'नंबर बदलने का अनुरोध मिला',
      body: 'नए नंबर के आखिर में {{phoneLastFour}} है। आपने अनुरोध नहीं किया तो हमें तुरंत कॉल करें।',
    },
    numberChanged: {
      title: 'नंबर बदल गया',
      body: 'अब उस नंबर से साइन इन करें जिसके आखिर में {{phoneLastFour}} है।',
    },
    serviceRequestRejected: {
      title: 'आपका अनुरोध नामंज़ूर हुआ',
      body: 'कारण: {{reason, presetReason}}',
    },
  },
  auditMessages: {
    serviceRequestReviewStarted: 'सेवा अनुरोध की जाँच शुरू की',
    serviceRequestRejected: 'सेवा अनुरोध नामंज़ूर किया: {{reason, presetReason}}',
    ticketTransferred: '{{groupCode}} का टिकट {{ticketNumber}} {{recipientName}} को ट्रांसफ़र किया',
    pledgeReleased: '{{groupCode}} के टिकट {{ticketNumber}} की गिरवी छोड़ी',
    numberChangeRequested: 'SIM खोने पर {{phoneLastFour}} पर खत्म होने वाले नंबर का बदलाव शुरू किया',
    numberChanged: 'मोबाइल नंबर बदला; नए नंबर के आखिर में {{phoneLastFour}} है',
  },
};

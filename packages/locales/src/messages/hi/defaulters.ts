export const defaulters = {
  title: 'बकायादार',
  arrears: 'पिछला बकाया',
  emptyTitle: 'यहाँ कोई बकायादार नहीं',
  emptyMessage: 'किस्त में 5 दिन से ज़्यादा देर होने पर टिकट यहाँ दिखता है।',
  total_one: '{{count}} टिकट पर बकाया',
  total_other: '{{count}} टिकटों पर बकाया',
  ageBand: {
    UpTo30: '6–30 दिन',
    UpTo60: '31–60 दिन',
    UpTo90: '61–90 दिन',
    Over90: '90 दिन से ज़्यादा',
  },
  age: '{{ageDays}} दिन की देरी',
  stage: {
    NotOverdue: 'कुछ बकाया नहीं',
    Prized: 'चिट उठा ली है, हटा नहीं सकते',
    Pledged: 'गिरवी है, हटा नहीं सकते',
    NoticeNeeded: 'अभी नोटिस नहीं भेजा',
    NoticeRunning: 'नोटिस भेजा गया',
    Removable: 'नोटिस की अवधि पूरी: हटा सकते हैं',
    Removed: 'सदस्य हटाया गया',
  },
  reminder:
    'नमस्ते {{userName}}, आपकी चिट {{groupCode}} के टिकट {{ticketNumber}} पर {{overduePaise, rupees}} बकाया है। कृपया ऐप में या शाखा में भुगतान करें।',
  paymentToConfirm: 'भुगतान की पुष्टि बाकी',
  pendingPayment: 'इस टिकट के एक भुगतान की पुष्टि बाकी है। पहले उसे देखें।',
  guarantorPayment: 'इस गारंटर का भुगतान दर्ज करें',
  notice: {
    send: 'नोटिस भेजें',
    effect: 'बकाया चुकाकर टिकट बचाने के लिए सदस्य को 7 दिन मिलेंगे।',
    delivery: 'नोटिस ऐप में पहुँचता है। जो सदस्य ऐप नहीं चलाते, उन्हें लिखित प्रति दें।',
    sentOn: '{{removalNoticeAt, date}} को नोटिस भेजा',
    deadline: 'भुगतान की आखिरी तारीख: {{deadlineDate, date}}',
  },
  removal: {
    title: 'सदस्य हटाना',
    confirmTitle: '{{userName}} को हटाएँ?',
    effect:
      'टिकट खाली हो जाएगा और डिविडेंड अगले सदस्य को मिलेगा। टिकट दोबारा लिए जाने या चिट खत्म होने पर रिफ़ंड देय होगा। इसे वापस नहीं लिया जा सकता।',
    feeHint: 'अधिकतम {{maxPaise, rupees}}। आप इसे घटा सकते हैं।',
    vacated: 'नए सदस्य के लिए टिकट {{removedAt, date}} को खाली किया गया।',
    viewRefund: 'रिफ़ंड देखें',
  },
  errors: {
    REMOVAL_WITHOUT_ARREARS: 'इस टिकट पर कुछ बकाया नहीं है।',
    REMOVAL_OF_PRIZED_TICKET: 'जीता हुआ टिकट हटाया नहीं जा सकता। सदस्य या गारंटर से वसूली करें।',
    REMOVAL_OF_PLEDGED_TICKET: 'यह टिकट एक इनामी राशि की ज़मानत है, इसलिए हटाया नहीं जा सकता।',
    REMOVAL_BEFORE_NOTICE_END: 'पूरे 7 दिन के नोटिस के बाद ही सदस्य को हटाया जा सकता है।',
    REMOVAL_FEE_TOO_LARGE: 'शुल्क {{maximumPaise, rupees}} से ज़्यादा नहीं हो सकता।',
  },
  alertMessages: {
    removalNoticeSent: {
      title: '{{groupCode}} से हटाने का नोटिस',
      body: 'टिकट {{ticketNumber}} पर {{overduePaise, rupees}} बकाया है। इसे बचाने के लिए {{deadlineDate, date}} तक भुगतान करें।',
    },
    subscriberRemoved: {
      title: 'आपको {{groupCode}} से हटा दिया गया है',
      body: 'नोटिस के बाद भी टिकट {{ticketNumber}} का बकाया नहीं भरा गया। {{feePaise, rupees}} शुल्क के बाद आपका रिफ़ंड {{refundPaise, rupees}} है।',
    },
  },
  auditMessages: {
    removalNoticeSent: 'टिकट {{ticketNumber}} को हटाने का नोटिस भेजा',
    subscriberRemoved: 'टिकट {{ticketNumber}} के सदस्य को {{feePaise, rupees}} शुल्क के साथ हटाया',
  },
};

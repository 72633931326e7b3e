export const groupImports = {
  title: 'ग्रुप इंपोर्ट करें',
  steps: {
    terms: 'चरण 1/3 · शर्तें',
    sheet: 'चरण 2/3 · शीट',
    preview: 'चरण 3/3 · जाँच',
  },
  terms: {
    introduction: 'पहले से चल रहे ग्रुप के लिए। शर्तें चिट एग्रीमेंट से देखकर भरें।',
    planNameHint: 'इन्हीं शर्तों का प्लान पहले से हो, तो ग्रुप उसी में जुड़ेगा।',
    startDateHint: 'पहली किस्त की देय तारीख।',
    edit: 'शर्तें बदलें',
  },
  sheet: {
    title: 'हर टिकट की एक पंक्ति',
    message: 'नमूना शीट भरें, या इन्हीं शीर्षकों वाली अपनी शीट लें।',
    holderColumns: 'कंपनी के टिकट पर Foreman लिखें। खाली टिकट का नाम और मोबाइल खाली छोड़ें।',
    prizeColumns: 'सिर्फ़ जीते हुए टिकटों के लिए: महीने का नंबर, छूट, और Yes या No।',
    paidColumn: 'टिकट पर अब तक मिली पूरी रकम, डिविडेंड के बिना।',
    shareTemplate: 'नमूना शीट शेयर करें',
    choose: 'शीट चुनें',
    chooseAgain: 'फिर से चुनें',
    checking: 'हर पंक्ति जाँची जा रही है…',
  },
  problems: {
    title_one: '{{count}} गलती सुधारनी है',
    title_other: '{{count}} गलतियाँ सुधारनी हैं',
    message: 'कुछ इंपोर्ट नहीं हुआ। शीट सुधारकर फिर चुनें, या शर्तें बदलें।',
    missingTickets: 'इन टिकटों की पंक्ति नहीं है: {{numbers}}। हर टिकट की पंक्ति जोड़ें, खाली टिकट की भी।',
    missingMonths: 'इन महीनों का विजेता नहीं है: {{numbers}}। हर महीना उसके विजेता की पंक्ति में लिखें।',
    unlisted: '{{unlistedCount}} और हैं, जो यहाँ नहीं दिखाई गईं।',
  },
  preview: {
    nextInstalment: 'किस्त {{monthNumber}} · देय {{dueDate, date}}',
    ready: 'कोई गलती नहीं मिली। इंपोर्ट से पहले ये आँकड़े अपने खातों से मिला लें।',
    overdue:
      'जिन्होंने किस्त {{monthNumber}} नहीं भरी, उन सबकी किस्त तुरंत बकाया हो जाएगी। शुरू होने की तारीख जाँचें, और देखें कि शीट ताज़ा है।',
    existingPlan: 'मौजूदा प्लान',
    totalPaid: 'अब तक जमा',
    arrears: 'पिछला बकाया',
    advances: 'अग्रिम जमा',
    unpaidPrizes: 'देनी बाकी इनामी राशि',
    months: 'पिछले महीने',
    noMonths: 'अभी किसी महीने का हिसाब नहीं हुआ',
    monthResult: 'छूट {{discountPaise, rupees}} · डिविडेंड {{dividendPaise, rupees}}',
    prizeUnpaid: 'इनामी राशि देनी बाकी',
    ticketArrears: '{{amountPaise, rupees}} बकाया',
    ticketAdvance: '{{amountPaise, rupees}} अग्रिम',
    action: 'इंपोर्ट करें',
    question: '{{groupCode}} इंपोर्ट करें?',
    effect:
      'इसके टिकट, पिछले महीने और भुगतान पासबुक में दर्ज होंगे। सदस्यों को सूचना नहीं जाएगी। इसे वापस नहीं लिया जा सकता।',
  },
  done: {
    title: '{{groupCode}} इंपोर्ट हो गया',
    message: 'सदस्यों से साइन इन करके KYC पूरा करने को कहें। आप नाम मिला देंगे, तब उन्हें अपना टिकट दिखेगा।',
    openGroup: 'ग्रुप देखें',
  },
  queue: {
    title: 'नामों का मिलान',
    subtitle: 'इंपोर्ट हुए सदस्य जिन्होंने साइन इन किया',
    candidate: 'KYC में नाम: {{candidateName}}',
    emptyTitle: 'मिलाने के लिए कोई नाम नहीं',
    emptyMessage: 'इंपोर्ट हुआ सदस्य साइन इन और KYC के बाद यहाँ दिखेगा।',
  },
  match: {
    title: 'खाते से जोड़ें',
    sheetName: 'शीट में नाम',
    accountName: 'इस नंबर से साइन इन किया',
    states: {
      noAccount: 'इस नंबर से अभी किसी ने साइन इन नहीं किया।',
      unverified: 'इस नंबर से किसी ने साइन इन किया है। उनका KYC सत्यापित होने पर जोड़ सकेंगे।',
      waiting: 'नाम मिलाकर देखें। एक ही व्यक्ति हो, तभी जोड़ें।',
      dismissed: 'इस नंबर का खाता किसी और व्यक्ति का बताया गया है।',
    },
    action: 'जोड़ें',
    question: 'क्या दोनों एक ही व्यक्ति हैं?',
    effect:
      '{{holderName}} के सभी टिकट, भुगतान और इनामी राशि {{candidateName}} के खाते में चले जाएँगे। इसे वापस नहीं लिया जा सकता।',
    done: 'जोड़ दिया गया',
    doneMessage: '{{name}} को अब ये टिकट ऐप में दिखेंगे।',
  },
  dismissal: {
    action: 'अलग व्यक्ति',
    effect:
      '{{candidateName}} को इनमें से कोई टिकट नहीं दिखेगा। {{holderName}} के लिए इन्हें शाखा ही सँभालेगी।',
    done: 'अलग व्यक्ति के रूप में दर्ज किया',
  },
  phone: {
    action: 'नंबर सुधारें',
    effect: 'नए नंबर से साइन इन करने वाले का भी KYC और नाम का मिलान ज़रूरी होगा।',
    done: 'नंबर सुधार दिया गया',
  },
  errors: {
    GROUP_IMPORT_NOT_STARTED: 'चल रहे ग्रुप के शुरू होने की तारीख आगे की नहीं हो सकती।',
    GROUP_IMPORT_REGISTRATION_TAKEN: 'यह पंजीकरण नंबर पहले से ग्रुप {{groupCode}} का है।',
    GROUP_IMPORT_NO_SUBSCRIBERS: 'इस शीट में किसी सदस्य का नाम नहीं है। इसे भरकर फिर चुनें।',
    GROUP_IMPORT_SHEET_INVALID: 'इस शीट में गलतियाँ हैं। देखने के लिए इसे फिर चुनें।',
    HOLDER_CANDIDATE_INELIGIBLE: 'खाते का मोबाइल नंबर यही हो और KYC सत्यापित हो।',
    CELL_ABOVE_MEMBER_COUNT:
      'पंक्ति {{rowNumber}}, {{column}}: “{{value}}” बहुत बड़ा है। इस ग्रुप में {{memberCount}} टिकट और महीने हैं।',
    CELL_ABOVE_CHIT_VALUE:
      'पंक्ति {{rowNumber}}, {{column}}: “{{value}}” चिट राशि {{chitValuePaise, rupees}} से ज़्यादा है।',
    CELL_HOLDER_MISSING:
      'पंक्ति {{rowNumber}}, {{column}}: खाली टिकट पर इनाम या भुगतान नहीं हो सकता। सदस्य का नाम लिखें।',
    CELL_MONTH_IN_FUTURE:
      'पंक्ति {{rowNumber}}, {{column}}: महीना {{value}} अभी आया नहीं है। यह महीना और शुरू होने की तारीख जाँचें।',
    CELL_DISCOUNT_OUT_OF_RANGE:
      'पंक्ति {{rowNumber}}, {{column}}: “{{value}}” कमीशन समेत {{commissionPaise, rupees}} से {{capPaise, rupees}} के बीच होना चाहिए।',
    CELL_LAST_MONTH_DISCOUNT:
      'पंक्ति {{rowNumber}}, {{column}}: आखिरी महीने की छूट कमीशन के बराबर, {{commissionPaise, rupees}} होती है।',
    CELL_FOREMAN_EXPECTED:
      'पंक्ति {{rowNumber}}, {{column}}: शर्तों में टिकट 1 कंपनी का है। Foreman लिखें, या शर्तें बदलें।',
    CELL_FOREMAN_UNEXPECTED:
      'पंक्ति {{rowNumber}}, {{column}}: शर्तों में यह टिकट कंपनी का नहीं है। इसे खाली छोड़ें, या शर्तें बदलें।',
    CELL_FOREMAN_MONTH_MISMATCH:
      'पंक्ति {{rowNumber}}, {{column}}: शर्तों में महीना {{foremanMonthNumber}} कंपनी के टिकट 1 का है। इसे या शर्तों को सुधारें।',
    CELL_FOREMAN_MONTH_UNDECLARED:
      'पंक्ति {{rowNumber}}, {{column}}: यह कमीशन से कम है। कंपनी के अपने महीने के लिए टिकट 1 लें और वह महीना शर्तों में लिखें।',
    CELL_FOREMAN_DISCOUNT: 'पंक्ति {{rowNumber}}, {{column}}: कंपनी के महीने में छूट नहीं होती। 0 लिखें।',
  },
  alertMessages: {
    importedTicketMatched: {
      title: 'आपकी {{planName}} चिट अब ऐप में है',
      body: 'ग्रुप {{groupCode}} का टिकट {{ticketNumber}} और अपनी अब तक की जमा रकम देखें।',
    },
  },
  auditMessages: {
    groupImported: 'ग्रुप {{groupCode}} इंपोर्ट किया, अब तक जमा {{amountPaise, rupees}}',
    holderMatched: 'इंपोर्ट हुए नाम {{holderName}} को {{candidateName}} से जोड़ा',
    holderMatchDismissed: '{{holderName}} और {{candidateName}} को अलग व्यक्ति दर्ज किया',
    holderPhoneCorrected: 'इंपोर्ट हुआ नंबर {{previousPhone}} से सुधारकर {{phone}} किया',
  },
};

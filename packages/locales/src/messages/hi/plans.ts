export const plans = {
  title: 'प्लान',
  plan: 'प्लान',
  newPlan: 'नया प्लान',
  editPlan: 'प्लान बदलें',
  groupCount_one: '{{count}} ग्रुप',
  groupCount_other: '{{count}} ग्रुप',
  byeLaws: 'नियमावली',
  draftAgreement: 'एग्रीमेंट का मसौदा',
  terms: {
    chitValue: 'चिट राशि',
    monthlyUpTo: 'अधिकतम किस्त',
    months: 'महीने',
    members: 'सदस्य',
    commission: 'कमीशन',
  },
  empty: {
    title: 'अभी कोई प्लान नहीं',
    message: 'प्लान अपने ग्रुपों की चिट राशि, सदस्य और कमीशन तय करता है।',
  },
  editor: {
    name: 'प्लान का नाम',
    membersHint: 'चिट इतने ही महीने चलेगी।',
    previewHint: 'किस्त देखने के लिए राशि, सदस्य और कमीशन भरें।',
    instalment: 'मासिक किस्त, डिविडेंड से पहले',
    monthlyCommission: 'मासिक कमीशन',
    tags: 'सदस्यों को इनमें दिखाएँ',
    documentsHint: 'सदस्य जुड़ने से पहले दोनों दस्तावेज़ पढ़ते हैं।',
    saved: 'प्लान सेव हो गया',
  },
  errors: {
    PLAN_VALUE_OUT_OF_RANGE: 'चिट राशि ₹2 लाख से ₹1 करोड़ के बीच होनी चाहिए।',
    PLAN_VALUE_NOT_WHOLE_THOUSANDS: 'चिट राशि ₹1,000 के गुणज में होनी चाहिए।',
    PLAN_MEMBER_COUNT_OUT_OF_RANGE: 'प्लान में 2 से 120 सदस्य होते हैं।',
    PLAN_VALUE_NOT_DIVISIBLE: 'चिट राशि इतने सदस्यों में बराबर नहीं बँटती।',
    PLAN_COMMISSION_OUT_OF_RANGE: 'कमीशन अधिकतम 5% हो सकता है।',
    PLAN_TERMS_FROZEN:
      'इस प्लान का एक ग्रुप खुल चुका है, इसलिए शर्तें नहीं बदल सकतीं। दूसरी शर्तों के लिए नया प्लान बनाएँ।',
    PLAN_CONFLICTS_WITH_GROUP:
      'ये शर्तें {{groupCode}} की अधिकतम छूट या कंपनी के महीने से मेल नहीं खातीं। पहले वह ग्रुप बदलें।',
  },
  auditMessages: {
    planCreated: '{{planName}} प्लान बनाया',
    planUpdated: '{{planName}} प्लान बदला',
  },
};

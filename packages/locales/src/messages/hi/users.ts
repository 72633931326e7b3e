export const users = {
  errors: {
    PHONE_INVALID: '10 अंकों का मोबाइल नंबर डालें।',
    CODE_INCORRECT: 'कोड गलत है',
    CODE_LOCKED: 'कई बार गलत कोड डाला गया। {{lockedUntil, time}} पर फिर कोशिश करें।',
    UNDER_AGE: 'आपकी उम्र कम से कम 18 साल होनी चाहिए।',
    IDENTITY_LOCKED: 'नाम और जन्म तारीख आपके KYC से मिलने चाहिए, इसलिए इन्हें यहाँ नहीं बदल सकते।',
    WALLET_ADDRESS_INVALID: 'UPI ID डालें, जैसे lakshmi@okhdfcbank',
    DELETION_BY_OPERATOR: 'आप शाखा के कर्मचारी हैं। पहले दूसरे ऑपरेटर को आपकी यह भूमिका हटानी होगी।',
    DELETION_WITH_OPEN_TICKET: 'आपकी एक चिट अभी पूरी नहीं हुई। ग्रुप बंद होने तक रुकें, या टिकट ट्रांसफ़र करें।',
    DELETION_WITH_HOLD: 'आपके लिए एक टिकट रोका गया है। पहले उसका भुगतान रद्द करें।',
    DELETION_WITH_UNCONFIRMED_PAYMENT:
      'आपके एक भुगतान की पुष्टि बाकी है। शाखा की पुष्टि तक रुकें, या उसे रद्द करें।',
    DELETION_WITH_BALANCE: 'आपके साथ कुछ हिसाब बाकी है। पहले शाखा से उसे पूरा करवाएँ।',
  },
};

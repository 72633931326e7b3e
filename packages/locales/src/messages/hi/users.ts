export const users = {
  errors: {
    PHONE_INVALID: '10 अंकों का मोबाइल नंबर डालें।',
    CODE_INCORRECT: 'कोड गलत है',
    CODE_LOCKED: 'कई बार गलत कोड डाला गया। {{lockedUntil, time}} पर फिर कोशिश करें।',
    UNDER_AGE: 'आपकी उम्र कम से कम 18 साल होनी चाहिए।',
    IDENTITY_LOCKED: 'नाम और जन्मतिथि आपके KYC से मिलने चाहिए, इसलिए इन्हें यहाँ नहीं बदल सकते।',
  },
};

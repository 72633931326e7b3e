export const users = {
  errors: {
    PHONE_INVALID: '10 അക്ക മൊബൈൽ നമ്പർ നൽകുക.',
    CODE_INCORRECT: 'കോഡ് തെറ്റാണ്',
    CODE_LOCKED: 'പലതവണ തെറ്റായ കോഡ് നൽകി. {{lockedUntil, time}}-ന് വീണ്ടും ശ്രമിക്കുക.',
    UNDER_AGE: 'നിങ്ങൾക്ക് 18 വയസ്സ് തികഞ്ഞിരിക്കണം.',
    IDENTITY_LOCKED: 'പേരും ജനനത്തീയതിയും KYC-യുമായി ഒത്തുപോകണം, അതിനാൽ ഇവിടെ മാറ്റാനാവില്ല.',
  },
};

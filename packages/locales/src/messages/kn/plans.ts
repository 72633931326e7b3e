export const plans = {
  title: 'ಯೋಜನೆಗಳು',
  plan: 'ಯೋಜನೆ',
  newPlan: 'ಹೊಸ ಯೋಜನೆ',
  editPlan: 'ಯೋಜನೆ ತಿದ್ದಿ',
  groupCount_one: '{{count}} ಗುಂಪು',
  groupCount_other: '{{count}} ಗುಂಪುಗಳು',
  byeLaws: 'ನಿಯಮಾವಳಿ',
  draftAgreement: 'ಕರಡು ಒಪ್ಪಂದ',
  terms: {
    chitValue: 'ಚೀಟಿ ಮೊತ್ತ',
    monthlyUpTo: 'ಗರಿಷ್ಠ ಕಂತು',
    months: 'ತಿಂಗಳು',
    members: 'ಸದಸ್ಯರು',
    commission: 'ಕಮಿಷನ್',
  },
  empty: {
    title: 'ಇನ್ನೂ ಯೋಜನೆಗಳಿಲ್ಲ',
    message: 'ಗುಂಪುಗಳ ಚೀಟಿ ಮೊತ್ತ, ಸದಸ್ಯರು, ಕಮಿಷನ್ ಅನ್ನು ಯೋಜನೆ ನಿಗದಿಪಡಿಸುತ್ತದೆ.',
  },
  editor: {
    name: 'ಯೋಜನೆಯ ಹೆಸರು',
    membersHint: 'ಚೀಟಿ ಇಷ್ಟೇ ತಿಂಗಳು ನಡೆಯುತ್ತದೆ.',
    previewHint: 'ಕಂತು ನೋಡಲು ಮೊತ್ತ, ಸದಸ್ಯರು, ಕಮಿಷನ್ ನಮೂದಿಸಿ.',
    instalment: 'ತಿಂಗಳ ಕಂತು, ಡಿವಿಡೆಂಡ್‌ಗೆ ಮೊದಲು',
    monthlyCommission: 'ತಿಂಗಳ ಕಮಿಷನ್',
    tags: 'ಯಾವ ವಿಭಾಗಗಳಲ್ಲಿ ತೋರಿಸಬೇಕು',
    documentsHint: 'ಸೇರುವ ಮೊದಲು ಸದಸ್ಯರು ಎರಡೂ ದಾಖಲೆ ಓದುತ್ತಾರೆ.',
    saved: 'ಯೋಜನೆ ಉಳಿಸಲಾಗಿದೆ',
  },
  errors: {
    PLAN_VALUE_OUT_OF_RANGE: 'ಚೀಟಿ ಮೊತ್ತ ₹2 ಲಕ್ಷದಿಂದ ₹1 ಕೋಟಿಯವರೆಗೆ ಇರಬೇಕು.',
    PLAN_VALUE_NOT_WHOLE_THOUSANDS: 'ಚೀಟಿ ಮೊತ್ತ ₹1,000 ರ ಗುಣಕವಾಗಿರಬೇಕು.',
    PLAN_MEMBER_COUNT_OUT_OF_RANGE: 'ಯೋಜನೆಯಲ್ಲಿ 2 ರಿಂದ 120 ಸದಸ್ಯರು ಇರಬಹುದು.',
    PLAN_VALUE_NOT_DIVISIBLE: 'ಚೀಟಿ ಮೊತ್ತ ಇಷ್ಟು ಸದಸ್ಯರಿಗೆ ಸಮನಾಗಿ ಭಾಗವಾಗುವುದಿಲ್ಲ.',
    PLAN_COMMISSION_OUT_OF_RANGE: 'ಕಮಿಷನ್ ಗರಿಷ್ಠ 5% ಇರಬಹುದು.',
    PLAN_TERMS_FROZEN:
      'ಈ ಯೋಜನೆಯ ಒಂದು ಗುಂಪು ತೆರೆದಿರುವುದರಿಂದ ಷರತ್ತುಗಳು ಬದಲಾಗುವುದಿಲ್ಲ. ಬೇರೆ ಷರತ್ತುಗಳಿಗೆ ಹೊಸ ಯೋಜನೆ ಮಾಡಿ.',
    PLAN_CONFLICTS_WITH_GROUP:
      'ಈ ಷರತ್ತುಗಳು {{groupCode}} ಗುಂಪಿನ ಗರಿಷ್ಠ ಸೋಡಿ ಅಥವಾ ಕಂಪನಿಯ ತಿಂಗಳಿಗೆ ಹೊಂದುವುದಿಲ್ಲ. ಮೊದಲು ಆ ಗುಂಪನ್ನು ತಿದ್ದಿ.',
  },
  auditMessages: {
    planCreated: '{{planName}} ಯೋಜನೆ ರಚಿಸಿದರು',
    planUpdated: '{{planName}} ಯೋಜನೆ ತಿದ್ದಿದರು',
  },
};

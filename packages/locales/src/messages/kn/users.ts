export const users = {
  errors: {
    PHONE_INVALID: '10 ಅಂಕಿಯ ಮೊಬೈಲ್ ಸಂಖ್ಯೆ ನಮೂದಿಸಿ.',
    CODE_INCORRECT: 'ಕೋಡ್ ತಪ್ಪಾಗಿದೆ',
    CODE_LOCKED: 'ಹಲವು ಬಾರಿ ತಪ್ಪು ಕೋಡ್ ಹಾಕಲಾಗಿದೆ. {{lockedUntil, time}}ಕ್ಕೆ ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ.',
    UNDER_AGE: 'ನಿಮಗೆ ಕನಿಷ್ಠ 18 ವರ್ಷ ಆಗಿರಬೇಕು.',
    IDENTITY_LOCKED: 'ಹೆಸರು ಮತ್ತು ಜನ್ಮ ದಿನಾಂಕ ನಿಮ್ಮ KYCಗೆ ಹೊಂದಬೇಕು, ಹಾಗಾಗಿ ಇಲ್ಲಿ ಬದಲಿಸಲು ಆಗದು.',
  },
};

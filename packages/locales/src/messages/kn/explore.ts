export const explore = {
  join: 'ಸೇರಿ',
  ticketsLeft_one: '{{count}} ಟಿಕೆಟ್ ಉಳಿದಿದೆ',
  ticketsLeft_other: '{{count}} ಟಿಕೆಟ್ ಉಳಿದಿವೆ',
  noTicketsLeft: 'ಟಿಕೆಟ್ ಉಳಿದಿಲ್ಲ',
  startsOn: '{{startDate, shortDate}} ಆರಂಭ · {{branchName}} ಶಾಖೆ',
  startsWhenFull: 'ಭರ್ತಿಯಾದಾಗ ಆರಂಭ · {{branchName}} ಶಾಖೆ',
  empty: {
    title: 'ಈಗ ಇಲ್ಲಿ ಯೋಜನೆಗಳಿಲ್ಲ',
    message: 'ಬೇರೆ ಫಿಲ್ಟರ್ ನೋಡಿ, ಅಥವಾ ನಂತರ ಬನ್ನಿ.',
    showAllValues: 'ಎಲ್ಲ ಮೊತ್ತಗಳನ್ನು ತೋರಿಸಿ',
  },
  estimate: {
    shortTitle: 'ಅಂದಾಜು ಡಿವಿಡೆಂಡ್',
    title: '{{monthCount}} ತಿಂಗಳ ಅಂದಾಜು ಡಿವಿಡೆಂಡ್',
    monthly: 'ಸರಾಸರಿ ತಿಂಗಳಿಗೆ ಸುಮಾರು {{amountPaise, rupees}}',
    basis_one:
      'ಇದು ಹಿಂದಿನ {{count}} ಹರಾಜು ಆಧರಿಸಿದ ಅಂದಾಜು, ಭರವಸೆಯಲ್ಲ. ನಿಮ್ಮ ಡಿವಿಡೆಂಡ್ ನಿಮ್ಮ ಗುಂಪಿನ ಬಿಡ್‌ಗಳನ್ನು ಅವಲಂಬಿಸಿದೆ.',
    basis_other:
      'ಇದು ಹಿಂದಿನ {{count}} ಹರಾಜುಗಳನ್ನು ಆಧರಿಸಿದ ಅಂದಾಜು, ಭರವಸೆಯಲ್ಲ. ನಿಮ್ಮ ಡಿವಿಡೆಂಡ್ ನಿಮ್ಮ ಗುಂಪಿನ ಬಿಡ್‌ಗಳನ್ನು ಅವಲಂಬಿಸಿದೆ.',
    none: 'ಇನ್ನೂ ಅಂದಾಜಿಲ್ಲ',
    noHistory: 'ಹಿಂದಿನ ಹರಾಜುಗಳಿಂದ ಅಂದಾಜು ಮಾಡುತ್ತೇವೆ. ಇನ್ನೂ ಯಾವ ಹರಾಜೂ ನಡೆದಿಲ್ಲ.',
  },
  documents: {
    title: 'ಸೇರುವ ಮೊದಲು ಓದಿ',
    missing: 'ಶಾಖೆಯಲ್ಲಿ ಪ್ರತಿ ಕೇಳಿ',
  },
  howItWorks: 'ಚೀಟಿ ಹೇಗೆ ನಡೆಯುತ್ತದೆ',
  steps: {
    pay: {
      title: 'ಎಲ್ಲರೂ ಪ್ರತಿ ತಿಂಗಳು ಕಟ್ಟುತ್ತಾರೆ',
      body: '{{memberCount}} ಸದಸ್ಯರು ತಲಾ {{instalmentPaise, rupees}} ವರೆಗೆ ಕಟ್ಟುತ್ತಾರೆ.',
    },
    bid: {
      title: 'ಒಬ್ಬರು ಚೀಟಿ ಎತ್ತುತ್ತಾರೆ',
      body: 'ಆ ತಿಂಗಳ ಹರಾಜಿನಲ್ಲಿ ಹೆಚ್ಚು ಸೋಡಿ ಬಿಡುವವರು. ಪ್ರತಿ ಟಿಕೆಟ್ ಒಮ್ಮೆ ಗೆಲ್ಲುತ್ತದೆ.',
    },
    share: {
      title: 'ಸೋಡಿ ಎಲ್ಲರಿಗೂ ಹಂಚಿಕೆ',
      body: 'ಕಮಿಷನ್ ಕಳೆದು ಉಳಿದದ್ದು ನಿಮ್ಮ ಡಿವಿಡೆಂಡ್. ಮುಂದಿನ ಕಂತು ಅಷ್ಟು ಕಡಿಮೆಯಾಗುತ್ತದೆ.',
    },
    continue: {
      title: 'ಗೆದ್ದ ನಂತರ',
      body: 'ಜಾಮೀನು ನೀಡಿದ ಮೇಲೆ, ಕಮಿಷನ್ ಮೇಲಿನ GST ಕಳೆದು ಬಹುಮಾನದ ಮೊತ್ತ ಸಿಗುತ್ತದೆ. ಕೊನೆಯ ತಿಂಗಳವರೆಗೆ ಕಂತು ಕಟ್ಟಬೇಕು.',
    },
  },
  blockers: {
    kyc: 'KYC ಪೂರ್ಣಗೊಳಿಸಿ',
    kycStates: {
      None: 'ಗುರುತಿನ ಚೀಟಿ, PAN, ಸೆಲ್ಫಿ',
      Submitted: 'ಶಾಖೆ ನಿಮ್ಮ ವಿವರ ಪರಿಶೀಲಿಸುತ್ತಿದೆ',
      Rejected: 'ವಿವರಗಳನ್ನು ಮತ್ತೆ ಕಳುಹಿಸಿ',
    },
    bankAccount: 'ಬ್ಯಾಂಕ್ ಖಾತೆ ಸೇರಿಸಿ',
    bankAccountReason: 'ಬಹುಮಾನದ ಮೊತ್ತ ಅದಕ್ಕೆ ಬರುತ್ತದೆ',
  },
  vacancies: {
    title: 'ಖಾಲಿ ಟಿಕೆಟ್‌ಗಳು',
    benefit: 'ನಡೆಯುತ್ತಿರುವ ಗುಂಪು ಸೇರಿ, ಹಿಂದಿನ ಡಿವಿಡೆಂಡ್ ಪಡೆಯಿರಿ',
    lastDiscount: 'ಹಿಂದಿನ ಸೋಡಿ',
    currentBid: 'ಈಗಿನ ಬಿಡ್',
    noBid: 'ಇನ್ನೂ ಇಲ್ಲ',
    subscribers: 'ಸದಸ್ಯರು',
    planDetails: 'ಯೋಜನೆಯ ವಿವರ',
    emptyTitle: 'ಈಗ ಖಾಲಿ ಟಿಕೆಟ್ ಇಲ್ಲ',
    emptyMessage: 'ನಡೆಯುತ್ತಿರುವ ಗುಂಪನ್ನು ಯಾರಾದರೂ ಬಿಟ್ಟರೆ ಇಲ್ಲಿ ಕಾಣುತ್ತದೆ. ಹೊಸ ಗುಂಪನ್ನು ಇಂದೇ ಸೇರಬಹುದು.',
  },
  arrears: {
    instalments_one: '{{count}} ಕಂತು',
    instalments_other: '{{count}} ಕಂತುಗಳು',
    dividends: 'ಹಿಂದಿನ ಡಿವಿಡೆಂಡ್',
    total: 'ಸೇರಲು ಪಾವತಿಸಬೇಕು',
    byMonth: 'ತಿಂಗಳವಾರು ಲೆಕ್ಕ',
    netOfDividend: '{{grossPaise, rupees}} ರಲ್ಲಿ {{dividendPaise, rupees}} ಡಿವಿಡೆಂಡ್ ಕಳೆದು',
  },
};

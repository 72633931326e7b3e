export const users = {
  errors: {
    PHONE_INVALID: '10 అంకెల మొబైల్ నంబర్ నమోదు చేయండి.',
    CODE_INCORRECT: 'కోడ్ తప్పు',
    CODE_LOCKED: 'చాలాసార్లు తప్పు కోడ్ ఇచ్చారు. {{lockedUntil, time}}కి మళ్లీ ప్రయత్నించండి.',
    UNDER_AGE: 'మీకు కనీసం 18 ఏళ్లు ఉండాలి.',
    IDENTITY_LOCKED: 'పేరు, పుట్టిన తేదీ మీ KYCతో సరిపోవాలి, అందుకే ఇక్కడ మార్చలేరు.',
    WALLET_ADDRESS_INVALID: 'UPI ID ఇవ్వండి, ఉదా. lakshmi@okhdfcbank',
    DELETION_BY_OPERATOR: 'మీరు బ్రాంచ్ సిబ్బంది. ముందు మరో ఆపరేటర్ ఆ బాధ్యతను తొలగించాలి.',
    DELETION_WITH_OPEN_TICKET: 'మీ చిట్టీ ఒకటి ఇంకా పూర్తి కాలేదు. గ్రూప్ ముగిసే వరకు ఆగండి, లేదా టికెట్ బదిలీ చేయండి.',
    DELETION_WITH_HOLD: 'మీ కోసం ఒక టికెట్ ఉంచాం. ముందు దాని చెల్లింపు రద్దు చేయండి.',
    DELETION_WITH_UNCONFIRMED_PAYMENT: 'మీ చెల్లింపు ఒకటి ఇంకా నిర్ధారణ కాలేదు. బ్రాంచ్ కోసం ఆగండి, లేదా రద్దు చేయండి.',
    DELETION_WITH_BALANCE: 'మీతో తేలాల్సిన లెక్క ఇంకా ఉంది. ముందు బ్రాంచ్‌లో దాన్ని తేల్చుకోండి.',
  },
};

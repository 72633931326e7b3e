export const users = {
  errors: {
    PHONE_INVALID: '10 అంకెల మొబైల్ నంబర్ నమోదు చేయండి.',
    CODE_INCORRECT: 'కోడ్ తప్పు',
    CODE_LOCKED: 'చాలాసార్లు తప్పు కోడ్ ఇచ్చారు. {{lockedUntil, time}}కి మళ్లీ ప్రయత్నించండి.',
    UNDER_AGE: 'మీకు కనీసం 18 ఏళ్లు ఉండాలి.',
    IDENTITY_LOCKED: 'పేరు, పుట్టిన తేదీ మీ KYCతో సరిపోవాలి, అందుకే ఇక్కడ మార్చలేరు.',
  },
};

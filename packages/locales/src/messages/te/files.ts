export const files = {
  errors: {
    FILE_TYPE_UNSUPPORTED: 'PDF లేదా JPEG, PNG ఫోటో ఎంచుకోండి.',
    FILE_UNREADABLE: 'ఈ ఫైల్ ఖాళీగా ఉంది లేదా పాడైంది. మరొకటి ఎంచుకోండి.',
    IMAGE_TOO_LARGE: 'ఈ ఫోటో చాలా పెద్దది. 50 మెగాపిక్సెల్‌ల లోపుది ఎంచుకోండి.',
    PDF_REQUIRED: 'PDF ఫైల్ ఎంచుకోండి.',
    FILE_TOO_LARGE: 'ఈ ఫైల్ {{maximumMegabytes}} MB కంటే పెద్దది.',
    FILE_MISSING: 'ఫైల్ మాకు చేరలేదు. మళ్లీ జోడించండి.',
  },
};

export const files = {
  errors: {
    FILE_TYPE_UNSUPPORTED: 'PDF அல்லது JPEG, PNG படத்தைத் தேர்ந்தெடுங்கள்.',
    FILE_UNREADABLE: 'இந்தக் கோப்பு காலியாக அல்லது சேதமாக உள்ளது. வேறொன்றைத் தேர்ந்தெடுங்கள்.',
    IMAGE_TOO_LARGE: 'இந்தப் படம் மிகப் பெரியது. 50 மெகாபிக்சலுக்குக் குறைவானதைத் தேர்ந்தெடுங்கள்.',
    PDF_REQUIRED: 'PDF கோப்பைத் தேர்ந்தெடுங்கள்.',
    FILE_TOO_LARGE: 'இந்தக் கோப்பு {{maximumMegabytes}} MB-ஐ விடப் பெரியது.',
    FILE_MISSING: 'கோப்பு எங்களுக்கு வரவில்லை. மீண்டும் சேருங்கள்.',
  },
};

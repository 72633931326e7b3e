export const serviceRequests = {
  title: 'சேவைக் கோரிக்கைகள்',
  yourRequests: 'உங்கள் கோரிக்கைகள்',
  hints: {
    Transfer: 'டிக்கெட்டைக் கைமாற்ற',
    PledgeRelease: 'அடமான டிக்கெட்டை மீட்டு ஏலம் கேட்க',
    NumberChange: 'புதிய எண்ணில் உள்நுழைய',
  },
  empty: {
    title: 'கோரிக்கை இல்லை',
    message: 'மேலே ஒன்றைத் தேர்ந்தெடுங்கள். அதன் நிலையை இங்கே பார்க்கலாம்.',
  },
  offerFrom: '{{userName}} தரும் டிக்கெட்',
  answerNeeded: 'உங்கள் பதில் தேவை',
  send: 'கோரிக்கை அனுப்புங்கள்',
  sent: 'கோரிக்கை அனுப்பப்பட்டது',
  fields: {
    ticket: 'எந்த டிக்கெட்?',
    recipientPhone: 'பெறுபவரின் மொபைல் எண்',
    recipientHint: 'அவர் இந்தச் செயலியில் ஏற்க வேண்டும். சரிபார்த்த KYC, வங்கிக் கணக்கு இரண்டும் தேவை.',
    optionalNote: 'கிளைக்குக் குறிப்பு (விரும்பினால்)',
    note: 'குறிப்பு',
    currentPhone: 'தற்போதைய எண்',
    newPhone: 'புதிய மொபைல் எண்',
    newPhoneHint: 'இந்த எண்ணுக்கு OTP அனுப்புவோம்.',
    recipient: 'பெறுபவர்',
  },
  ticket: {
    paid: 'இதுவரை செலுத்தியது',
    monthly: 'மாதம், அதிகபட்சம்',
    remaining: 'மீதம், அதிகபட்சம்',
    open: 'உங்கள் சீட்டைப் பாருங்கள்',
  },
  noTickets: {
    Transfer: 'பெயர் மாற்ற டிக்கெட் எதுவும் இல்லை',
    PledgeRelease: 'உங்கள் டிக்கெட் எதுவும் அடமானத்தில் இல்லை',
  },
  blocked: {
    title: 'இப்போது முடியாது',
    message: 'காரணம் கீழே ஒவ்வொரு டிக்கெட்டிலும் உள்ளது.',
  },
  effects: {
    Transfer:
      'செலுத்திய முழுப் பணமும் டிக்கெட்டுடன் மாறும். நிறுவனம் திருப்பித் தராது; அதை உங்களுக்குள் தீர்த்துக்கொள்ளுங்கள்.',
    PledgeRelease: 'கிளை முதலில் வேறு ஜாமீன் கேட்கலாம். விடுவித்த பின் மீண்டும் ஏலம் கேட்கலாம்.',
    NumberChange:
      'கிளை ஏற்றதும் எல்லா ஃபோன்களிலும் கணக்கு வெளியேறும். பிறகு புதிய எண்ணில் மட்டுமே உள்நுழையலாம்.',
  },
  transfer: {
    confirmTitle: '{{planName}}, டிக்கெட் {{ticketNumber}} பெயர் மாற்றவா?',
    acceptMessage: 'கிளை ஏற்றதும் மீதித் தவணைகளை நீங்கள் செலுத்த வேண்டும்.',
    yourPayments: 'இந்த டிக்கெட்டுக்கு நீங்கள் செலுத்தியவை',
    earlierPayments: 'முன்பு செலுத்தியவை',
    tellRecipient: 'இந்தச் செயலியில் சேவைக் கோரிக்கைகளைத் திறந்து ஏற்கும்படி பெறுபவரிடம் சொல்லுங்கள்.',
  },
  answers: {
    accept: {
      label: 'ஏற்கிறேன்',
      title: 'இந்த டிக்கெட்டை ஏற்கவா?',
    },
    decline: {
      label: 'மறுக்கிறேன்',
      title: 'இந்த டிக்கெட்டை மறுக்கவா?',
    },
    withdraw: {
      label: 'திரும்பப் பெறுங்கள்',
      title: 'கோரிக்கையைத் திரும்பப் பெறவா?',
    },
  },
  closingMessage: 'கோரிக்கை மூடப்படும்; எதுவும் மாறாது.',
  steps: {
    startedByBranch: 'கிளையில் தொடங்கியது',
    awaitingRecipient: 'பெறுபவரின் பதில் வர வேண்டும்',
    accepted: '{{recipientName}} ஏற்றார்',
    review: 'கிளையின் பரிசீலனை',
    inReview: 'கிளை சரிபார்க்கிறது',
  },
  outcomes: {
    Transfer: 'பெயர் மாற்றப்பட்டது',
    PledgeRelease: 'அடமானம் நீங்கியது',
    NumberChange: 'எண் மாற்றப்பட்டது',
    Refused: 'கிளை ஏற்கவில்லை',
    Withdrawn: 'திரும்பப் பெற்றது',
    Declined: 'மறுக்கப்பட்டது',
  },
  operator: {
    waiting: 'காத்திருப்பவை',
    emptyTitle: 'இங்கே கோரிக்கைகள் இல்லை',
    emptyMessage: 'பெயர் மாற்றம், அடமான விடுவிப்பு, எண் மாற்றம் இங்கே வரும்.',
    securedTicket: 'இந்த எடுத்த சீட்டுக்கான ஜாமீன்',
    startReview: 'பரிசீலனையைத் தொடங்குங்கள்',
    complete: 'நிறைவேற்று',
    confirmTitles: {
      Transfer: 'டிக்கெட்டை {{recipientName}} பெயருக்கு மாற்றவா?',
      PledgeRelease: 'அடமானத்தை விடுவிக்கவா?',
      NumberChange: 'இவரின் எண்ணை மாற்றவா?',
    },
    confirmMessages: {
      Transfer: 'டிக்கெட்டும் பாஸ்புக்கும் உடனே மாறும். முதலில் இருவரிடமும் பேசுங்கள்.',
      PledgeRelease: 'டிக்கெட் இனி பரிசுத் தொகைக்கு ஜாமீனாக இருக்காது; மீண்டும் ஏலம் கேட்கலாம்.',
      NumberChange: 'எல்லா ஃபோன்களிலும் இவரது கணக்கு உடனே வெளியேறும்.',
    },
    rejectTitle: 'கோரிக்கையை நிராகரிக்கவா?',
    reasons: {
      dues: 'தவணைகள் செலுத்தப்படவில்லை',
      unconfirmed: 'உங்களிடம் உறுதிசெய்ய முடியவில்லை',
      surety: 'முதலில் வேறு ஜாமீன் தேவை',
      visit: 'அடையாள அட்டையுடன் கிளைக்கு வாருங்கள்',
    },
  },
  lostSim: {
    title: 'தொலைந்த SIM',
    hint: 'அடையாளம் சரிபார்த்து எண்ணை மாற்ற',
    instructions:
      'அசல் அடையாள அட்டை, புதிய ஃபோனுடன் உறுப்பினரை நேரில் பாருங்கள். பிறகு இன்னொரு அலுவலர் மாற்றத்தை ஏற்க வேண்டும்.',
    compareKyc: 'KYC படங்களுடன் ஒப்பிடுங்கள்',
    check: 'அடையாளச் சரிபார்ப்பு',
    checkHint: 'எந்த அடையாள அட்டையைப் பார்த்தீர்கள்? அதன் எண்ணை எழுத வேண்டாம்.',
    declaration: 'இவரின் அடையாளத்தை நானே சரிபார்த்தேன்',
  },
  errors: {
    REQUEST_ALREADY_OPEN: 'இதற்கு ஏற்கெனவே கோரிக்கை உள்ளது.',
    REQUEST_TICKET_ENDED: 'இந்த டிக்கெட் முடிந்துவிட்டது அல்லது கைமாறிவிட்டது.',
    TICKET_NOT_PLEDGED: 'இந்த டிக்கெட் இப்போது அடமானத்தில் இல்லை.',
    TRANSFER_OF_PRIZED_TICKET: 'எடுத்த சீட்டைப் பெயர் மாற்ற முடியாது.',
    TRANSFER_OF_PLEDGED_TICKET: 'முதலில் இந்த டிக்கெட்டின் அடமானத்தை விடுவிக்க வேண்டும்.',
    TRANSFER_WITH_DUES: 'முதலில் இந்த டிக்கெட்டின் பாக்கித் தவணைகளைச் செலுத்த வேண்டும்.',
    TRANSFER_NOT_ACCEPTED: 'பெறுபவர் இன்னும் ஏற்கவில்லை.',
    TRANSFER_RECIPIENT_INELIGIBLE: 'பெறுபவருக்குச் சரிபார்த்த KYC, வங்கிக் கணக்கு தேவை.',
    PHONE_UNCHANGED: 'இது இதே கணக்கின் எண். வேறு எண் கொடுங்கள்.',
    PHONE_TAKEN: 'இந்த எண்ணில் வேறு கணக்கு உள்ளது. அதன் அமைப்புகளில் அதை நீக்குங்கள், அல்லது வேறு எண் கொடுங்கள்.',
  },
  alertMessages: {
    transferOffered: {
      title: '{{userName}} உங்களுக்கு டிக்கெட் தருகிறார்',
      body: '{{planName}}, டிக்கெட் {{ticketNumber}}: ஏற்கலாம் அல்லது மறுக்கலாம்.',
    },
    transferCancelled: {
      title: 'பெயர் மாற்றம் ரத்தானது',
      body: '{{planName}}, டிக்கெட் {{ticketNumber}} உங்கள் பெயருக்கு மாறாது.',
    },
    ticketReceived: {
      title: 'டிக்கெட் {{ticketNumber}} இனி உங்களுடையது',
      body: '{{userName}} இந்த {{planName}} டிக்கெட்டை உங்கள் பெயருக்கு மாற்றியுள்ளார்.',
    },
    transferAccepted: {
      title: '{{recipientName}} உங்கள் டிக்கெட்டை ஏற்றார்',
      body: 'இனி கிளை பரிசீலிக்கும். இவர் தவறான நபர் என்றால் கோரிக்கையைத் திரும்பப் பெறுங்கள்.',
    },
    transferDeclined: {
      title: 'பெயர் மாற்றம் மறுக்கப்பட்டது',
      body: '{{planName}}, டிக்கெட் {{ticketNumber}} உங்களிடமே இருக்கும்.',
    },
    ticketTransferred: {
      title: 'டிக்கெட் பெயர் மாற்றப்பட்டது',
      body: '{{planName}}, டிக்கெட் {{ticketNumber}} இப்போது {{recipientName}} பெயரில் உள்ளது.',
    },
    pledgeReleased: {
      title: 'அடமானம் நீங்கியது',
      body: '{{planName}}, டிக்கெட் {{ticketNumber}} மீண்டும் ஏலம் கேட்கலாம்.',
    },
    numberChangeRequested: {
      title: 'எண் மாற்றக் கோரிக்கை வந்துள்ளது',
      body: 'புதிய எண் {{phoneLastFour}} என முடிகிறது. நீங்கள் கேட்கவில்லை என்றால் உடனே எங்களை அழையுங்கள்.',
    },
    numberChanged: {
      title: 'எண் மாற்றப்பட்டது',
      body: 'இனி {{phoneLastFour}} என முடியும் எண்ணில் உள்நுழையுங்கள்.',
    },
    serviceRequestRejected: {
      title: 'உங்கள் கோரிக்கை ஏற்கப்படவில்லை',
      body: 'காரணம்: {{reason, presetReason}}',
    },
  },
  auditMessages: {
    serviceRequestReviewStarted: 'சேவைக் கோரிக்கையின் பரிசீலனையைத் தொடங்கினார்',
    serviceRequestRejected: 'சேவைக் கோரிக்கையை நிராகரித்தார்: {{reason, presetReason}}',
    ticketTransferred:
      '{{groupCode}} டிக்கெட் {{ticketNumber}}-ஐ {{recipientName}} பெயருக்கு மாற்றினார்',
    pledgeReleased: '{{groupCode}} டிக்கெட் {{ticketNumber}} அடமானத்தை விடுவித்தார்',
    numberChangeRequested: 'SIM தொலைந்ததால் {{phoneLastFour}} என முடியும் எண்ணுக்கு மாற்றம் தொடங்கினார்',
    numberChanged: 'மொபைல் எண்ணை {{phoneLastFour}} என முடியும் எண்ணாக மாற்றினார்',
  },
};

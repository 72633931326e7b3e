export const defaulters = {
  title: 'நிலுவைதாரர்கள்',
  arrears: 'நிலுவை',
  emptyTitle: 'இங்கே நிலுவைதாரர் இல்லை',
  emptyMessage: 'தவணை 5 நாட்களுக்கு மேல் தாமதமானால் டிக்கெட் இங்கே வரும்.',
  total_one: '{{count}} டிக்கெட்டில் நிலுவை',
  total_other: '{{count}} டிக்கெட்டுகளில் நிலுவை',
  ageBand: {
    UpTo30: '6–30 நாட்கள்',
    UpTo60: '31–60 நாட்கள்',
    UpTo90: '61–90 நாட்கள்',
    Over90: '90 நாளுக்கு மேல்',
  },
  age: '{{ageDays}} நாள் தாமதம்',
  stage: {
    NotOverdue: 'நிலுவை இல்லை',
    Prized: 'சீட்டு எடுத்தவர்; நீக்க முடியாது',
    Pledged: 'அடமானத்தில்; நீக்க முடியாது',
    NoticeNeeded: 'நோட்டீஸ் அனுப்பவில்லை',
    NoticeRunning: 'நோட்டீஸ் அனுப்பப்பட்டது',
    Removable: 'நோட்டீஸ் கெடு முடிந்தது: நீக்கலாம்',
    Removed: 'உறுப்பினர் நீக்கப்பட்டார்',
  },
  reminder:
    'வணக்கம் {{userName}}, உங்கள் {{groupCode}} சீட்டு, டிக்கெட் {{ticketNumber}}-இல் {{overduePaise, rupees}} நிலுவை உள்ளது. செயலியில் அல்லது கிளையில் செலுத்துங்கள்.',
  paymentToConfirm: 'பணத்தை உறுதிசெய்ய வேண்டும்',
  pendingPayment: 'இந்த டிக்கெட்டுக்குச் செலுத்திய பணம் சரிபார்ப்பில் உள்ளது. முதலில் அதைப் பாருங்கள்.',
  guarantorPayment: 'இவர் செலுத்தியதைப் பதியுங்கள்',
  notice: {
    send: 'நோட்டீஸ் அனுப்புங்கள்',
    effect: 'நிலுவையைச் செலுத்தி டிக்கெட்டைத் தக்கவைக்க உறுப்பினருக்கு 7 நாட்கள் உண்டு.',
    delivery: 'நோட்டீஸ் செயலியில் வரும். செயலி பயன்படுத்தாதவருக்கு எழுத்தில் கொடுங்கள்.',
    sentOn: 'நோட்டீஸ் அனுப்பியது {{removalNoticeAt, date}}',
    deadline: 'செலுத்தக் கடைசி நாள்: {{deadlineDate, date}}',
  },
  removal: {
    title: 'நீக்கம்',
    confirmTitle: '{{userName}} அவர்களை நீக்கவா?',
    effect:
      'டிக்கெட் காலியாகும்; கசர் அடுத்தவருக்குச் செல்லும். அதில் வேறொருவர் சேர்ந்ததும், அல்லது சீட்டு முடிந்ததும், பணத்தைத் திருப்பித் தர வேண்டும். இதை மாற்ற முடியாது.',
    feeHint: 'அதிகபட்சம் {{maxPaise, rupees}}. குறைக்கலாம்.',
    vacated: 'புதிய உறுப்பினர் சேர, டிக்கெட் {{removedAt, date}} அன்று காலியானது.',
    viewRefund: 'திருப்பித் தரும் தொகை',
  },
  errors: {
    REMOVAL_WITHOUT_ARREARS: 'இந்த டிக்கெட்டில் நிலுவை இல்லை.',
    REMOVAL_OF_PRIZED_TICKET: 'எடுத்த சீட்டை நீக்க முடியாது. உறுப்பினரிடம் அல்லது ஜாமீன்தாரரிடம் வசூலியுங்கள்.',
    REMOVAL_OF_PLEDGED_TICKET: 'இந்த டிக்கெட் ஒரு பரிசுத் தொகைக்கு ஜாமீன்; நீக்க முடியாது.',
    REMOVAL_BEFORE_NOTICE_END: 'நோட்டீஸுக்குப் பின் 7 நாட்கள் முடிந்த பிறகே நீக்க முடியும்.',
    REMOVAL_FEE_TOO_LARGE: 'கட்டணம் {{maximumPaise, rupees}}-க்கு மேல் இருக்கக் கூடாது.',
  },
  alertMessages: {
    removalNoticeSent: {
      title: '{{groupCode}}: நீக்க நோட்டீஸ்',
      body: 'டிக்கெட் {{ticketNumber}}-இல் {{overduePaise, rupees}} நிலுவை. அதைத் தக்கவைக்க {{deadlineDate, date}}-க்குள் செலுத்துங்கள்.',
    },
    subscriberRemoved: {
      title: 'நீங்கள் {{groupCode}} குழுவிலிருந்து நீக்கப்பட்டீர்கள்',
      body: 'நோட்டீஸுக்குப் பிறகும் டிக்கெட் {{ticketNumber}} நிலுவை தீரவில்லை. {{feePaise, rupees}} கட்டணம் போக உங்களுக்குத் திரும்ப வருவது {{refundPaise, rupees}}.',
    },
  },
  auditMessages: {
    removalNoticeSent: 'டிக்கெட் {{ticketNumber}}-க்கு நீக்க நோட்டீஸ் அனுப்பினார்',
    subscriberRemoved: 'டிக்கெட் {{ticketNumber}} உறுப்பினரை {{feePaise, rupees}} கட்டணத்துடன் நீக்கினார்',
  },
};

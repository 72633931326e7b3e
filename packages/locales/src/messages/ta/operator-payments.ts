export const operatorPayments = {
  queue: {
    title: 'செலுத்திய பணம்',
    search: 'பெயர், ஃபோன், UTR',
    waiting: 'காத்திருப்பவை',
    blocksBid: 'ஏலத்துக்குத் தடை · {{startsAt, shortDate}}, {{startsAt, time}}',
    joining: 'சேர்க்கை',
    openClaim: 'தோல்வி · UTR-ஐச் சரிபாருங்கள்',
    refundable: 'திருப்பித் தர வேண்டும்',
    emptyTitle: 'எதுவும் காத்திருக்கவில்லை',
    emptyMessage: 'உறுப்பினர்கள் அனுப்பும் பணம் இங்கே தெரியும்.',
    emptyHistoryTitle: 'இங்கே எதுவும் இல்லை',
  },
  detail: {
    claimedReference: 'செலுத்தியவர் தந்த UTR',
    startedAt: 'தொடங்கிய தேதி',
    quotedAmount: 'வர வேண்டிய தொகை',
    confirmedBy: 'உறுதிசெய்தவர்',
    reversedAt: 'ரத்தான தேதி',
    blocksBid:
      'நிலுவைத் தொகை உறுதியாகும் வரை இந்த டிக்கெட் {{startsAt, dateTime}} மணிக்கு ஏலம் கேட்க முடியாது.',
    conflictTitle: 'இந்த UTR வேறொன்றிலும் உள்ளது',
    willBeRefundable: 'இந்தப் பணம் டிக்கெட்டில் சேராது. உறுதிசெய்தால் முழுவதையும் திருப்பித் தர வேண்டும்.',
    refundable: 'இந்தப் பணம் எந்த டிக்கெட்டிலும் சேரவில்லை. “திருப்பித் தரும் தொகைகள்” பகுதியில் இதை வழங்குங்கள்.',
    refunded: '{{refundedAt, date}} அன்று திருப்பித் தரப்பட்டது',
    stillConfirmable: 'பணம் கிடைத்தால் இப்போதும் உறுதிசெய்யலாம்.',
    openClaim:
      'செலுத்தியவர் UTR தந்துள்ளார். பணம் வங்கிக்கு வந்திருந்தால் உறுதிசெய்யுங்கள், இல்லையென்றால் நிராகரியுங்கள்.',
    Expired: 'நேரத்தில் உறுதியாகவில்லை',
    Cancelled: 'ரத்தானது',
    Rejected: 'நிராகரிப்பு: {{reason, presetReason}}',
  },
  form: {
    amount: 'பெற்ற தொகை',
    method: 'பெற்ற முறை',
    bankReferenceHint: 'நிறுவனத்தின் வங்கி ஸ்டேட்மென்ட்டில் உள்ளபடி.',
    chequeNumber: 'காசோலை எண்',
    chequeNumberInvalid: 'காசோலையில் உள்ள 6 இலக்கங்களை உள்ளிடுங்கள்',
    chequeBankName: 'காசோலையின் வங்கி',
  },
  confirm: {
    action: 'பணத்தை உறுதிசெய்யுங்கள்',
    effect: 'தொகை பாஸ்புக்கில் பதிவாகி ரசீது வழங்கப்படும்.',
    joiningEffect: 'உறுப்பினருக்கு டிக்கெட் {{ticketNumber}} மற்றும் ரசீது கிடைக்கும்.',
    less: '{{differencePaise, rupees}} குறைவு. மீதி நிலுவையில் இருக்கும்.',
    more: '{{differencePaise, rupees}} அதிகம். இது அடுத்த தவணையில் சேரும், கடைசித் தவணைக்குப் பின் என்றால் திருப்பித் தரப்படும்.',
    done: 'பணம் உறுதியானது',
  },
  reject: {
    action: 'செலுத்தலை நிராகரியுங்கள்',
    effect:
      '{{amountPaise, rupees}} செலுத்தல் தோல்வியாகும், அதற்கு ஒதுக்கிய டிக்கெட் விடுவிக்கப்படும். உங்கள் காரணம் உறுப்பினருக்குத் தெரியும்.',
    claimEffect:
      '{{amountPaise, rupees}} செலுத்தல் தோல்வியாகவே இருக்கும், காத்திருப்புப் பட்டியலிலிருந்து நீங்கும். உங்கள் காரணம் உறுப்பினருக்குத் தெரியும்.',
    reasons: {
      notInStatement: 'வங்கி ஸ்டேட்மென்ட்டில் இல்லை',
      wrongReference: 'UTR வேறு செலுத்தலுக்கு உரியது',
      duplicate: 'இருமுறை பதிவானது',
    },
    done: 'செலுத்தல் நிராகரிக்கப்பட்டது',
  },
  reverse: {
    action: 'பதிவை ரத்து செய்யுங்கள்',
    hint: 'காசோலை திரும்பினால் அல்லது தவறாக உறுதிசெய்தால்',
    effect:
      'பாஸ்புக்கில் {{amountPaise, rupees}} திரும்ப எடுக்கப்படும், அது செலுத்திய தவணை மீண்டும் நிலுவையாகும். இதை மாற்ற முடியாது.',
    joiningEffect: 'டிக்கெட் உறுப்பினரிடமே இருக்கும். இந்தத் தொகையை மீண்டும் செலுத்த வேண்டும்.',
    reasons: {
      chequeBounced: 'காசோலை திரும்பியது',
      wrongConfirmation: 'தவறாக உறுதிசெய்யப்பட்டது',
      wrongAmount: 'தவறான தொகை பதிவானது',
    },
    done: 'பதிவு ரத்தானது',
  },
  counter: {
    title: 'வரவுப் பதிவு',
    search: 'பெயர், ஃபோன், குழு',
    promptTitle: 'யார் செலுத்துகிறார்?',
    promptMessage: 'பெயர், ஃபோன் எண், அல்லது SV-12/18 போலக் குழுக் குறியீடு மற்றும் டிக்கெட் மூலம் தேடுங்கள்.',
    nothingDue: 'நிலுவை இல்லை',
    outstanding: 'இப்போது செலுத்த வேண்டியது',
    overdue: '{{overduePaise, rupees}} கெடு தாண்டியது',
    latestPayment: 'கடைசி வரவு: {{amountPaise, rupees}}',
    duplicateTitle: '{{amountPaise, rupees}} இன்று ஏற்கெனவே பதிவாகியுள்ளது',
    duplicateMessage:
      'இதே டிக்கெட்டில்: {{method}}, {{confirmedAt, time}}. இது அதே பணம் இல்லை என்பதைச் சரிபாருங்கள்.',
    unresolvedTitle: '{{amountPaise, rupees}} ஏற்கெனவே பதிவாகி இருக்கலாம்',
    unresolvedMessage:
      'இந்த ஃபோனிலிருந்து அனுப்பினீர்கள்; பதில் வரவில்லை. முடிக்க “வரவுப் பதிவு” அழுத்துங்கள். இந்தப் பதிவு ஒருமுறைதான் கணக்கில் சேரும்.',
    enterAnother: 'வேறு வரவு',
    unconfirmedTitle: 'செயலியில் தொடங்கியவை',
    unconfirmedHint: 'இது அதே பணம் என்றால், அதைத் திறந்து அங்கேயே உறுதிசெய்யுங்கள்.',
    foreman: 'ஃபோர்மேன்',
    guarantor: 'ஜாமீன்தாரர்',
    guarantorName: 'ஜாமீன்தாரர் பெயர்',
    done: 'வரவு பதிவானது',
  },
  errors: {
    BANK_REFERENCE_USED: 'இந்த வங்கிக் குறிப்பு எண் வேறொரு செலுத்தலுக்குப் பயன்பட்டுவிட்டது.',
    CHEQUE_INVALID: '6 இலக்கக் காசோலை எண்ணையும் வங்கியின் பெயரையும் உள்ளிடுங்கள்.',
    CHEQUE_USED: 'இந்தக் காசோலை இந்த உறுப்பினருக்கு ஏற்கெனவே பதிவாகியுள்ளது.',
    CASH_LIMIT_REACHED:
      'ஒருவரிடம் ஒரு நாளில் பெறும் ரொக்கம் {{limitPaise, rupees}}-க்குக் கீழ் இருக்க வேண்டும். இதனால் மொத்தம் {{totalPaise, rupees}} ஆகும். காசோலை அல்லது வங்கி மூலம் பெறுங்கள்.',
    REVERSAL_OF_SET_OFF: 'இது பரிசுத் தொகையில் பிடித்தம் செய்தது, எனவே ரத்து செய்ய முடியாது.',
    REVERSAL_AFTER_REFUND: 'இந்தப் பணம் திருப்பித் தரப்பட்டது, எனவே ரத்து செய்ய முடியாது.',
    REVERSAL_AFTER_CLOSURE: 'குழு முடிந்துவிட்டது, எனவே அதன் பதிவுகளை ரத்து செய்ய முடியாது.',
  },
  auditMessages: {
    paymentConfirmed: '{{amountPaise, rupees}} செலுத்தல் {{reference}}-ஐ உறுதிசெய்தார்',
    paymentRecorded: 'கவுண்டரில் {{amountPaise, rupees}} வரவு {{reference}}-ஐப் பதிவு செய்தார்',
    paymentRejected:
      '{{amountPaise, rupees}} செலுத்தல் {{reference}}-ஐ நிராகரித்தார்: {{reason, presetReason}}',
    paymentReversed:
      '{{amountPaise, rupees}} பதிவு {{reference}}-ஐ ரத்து செய்தார்: {{reason, presetReason}}',
  },
};

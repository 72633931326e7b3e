export const subscribers = {
  title: 'உறுப்பினர்கள்',
  search: 'பெயர், எண், டிக்கெட்',
  searchHint: 'டிக்கெட்டைத் தேட குழுவும் எண்ணும்: SV-12/18.',
  searchPeople: 'பெயர், ஃபோன் எண்',
  emptyTitle: 'இன்னும் உறுப்பினர் இல்லை',
  emptyMessage: 'உள்நுழைந்தவர்களும் இறக்குமதி செய்த குழுவினரும் இங்கே தெரிவார்கள்.',
  waiting: {
    now: 'இப்போது வந்தது',
    minutes_one: '{{count}} நிமிடம் ஆனது',
    minutes_other: '{{count}} நிமிடங்கள் ஆயின',
    hours_one: '{{count}} மணி நேரம் ஆனது',
    hours_other: '{{count}} மணி நேரம் ஆனது',
    days_one: '{{count}} நாள் ஆனது',
    days_other: '{{count}} நாட்கள் ஆயின',
  },
  contactFailed: 'இதைத் திறக்க இந்த ஃபோனில் செயலி இல்லை. எண்: {{phone}}.',
  profile: {
    title: 'உறுப்பினர்',
    registeredAt: 'பதிவு செய்தது',
    email: 'மின்னஞ்சல்',
    upiAddress: 'UPI ID',
    imported: 'செயலியில் இல்லை',
    importedMessage:
      'விரிதாளிலிருந்து சேர்க்கப்பட்டவர். இவர் செலுத்தும் பணத்தையும் வங்கி விவரங்களையும் கிளையே உள்ளிடும்.',
    deleted: 'கணக்கு நீக்கப்பட்டது',
    deletedMessage:
      'இந்தக் கணக்கு {{deletedAt, date}} அன்று நீக்கப்பட்டது. பணப் பதிவுகள் 8 ஆண்டுகள் வைக்கப்படும்.',
  },
  checks: 'KYC, வங்கிக் கணக்கு',
  tickets: {
    title: 'டிக்கெட்டுகள்',
    empty: 'இன்னும் டிக்கெட் இல்லை',
    summary: '{{groupCode}} · {{chitValuePaise, lakhs}}',
    due: '{{amountPaise, rupees}} செலுத்த வேண்டும்',
    overdue: 'கெடு தாண்டியது · {{amountPaise, rupees}} பாக்கி',
  },
  payments: {
    title: 'செலுத்திய பணம்',
    empty: 'இன்னும் பணம் செலுத்தவில்லை',
    summary: '{{groupCode}} · டிக்கெட் {{ticketNumber}} · {{createdAt, date}}',
  },
  requests: {
    title: 'சேவைக் கோரிக்கைகள்',
    empty: 'இன்னும் கோரிக்கை இல்லை',
  },
};

export const alerts = {
  title: 'அறிவிப்புகள்',
  unread: 'புதியது',
  markAllRead: 'எல்லாம் படித்துவிட்டேன்',
  settings: 'அறிவிப்பு அமைப்புகள்',
  todayAt: 'இன்று, {{createdAt, time}}',
  empty: {
    title: 'இன்னும் அறிவிப்புகள் இல்லை',
    message: 'கெடு தேதிகள், ஏல முடிவுகள், ரசீதுகள் இங்கே வரும்.',
  },
  unknown: {
    title: 'உங்கள் கணக்கில் புதிய தகவல்',
    body: 'இதைப் படிக்கச் செயலியைப் புதுப்பியுங்கள்.',
  },
  prompt: {
    title: 'தவணையையும் ஏலத்தையும் தவறவிடாதீர்கள்',
    message: 'அறிவிப்புகளை அனுமதித்தால், உரிய நேரத்தில் சொல்வோம்.',
    allow: 'அனுமதி',
    postpone: 'இப்போது வேண்டாம்',
  },
  reminder: {
    dueTomorrow: 'நாளை {{amountPaise, rupees}} செலுத்த வேண்டும்',
    dueToday: 'இன்றைய {{amountPaise, rupees}} செலுத்திவிட்டீர்களா?',
    graceEndsTomorrow: 'நாளைக்குள் {{amountPaise, rupees}} செலுத்தாவிட்டால் கெடு தாண்டிவிடும்',
    body: '{{planName}}, டிக்கெட் {{ticketNumber}}. ஏற்கெனவே செலுத்தியிருந்தால் இதை விட்டுவிடுங்கள்.',
  },
  alertMessages: {
    instalmentDueSoon: {
      title: '{{dueDate, shortDate}} அன்று {{amountPaise, rupees}} செலுத்த வேண்டும்',
      body: '{{planName}}, டிக்கெட் {{ticketNumber}} தவணையை இப்போதே செலுத்தலாம்.',
    },
    instalmentDueToday: {
      title: 'இன்று {{amountPaise, rupees}} செலுத்த வேண்டும்',
      body: '{{planName}}, டிக்கெட் {{ticketNumber}} தவணையைச் செலுத்துங்கள்.',
    },
    instalmentOverdue: {
      title: 'கெடு தாண்டியது: {{amountPaise, rupees}} செலுத்துங்கள்',
      body: '{{planName}}, டிக்கெட் {{ticketNumber}} தவணை {{dueDate, shortDate}} முதல் நிலுவையில் உள்ளது.',
    },
  },
};

export const dashboard = {
  greeting: {
    welcome: 'நல்வரவு',
    morning: 'வணக்கம்',
    afternoon: 'வணக்கம்',
    evening: 'வணக்கம்',
  },
  alerts: 'அறிவிப்புகள், படிக்காதவை {{unreadAlertCount}}',
  totalSavings: 'மொத்தச் சேமிப்பு',
  invested: 'முதலீடு',
  dividendsEarned: 'கிடைத்த கசர்',
  support: 'உதவி',
  branches: 'கிளைகள்',
  getReady: 'சேரத் தயாராகுங்கள்',
  rooted: {
    title: 'இந்த ஃபோனில் பணம் செலுத்தவோ ஏலம் கேட்கவோ முடியாது',
    message:
      'இது ரூட் செய்யப்பட்டதாகத் தெரிகிறது. கிளையில் செலுத்துங்கள். ஏலம் கேட்க, ஏலத்துக்கு முன் கையெழுத்திட்ட கடிதத்தைக் கிளையில் கொடுங்கள்.',
  },
  payments: {
    overdue: '{{amountPaise, rupees}} கெடு தாண்டியது',
    dueToday: 'இன்று {{amountPaise, rupees}}',
    dueOn: '{{amountPaise, rupees}}, கெடு {{dueDate, shortDate}}',
    upcoming: '{{dueDate, shortDate}} அன்று {{amountPaise, rupees}} வரை',
    active: 'நடப்பில்',
    joining: 'சேர்வதற்கு',
  },
  suretyPending: 'சீட்டு எடுத்துவிட்டீர்கள். அடுத்தது ஜாமீன்',
  payouts: {
    title: 'உங்களுக்கு வர வேண்டியது',
    prize: '{{amountPaise, rupees}} பரிசுத் தொகை, GST கழிக்கும் முன்',
    refund: '{{amountPaise, rupees}} திரும்ப வரும்',
  },
};

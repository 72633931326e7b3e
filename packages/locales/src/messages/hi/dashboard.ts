export const dashboard = {
  greeting: {
    welcome: 'स्वागत है',
    morning: 'सुप्रभात',
    afternoon: 'नमस्ते',
    evening: 'शुभ संध्या',
  },
  alerts: 'सूचनाएँ, {{unreadAlertCount}} नई',
  totalSavings: 'कुल बचत',
  invested: 'निवेश',
  dividendsEarned: 'मिला डिविडेंड',
  support: 'सहायता',
  branches: 'शाखाएँ',
  getReady: 'जुड़ने की तैयारी करें',
  rooted: {
    title: 'इस फ़ोन से भुगतान या बोली नहीं हो सकती',
    message:
      'यह रूट किया हुआ लगता है। अपनी शाखा में भुगतान करें। बोली के लिए नीलामी से पहले शाखा को हस्ताक्षर किया पत्र दें।',
  },
  payments: {
    overdue: '{{amountPaise, rupees}} बकाया',
    dueToday: '{{amountPaise, rupees}} आज देय',
    dueOn: '{{amountPaise, rupees}}, {{dueDate, shortDate}} को देय',
    upcoming: '{{dueDate, shortDate}} को {{amountPaise, rupees}} तक',
    active: 'चालू',
    joining: 'जुड़ने के लिए',
  },
  suretyPending: 'आप जीते। अगला कदम देखें',
  payouts: {
    title: 'आपको मिलने वाली राशि',
    prize: '{{amountPaise, rupees}} इनामी राशि, GST कटने से पहले',
    refund: '{{amountPaise, rupees}} रिफ़ंड',
  },
};

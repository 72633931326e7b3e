export const alerts = {
  title: 'सूचनाएँ',
  unread: 'नई',
  markAllRead: 'सभी को पढ़ा हुआ करें',
  settings: 'सूचनाओं की सेटिंग',
  todayAt: 'आज, {{createdAt, time}}',
  empty: {
    title: 'अभी कोई सूचना नहीं',
    message: 'देय तारीखें, नीलामी के नतीजे और रसीदें यहाँ दिखेंगी।',
  },
  unknown: {
    title: 'आपके खाते में नई जानकारी',
    body: 'यह संदेश पढ़ने के लिए ऐप अपडेट करें।',
  },
  prompt: {
    title: 'कोई किस्त या नीलामी न छूटे',
    message: 'सूचनाओं की अनुमति दें, हम समय पर बता देंगे।',
    allow: 'चालू करें',
    postpone: 'अभी नहीं',
  },
  reminder: {
    dueTomorrow: '{{amountPaise, rupees}} कल देय है',
    dueToday: 'क्या आपने आज के {{amountPaise, rupees}} जमा किए?',
    graceEndsTomorrow: 'कल तक {{amountPaise, rupees}} जमा करें, वरना बकाया हो जाएगा',
    body: '{{planName}}, टिकट {{ticketNumber}}। भुगतान कर चुके हों तो ध्यान न दें।',
  },
  alertMessages: {
    instalmentDueSoon: {
      title: '{{dueDate, shortDate}} को {{amountPaise, rupees}} देय है',
      body: '{{planName}}, टिकट {{ticketNumber}} का भुगतान अभी कर सकते हैं।',
    },
    instalmentDueToday: {
      title: '{{amountPaise, rupees}} आज देय है',
      body: '{{planName}}, टिकट {{ticketNumber}} की किस्त जमा करें।',
    },
    instalmentOverdue: {
      title: 'बकाया: कृपया {{amountPaise, rupees}} जमा करें',
      body: '{{planName}}, टिकट {{ticketNumber}} की किस्त {{dueDate, shortDate}} से बाकी है।',
    },
  },
};

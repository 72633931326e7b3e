export const alerts = {
  title: 'Alerts',
  unread: 'New',
  markAllRead: 'Mark all as read',
  settings: 'Notification settings',
  todayAt: 'Today, {{createdAt, time}}',
  empty: {
    title: 'No alerts yet',
    message: 'Due dates, auction results and receipts will appear here.',
  },
  unknown: {
    title: 'New update on your account',
    body: 'Update the app to read this message.',
  },
  prompt: {
    title: 'Never miss a due date or an auction',
    message: 'Allow notifications, and we will tell you in time.',
    allow: 'Turn on',
    postpone: 'Not now',
  },
  reminder: {
    dueTomorrow: '{{amountPaise, rupees}} is due tomorrow',
    dueToday: 'Have you paid today’s {{amountPaise, rupees}}?',
    graceEndsTomorrow: 'Pay {{amountPaise, rupees}} by tomorrow, or it will be overdue',
    body: '{{planName}}, ticket {{ticketNumber}}. Ignore this if you have already paid.',
  },
  alertMessages: {
    instalmentDueSoon: {
      title: '{{amountPaise, rupees}} is due on {{dueDate, shortDate}}',
      body: 'You can pay now for {{planName}}, ticket {{ticketNumber}}.',
    },
    instalmentDueToday: {
      title: '{{amountPaise, rupees}} is due today',
      body: 'Pay your instalment for {{planName}}, ticket {{ticketNumber}}.',
    },
    instalmentOverdue: {
      title: 'Overdue: please pay {{amountPaise, rupees}}',
      body: '{{planName}}, ticket {{ticketNumber}}, has been unpaid since {{dueDate, shortDate}}.',
    },
  },
};

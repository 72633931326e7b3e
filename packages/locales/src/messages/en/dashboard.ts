export const dashboard = {
  greeting: {
    welcome: 'Welcome',
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  alerts: 'Alerts, {{unreadAlertCount}} unread',
  totalSavings: 'Total savings',
  invested: 'Invested',
  dividendsEarned: 'Dividends earned',
  support: 'Support',
  branches: 'Branches',
  getReady: 'Get ready to join',
  rooted: {
    title: 'You cannot pay or bid on this phone',
    message:
      'It seems to be rooted. Pay at your branch. To bid, give the branch a signed letter before the auction.',
  },
  payments: {
    overdue: '{{amountPaise, rupees}} overdue',
    dueToday: '{{amountPaise, rupees}} due today',
    dueOn: '{{amountPaise, rupees}} due {{dueDate, shortDate}}',
    upcoming: 'Up to {{amountPaise, rupees}} on {{dueDate, shortDate}}',
    active: 'Active',
    joining: 'To join',
  },
  suretyPending: 'You won. See the next step',
  payouts: {
    title: 'To be paid to you',
    prize: '{{amountPaise, rupees}} prize, before GST',
    refund: '{{amountPaise, rupees}} refund',
  },
};

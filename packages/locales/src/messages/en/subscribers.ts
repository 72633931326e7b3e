export const subscribers = {
  title: 'Subscribers',
  search: 'Name, phone or ticket',
  searchHint: 'For a ticket, type its group and number, like SV-12/18.',
  searchPeople: 'Name or phone',
  emptyTitle: 'No subscribers yet',
  emptyMessage: 'People appear here once they sign in, or when you import a group.',
  waiting: {
    now: 'Just arrived',
    minutes_one: 'Waiting {{count}} minute',
    minutes_other: 'Waiting {{count}} minutes',
    hours_one: 'Waiting {{count}} hour',
    hours_other: 'Waiting {{count}} hours',
    days_one: 'Waiting {{count}} day',
    days_other: 'Waiting {{count}} days',
  },
  contactFailed: 'No app on this phone can open it. The number is {{phone}}.',
  profile: {
    title: 'Subscriber',
    registeredAt: 'Registered',
    email: 'Email',
    upiAddress: 'UPI ID',
    imported: 'Not on the app',
    importedMessage:
      'Added from a spreadsheet. The branch enters payments and bank details for this subscriber.',
    deleted: 'Account deleted',
    deletedMessage:
      'This account was deleted on {{deletedAt, date}}. Financial records are kept for 8 years.',
  },
  checks: 'KYC and bank account',
  tickets: {
    title: 'Tickets',
    empty: 'No tickets yet',
    summary: '{{groupCode}} · {{chitValuePaise, lakhs}}',
    due: '{{amountPaise, rupees}} to pay',
    overdue: 'Overdue · {{amountPaise, rupees}} to pay',
  },
  payments: {
    title: 'Payments',
    empty: 'No payments yet',
    summary: '{{groupCode}} · Ticket {{ticketNumber}} · {{createdAt, date}}',
  },
  requests: {
    title: 'Service requests',
    empty: 'No requests yet',
  },
};

import type { UpiApp } from './device';

/** iOS reports an app as installed only if its scheme is in `LSApplicationQueriesSchemes`. */
export const IOS_UPI_APPS: UpiApp[] = [
  { name: 'Google Pay', linkPrefix: 'tez://upi/pay' },
  { name: 'PhonePe', linkPrefix: 'phonepe://pay' },
  { name: 'Paytm', linkPrefix: 'paytmmp://upi/pay' },
  { name: 'BHIM', linkPrefix: 'bhim://upi/pay' },
];

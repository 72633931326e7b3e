export { SubscriberPaymentsScreen as default } from '../../../../../features/subscribers/SubscriberPayments';

export { SubscriberPaymentsScreen as default } from '../../../../../features/subscribers/SubscriberPaymentsScreen';

export { SubscriberScreen as default } from '../../../../../features/subscribers/SubscriberScreen';

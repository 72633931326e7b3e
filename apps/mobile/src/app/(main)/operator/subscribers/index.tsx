export { SubscriberSearchScreen as default } from '../../../../features/subscribers/SubscriberSearchScreen';

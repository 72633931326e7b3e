// The native adapters are not exported here: only the production entry point imports them.
export type * from './device';
export { DeviceProvider, useDevice } from './DeviceProvider';
export { useIsForeground } from './use-is-foreground';
export { useIsOnline } from './use-is-online';

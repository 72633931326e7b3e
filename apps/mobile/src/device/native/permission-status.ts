import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../device';

/** Ignores `response.status`, which Android reports as `denied` while it can still prompt. */
export function getPermissionStatus({
  granted,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

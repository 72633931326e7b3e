import { useQuery } from '@tanstack/react-query';

import { useDevice } from '../../device';

export function useNotificationPermission() {
  const { notifications } = useDevice();
  // A query refetches on return to the foreground, and so notices a change made in Settings.
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notifications.getPermission,
    networkMode: 'always',
  });

  async function requestPermission() {
    await notifications.requestPermission();
    await refetch();
  }

  return { permission, requestPermission };
}

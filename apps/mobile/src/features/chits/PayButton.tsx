import { router } from 'expo-router';

import { useActionBlocker } from '../../session';
import { Button } from '../../ui';

export function PayButton({ membershipId, label }: { membershipId: string; label: string }) {
  const blocker = useActionBlocker('pay');

  return (
    <Button
      label={label}
      disabledReason={blocker?.message}
      onPress={() => router.push(`/chits/${membershipId}/pay`)}
    />
  );
}

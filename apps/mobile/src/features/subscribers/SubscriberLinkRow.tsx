import { formatPhoneNumber } from '@chit/domain';
import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { Avatar, ListRow } from '../../ui';

interface SubscriberLinkRowProps {
  user: { id: string; name: string | null; phone: string };
}

/** A row with her name and number that opens her page. */
export function SubscriberLinkRow({ user, children }: PropsWithChildren<SubscriberLinkRowProps>) {
  const name = user.name ?? '';

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={formatPhoneNumber(user.phone)}
      onPress={() => router.push(`/operator/subscribers/${user.id}`)}
    >
      {children}
    </ListRow>
  );
}

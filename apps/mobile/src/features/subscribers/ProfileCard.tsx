import { formatPhoneNumber } from '@chit/domain';
import type { PropsWithChildren } from 'react';

import { Avatar, Row, Stack, SummaryCard, Text } from '../../ui';

interface ProfileCardProps {
  user: { name: string | null; phone: string };
}

/** Heads a screen about one person. `children` are chips. */
export function ProfileCard({ user, children }: PropsWithChildren<ProfileCardProps>) {
  return (
    <SummaryCard>
      <Row gap="md">
        <Avatar large tone="accent" name={user.name ?? ''} />
        <Stack flex>
          <Text variant="heading">{user.name}</Text>
          <Text color="textMuted">{formatPhoneNumber(user.phone)}</Text>
        </Stack>
      </Row>
      <Row wrap>{children}</Row>
    </SummaryCard>
  );
}

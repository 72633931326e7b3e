import { formatPhoneNumber } from '@chit/domain';
import type { PropsWithChildren } from 'react';

import { Avatar, ListRow, Stack } from '../../../ui';
import { ContactButtons } from '../../subscribers/ContactButtons';
import type { Surety } from '../queries';

export function GuarantorRow({
  name,
  phone,
  children,
}: PropsWithChildren<Surety['guarantors'][number]>) {
  return (
    <Stack>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={formatPhoneNumber(phone)}
        trailing={<ContactButtons phone={phone} iconsOnly />}
      />
      {children ? <Stack paddingX="lg">{children}</Stack> : null}
    </Stack>
  );
}

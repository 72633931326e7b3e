import type { GroupStatus } from '@chit/domain';

import { Amount, GroupStatusChip, Row, Stack, Text } from '../../ui';

interface StatusHeadingProps {
  caption: string;
  chitValuePaise: number;
  status: GroupStatus;
}

/** The top of a plan's or a group's card in an operator's list. */
export function StatusHeading({ caption, chitValuePaise, status }: StatusHeadingProps) {
  return (
    <Stack>
      <Row justify="between" wrap>
        <Text weight="semibold">{caption}</Text>
        <GroupStatusChip status={status} />
      </Row>
      <Amount variant="title" amountPaise={chitValuePaise} />
    </Stack>
  );
}

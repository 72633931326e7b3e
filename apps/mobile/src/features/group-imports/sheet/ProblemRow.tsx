import CircleX from 'lucide-react-native/icons/circle-x';

import { Icon, Row, Stack, Text } from '../../../ui';

/** One validation error of an uploaded spreadsheet. */
export function ProblemRow({ message }: { message: string }) {
  return (
    <Row gap="md" paddingX="lg" paddingY="md">
      <Icon icon={CircleX} color="danger" />
      <Stack flex>
        <Text>{message}</Text>
      </Stack>
    </Row>
  );
}

import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Divider } from '../primitives/Divider';
import { Icon } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';

/** The last line of a pressable card. Its chevron shows that the card opens a screen. */
export function CardFooter({ text }: { text: string }) {
  return (
    <Stack gap="sm">
      <Divider dashed />
      <Row justify="between">
        <Text variant="caption" color="textMuted">
          {text}
        </Text>
        <Icon icon={ChevronRight} color="textMuted" />
      </Row>
    </Stack>
  );
}

import type { LucideIcon } from 'lucide-react-native';

import { IconTile } from '../primitives/IconTile';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useIsRowWidthLimited } from '../theme/use-text-width-scale';
import { SummaryCard } from './SummaryCard';

interface IntroductionCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Heads a form with its purpose and its effect. */
export function IntroductionCard({ icon, title, message }: IntroductionCardProps) {
  const isWidthLimited = useIsRowWidthLimited();

  return (
    <SummaryCard>
      <Row gap="md">
        {!isWidthLimited && <IconTile icon={icon} tone="accent" />}
        <Stack flex>
          <Text variant={isWidthLimited ? 'body' : 'heading'} weight="semibold">
            {title}
          </Text>
        </Stack>
      </Row>
      <Text variant="caption" color="textMuted">
        {message}
      </Text>
    </SummaryCard>
  );
}

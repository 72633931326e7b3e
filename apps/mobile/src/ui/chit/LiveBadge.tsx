import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';

export function LiveBadge() {
  const { t } = useTranslation();

  return (
    <Row style={styles.container}>
      <Row gap="xs" paddingX="md" paddingY="xs" radius="pill" background="live">
        <Stack radius="pill" background="white" style={styles.dot} />
        <Text variant="label" color="white">
          {t('ui.auctionState.Live')}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 0 },
  dot: { width: 6, height: 6 },
});

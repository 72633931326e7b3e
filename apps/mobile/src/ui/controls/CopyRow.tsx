import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { IconButton } from './IconButton';

const CONFIRMATION_DURATION_MS = 2000;

interface CopyRowProps {
  label: string;
  value: string;
  /** The text to copy, where it differs from the displayed `value`. */
  copyText?: string;
  /** Smaller text, for a long value that is copied and not read. */
  compact?: boolean;
}

/** Confirms in place, because an open sheet would cover a toast. */
export function CopyRow({ label, value, copyText = value, compact = false }: CopyRowProps) {
  const { t } = useTranslation();
  const { clipboard, haptics } = useDevice();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  async function copyValue() {
    await clipboard.copyText(copyText);
    haptics.playFeedback('selection');
    setIsCopied(true);
  }

  return (
    <Row>
      <Stack flex>
        <Text aria-live="polite" variant="caption" color={isCopied ? 'success' : 'textMuted'}>
          {isCopied ? t('ui.copied') : label}
        </Text>
        <Text variant={compact ? 'caption' : 'button'} selectable>
          {value}
        </Text>
      </Stack>
      <IconButton
        icon={isCopied ? Check : Copy}
        color="primary"
        label={t('ui.copyValue', { label })}
        onPress={copyValue}
      />
    </Row>
  );
}

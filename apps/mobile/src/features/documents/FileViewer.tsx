import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDevice, type LocalFile } from '../../device';
import { EmptyState, SPACING, Stack, Text } from '../../ui';
import { ZoomableImage } from './ZoomableImage';

export function FileViewer({ file, title }: { file: LocalFile; title: string }) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = () => setHasFailed(true);

  if (!hasFailed && file.mimeType === 'application/pdf') {
    return <PdfPages file={file} onError={handleError} />;
  }
  if (!hasFailed && file.mimeType.startsWith('image/')) {
    return <ZoomableImage uri={file.uri} label={title} onError={handleError} />;
  }
  return (
    <Stack paddingX="lg">
      <EmptyState
        illustration="ledger"
        title={t('documents.noPreview.title')}
        message={t('documents.noPreview.message')}
      />
    </Stack>
  );
}

function PdfPages({ file, onError }: { file: LocalFile; onError: () => void }) {
  const { t } = useTranslation();
  const { PdfView } = useDevice();
  const [position, setPosition] = useState({ pageNumber: 1, pageCount: 1 });

  return (
    <Stack flex background="surfaceMuted">
      <PdfView
        file={file}
        onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
        onError={onError}
      />
      {position.pageCount > 1 && (
        <Stack background="text" radius="pill" paddingX="md" paddingY="xs" style={styles.position}>
          <Text variant="caption" weight="medium" color="background">
            {t('documents.page', position)}
          </Text>
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', bottom: SPACING.md, alignSelf: 'center' },
});

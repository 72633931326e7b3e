import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';

import { Icon, RADII, SPACING, Text, Touchable, useTheme } from '../../ui';
import { getStoredFilePath } from './document-source';
import { openDocument } from './open-document';
import { useDownloadedFile } from './queries';

interface StoredImageProps {
  fileId: string;
  title: string;
  aspectRatio?: number;
}

/** A thumbnail as wide as its parent. A press opens it in full, or retries a failed download. */
export function StoredImage({ fileId, title, aspectRatio = 4 / 3 }: StoredImageProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const source = { path: getStoredFilePath(fileId), title };
  const { data: file, isFetching, refetch } = useDownloadedFile(source);
  const frameStyle = [styles.frame, { aspectRatio, backgroundColor: colors.surfaceMuted }];

  if (file === undefined && !isFetching) {
    return (
      <Touchable onPress={() => void refetch()} style={[frameStyle, styles.failure]}>
        <Icon icon={RotateCcw} color="textMuted" />
        <Text variant="caption" color="textMuted" align="center">
          {t('documents.reloadImage')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Touchable
      aria-label={title}
      aria-busy={isFetching}
      onPress={() => openDocument(source)}
      style={frameStyle}
    >
      {file === undefined ? (
        <ActivityIndicator color={colors.textMuted} />
      ) : (
        <Image source={{ uri: file.uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
    overflow: 'hidden',
  },
  failure: { gap: SPACING.xs, padding: SPACING.sm },
});

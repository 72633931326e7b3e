import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import type { LocalFile, PhotoSubject } from '../../../device';
import { RADII, useTheme } from '../../../ui';

interface PhotoPreviewProps {
  subject: PhotoSubject;
  photo: LocalFile;
  aspectRatio: number;
}

export function PhotoPreview({ subject, photo, aspectRatio }: PhotoPreviewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Image
      accessible
      role="img"
      aria-label={t(`kyc.photos.${subject}`)}
      source={{ uri: photo.uri }}
      resizeMode="contain"
      style={{
        width: '100%',
        aspectRatio,
        borderRadius: RADII.md,
        backgroundColor: colors.surfaceMuted,
      }}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoSubject } from '../../device';
import { Row, Stack, Text } from '../../ui';

const SUBJECTS = ['document', 'selfie'] as const;
const ASPECT_RATIOS: Record<PhotoSubject, number> = { document: 3 / 2, selfie: 3 / 4 };

interface PhotoPairProps {
  renderPhoto: (subject: PhotoSubject, aspectRatio: number) => ReactNode;
}

/** The ID photo beside the selfie. Widths in proportion to the aspect ratios give equal heights. */
export function PhotoPair({ renderPhoto }: PhotoPairProps) {
  const { t } = useTranslation();

  return (
    <Row align="start">
      {SUBJECTS.map((subject) => (
        <Stack key={subject} gap="xs" style={{ flex: ASPECT_RATIOS[subject] }}>
          {renderPhoto(subject, ASPECT_RATIOS[subject])}
          <Text variant="caption" color="textMuted" align="center">
            {t(`kyc.photos.${subject}`)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

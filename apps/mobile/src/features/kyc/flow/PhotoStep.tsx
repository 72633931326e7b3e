import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { useDevice, type LocalFile, type PhotoSubject } from '../../../device';
import { BlockedState, Button, ButtonRow, Card, Notice, Text } from '../../../ui';
import { PhotoGuide } from './PhotoGuide';
import { PhotoPreview } from './PhotoPreview';
import { StepScreen } from './StepScreen';

const PREVIEW_ASPECT_RATIOS: Record<PhotoSubject, number> = { document: 4 / 3, selfie: 3 / 4 };

interface PhotoStepProps {
  subject: PhotoSubject;
  needsMasking?: boolean;
  photo: LocalFile | null;
  onCapture: (photo: LocalFile) => void;
  onBack: () => void;
  onContinue: () => void;
}

export function PhotoStep({
  subject,
  needsMasking = false,
  photo,
  onCapture,
  onBack,
  onContinue,
}: PhotoStepProps) {
  const { t } = useTranslation();
  const { camera, files, system } = useDevice();
  const capture = useMutation({
    async mutationFn() {
      const result = await camera.capturePhoto(subject);
      if (result.status === 'captured') {
        onCapture(result.file);
        if (photo !== null) await files.deleteFile(photo);
      }
      return result.status;
    },
  });
  const isDenied = capture.data === 'denied';
  const cameraAction = { busy: capture.isPending, onPress: capture.mutate };

  const footer =
    photo === null ? (
      <Button
        variant={isDenied ? 'secondary' : 'primary'}
        icon={Camera}
        label={t('kyc.camera.open')}
        {...cameraAction}
      />
    ) : (
      <ButtonRow>
        <Button
          variant="secondary"
          icon={RotateCcw}
          label={t('kyc.camera.retake')}
          {...cameraAction}
        />
        <Button
          label={t('kyc.camera.usePhoto')}
          disabled={capture.isPending}
          onPress={onContinue}
        />
      </ButtonRow>
    );

  return (
    <StepScreen step={subject} onBack={onBack} footer={footer}>
      {capture.isError && <Notice tone="danger" message={t('kyc.camera.failed')} />}
      {isDenied ? (
        <BlockedState
          title={t('kyc.camera.deniedTitle')}
          message={t('kyc.camera.deniedMessage')}
          action={{ label: t('ui.actions.openSettings'), onPress: system.openSettings }}
        />
      ) : (
        <Card>
          {photo === null ? (
            <PhotoGuide subject={subject} />
          ) : (
            <PhotoPreview
              subject={subject}
              photo={photo}
              aspectRatio={PREVIEW_ASPECT_RATIOS[subject]}
            />
          )}
          <Text align="center">{t(`kyc.${subject}.${photo === null ? 'guidance' : 'check'}`)}</Text>
        </Card>
      )}
      {needsMasking && !isDenied && (
        <Notice
          tone="warning"
          icon={EyeOff}
          title={t('kyc.maskedAadhaar.title')}
          message={t('kyc.maskedAadhaar.message')}
        />
      )}
    </StepScreen>
  );
}

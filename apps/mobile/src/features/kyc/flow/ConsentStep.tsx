import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import type { LocalFile, PhotoSubject } from '../../../device';
import { useCurrentUser } from '../../../session';
import {
  Button,
  Card,
  CheckboxField,
  CONSENT_RULE,
  ProgressBar,
  SaveErrorNotice,
  Text,
  useValidatedForm,
} from '../../../ui';
import { IdentityDetails } from '../IdentityDetails';
import { PhotoPair } from '../PhotoPair';
import { completeIdNumber } from './id-number';
import type { KycDetails } from './kyc-draft';
import { PhotoPreview } from './PhotoPreview';
import { StepScreen } from './StepScreen';
import { useKycSubmission } from './use-kyc-submission';

const RULES = { hasConsented: CONSENT_RULE };

interface ConsentStepProps {
  details: KycDetails;
  photos: Record<PhotoSubject, LocalFile>;
  onBack: () => void;
}

export function ConsentStep({ details, photos, onBack }: ConsentStepProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { control, handleSubmit } = useValidatedForm(RULES, { hasConsented: false });
  const submission = useKycSubmission(details, photos);

  const footer = (
    <>
      {submission.isPending && <UploadProgress fraction={submission.progress} />}
      <SaveErrorNotice error={submission.error} />
      <Button
        label={t(submission.isError ? 'ui.actions.retry' : 'kyc.consent.submit')}
        requiresConnection
        busy={submission.isPending}
        onPress={handleSubmit(() => submission.mutate())}
      />
    </>
  );

  return (
    <StepScreen step="consent" onBack={onBack} footer={footer}>
      <PhotoPair
        renderPhoto={(subject, aspectRatio) => (
          <PhotoPreview subject={subject} photo={photos[subject]} aspectRatio={aspectRatio} />
        )}
      />
      <Card gap="sm">
        <IdentityDetails {...details} user={user} idNumber={completeIdNumber(details)} />
        <Button
          variant="secondary"
          compact
          icon={Pencil}
          label={t('kyc.consent.editProfile')}
          disabled={submission.isPending}
          onPress={() => router.push('/settings/account')}
        />
      </Card>
      <CheckboxField control={control} name="hasConsented" label={t('kyc.consent.statement')} />
    </StepScreen>
  );
}

function UploadProgress({ fraction }: { fraction: number }) {
  const { t } = useTranslation();
  const label = t('kyc.consent.uploading', { percent: Math.round(fraction * 100) });

  return (
    <>
      <Text variant="caption" color="textMuted" tabular>
        {label}
      </Text>
      <ProgressBar fraction={fraction} accessibilityLabel={label} />
    </>
  );
}

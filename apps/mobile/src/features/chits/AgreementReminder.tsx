import { router } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../ui';

interface AgreementReminderProps {
  membershipId: string;
  subtitle: string;
}

export function AgreementReminder({ membershipId, subtitle }: AgreementReminderProps) {
  const { t } = useTranslation();

  return (
    <ListRow
      icon={FilePenLine}
      title={t('agreements.sign')}
      subtitle={subtitle}
      onPress={() => router.push(`/chits/${membershipId}/agreement`)}
    />
  );
}

import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '../../ui';
import { getStoredFilePath, openDocument } from '../documents';
import type { OfferDetail } from './queries';

type DocumentIds = Pick<OfferDetail, 'byeLawsFileId' | 'draftAgreementFileId'>;

export function PlanDocuments({ title, plan }: { title: string; plan: DocumentIds }) {
  const { t } = useTranslation();

  return (
    <Section title={title}>
      <RowGroup>
        <DocumentRow title={t('plans.byeLaws')} fileId={plan.byeLawsFileId} />
        <DocumentRow title={t('plans.draftAgreement')} fileId={plan.draftAgreementFileId} />
      </RowGroup>
    </Section>
  );
}

function DocumentRow({ title, fileId }: { title: string; fileId: string | null }) {
  const { t } = useTranslation();

  if (fileId === null) {
    return (
      <ListRow
        icon={FileText}
        tone="neutral"
        title={title}
        subtitle={t('explore.documents.missing')}
      />
    );
  }
  return (
    <ListRow
      icon={FileText}
      title={title}
      subtitle={t('documents.upload.kinds.pdf')}
      onPress={() => openDocument({ path: getStoredFilePath(fileId), title })}
    />
  );
}

import type { CertificateType } from '@chit/domain';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, Row, RowGroup } from '../../ui';
import { getStoredFilePath, openDocument } from '../documents';
import type { Group } from './queries';

interface CertificateListProps<Type extends CertificateType> {
  types: readonly Type[];
  certificates: Group['certificates'];
  onUpload: (type: Type) => void;
}

export function CertificateList<Type extends CertificateType>({
  types,
  certificates,
  onUpload,
}: CertificateListProps<Type>) {
  return (
    <RowGroup>
      {types.map((type) => (
        <CertificateRow
          key={type}
          type={type}
          certificate={certificates.find((certificate) => certificate.type === type)}
          onUpload={() => onUpload(type)}
        />
      ))}
    </RowGroup>
  );
}

interface CertificateRowProps {
  type: CertificateType;
  certificate: Group['certificates'][number] | undefined;
  onUpload: () => void;
}

function CertificateRow({ type, certificate, onUpload }: CertificateRowProps) {
  const { t } = useTranslation();
  const title = t(`ui.certificateType.${type}`);

  if (certificate === undefined) {
    return (
      <ListRow
        icon={FileUp}
        tone="neutral"
        title={title}
        subtitle={t('groups.certificates.upload')}
        onPress={onUpload}
      />
    );
  }
  return (
    <ListRow
      icon={FileCheck}
      tone="success"
      title={title}
      subtitle={t('groups.certificates.uploadedOn', { issuedAt: certificate.issuedAt })}
    >
      <Row wrap gap="lg">
        <Button
          variant="text"
          compact
          label={t('ui.actions.view')}
          accessibilityLabel={`${t('ui.actions.view')}: ${title}`}
          onPress={() =>
            openDocument({ path: getStoredFilePath(certificate.fileId), title, fileName: type })
          }
        />
        <Button
          variant="text"
          compact
          label={t('documents.upload.replace')}
          accessibilityLabel={`${t('documents.upload.replace')}: ${title}`}
          onPress={onUpload}
        />
      </Row>
    </ListRow>
  );
}

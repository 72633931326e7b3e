import type { CertificateType } from '@chit/domain';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, Row, RowGroup, SPACING, Stack } from '../../ui';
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
    <Row gap="none" style={{ paddingRight: SPACING.sm }}>
      <Stack flex>
        <ListRow
          icon={FileCheck}
          tone="success"
          title={title}
          subtitle={t('groups.certificates.uploadedOn', { issuedAt: certificate.issuedAt })}
          onPress={() =>
            openDocument({ path: getStoredFilePath(certificate.fileId), title, fileName: type })
          }
          chevron={false}
        />
      </Stack>
      <IconButton
        icon={Pencil}
        color="primary"
        label={`${t('documents.upload.replace')}: ${title}`}
        onPress={onUpload}
      />
    </Row>
  );
}

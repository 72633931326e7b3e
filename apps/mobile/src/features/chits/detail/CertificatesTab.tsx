import { CERTIFICATE_TYPES, type CertificateType } from '@chit/domain';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../device';
import { Button, ListRow, Row, RowGroup, SPACING, Text, type ButtonAction } from '../../../ui';
import { openDocument, useShareDocument, type DocumentSource } from '../../documents';
import { buildCertificateSource } from '../certificate-source';
import type { Chit } from '../queries';

export function CertificatesTab({ chit }: { chit: Chit }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      {!isOnline && (
        <Text variant="caption" color="textMuted" align="center">
          {t('chits.certificates.offline')}
        </Text>
      )}
      <RowGroup>
        {CERTIFICATE_TYPES.map((type) => (
          <CertificateRow key={type} chit={chit} type={type} />
        ))}
      </RowGroup>
    </>
  );
}

function CertificateRow({ chit, type }: { chit: Chit; type: CertificateType }) {
  const { t } = useTranslation();
  const certificate = chit.certificates.find((candidate) => candidate.type === type);
  const source = buildCertificateSource(t, chit, type);

  if (certificate === undefined) {
    const subtitle = t(`chits.certificates.${type === 'Agreement' ? 'unsigned' : 'missing'}`);
    return <ListRow icon={FileClock} tone="neutral" title={source.title} subtitle={subtitle} />;
  }
  return (
    <ListRow
      icon={FileCheck}
      tone="success"
      title={source.title}
      subtitle={t('chits.certificates.issued', certificate)}
    >
      <Row wrap gap="none" style={{ columnGap: SPACING.xl }}>
        <ShareSheetButton action="download" source={source} />
        <ShareSheetButton action="share" source={source} />
        <ActionButton action="view" source={source} onPress={() => openDocument(source)} />
      </Row>
    </ListRow>
  );
}

interface ActionProps {
  action: 'view' | 'download' | 'share';
  source: DocumentSource;
}

/** Opens the system's share sheet, which offers both saving the file and sending it. */
function ShareSheetButton({ action, source }: ActionProps) {
  const shareDocument = useShareDocument();

  return (
    <ActionButton
      action={action}
      source={source}
      busy={shareDocument.isPending}
      onPress={() => shareDocument.mutate(source)}
    />
  );
}

function ActionButton({
  action,
  source,
  ...buttonProps
}: ActionProps & Pick<ButtonAction, 'busy' | 'onPress'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const label = t(`ui.actions.${action}`);

  return (
    <Button
      compact
      variant="text"
      label={label}
      accessibilityLabel={`${label}: ${source.title}`}
      disabled={!isOnline}
      {...buttonProps}
    />
  );
}

import { CERTIFICATE_TYPES, type CertificateType } from '@chit/domain';
import Download from 'lucide-react-native/icons/download';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../device';
import { Button, ButtonRow, ListRow, RowGroup, SPACING, Stack, Text } from '../../../ui';
import { openDocument, useShareDocument, type DocumentSource } from '../../documents';
import { buildCertificateSource } from '../certificate-source';
import type { Chit } from '../queries';

const ACTION_ICONS = { download: Download, share: Share2 };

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
    <>
      <ListRow
        icon={FileCheck}
        tone="success"
        title={source.title}
        subtitle={t('chits.certificates.issued', certificate)}
        onPress={() => openDocument(source)}
      />
      <Stack paddingX="lg" style={{ marginBottom: SPACING.md }}>
        <ButtonRow>
          <ShareSheetButton action="download" source={source} />
          <ShareSheetButton action="share" source={source} />
        </ButtonRow>
      </Stack>
    </>
  );
}

interface ShareSheetButtonProps {
  action: keyof typeof ACTION_ICONS;
  source: DocumentSource;
}

/** Both actions open the system's share sheet, which offers saving the file and sending it. */
function ShareSheetButton({ action, source }: ShareSheetButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const shareDocument = useShareDocument();
  const label = t(`ui.actions.${action}`);

  return (
    <Button
      compact
      variant="secondary"
      icon={ACTION_ICONS[action]}
      label={label}
      accessibilityLabel={`${label}: ${source.title}`}
      disabled={!isOnline}
      busy={shareDocument.isPending}
      onPress={() => shareDocument.mutate(source)}
    />
  );
}

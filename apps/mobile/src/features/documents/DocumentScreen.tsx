import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { isApiRelativePath } from '../../api';
import { useDevice, type LocalFile } from '../../device';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';
import { Button, ButtonRow, QueryBoundary, Screen, useToast } from '../../ui';
import type { DocumentSource } from './document-source';
import { FileViewer } from './FileViewer';
import { useDownloadedFile } from './queries';

export function DocumentScreen() {
  const { t } = useTranslation();
  const { apiPath, title = t('documents.title'), fileName = title } = useLocalSearchParams();
  const path = String(apiPath);

  // A deep link can set `apiPath`, and the request carries the access token.
  if (!isApiRelativePath(path)) return <NotFoundScreen />;
  return <DownloadedDocument source={{ path, title: String(title), fileName: String(fileName) }} />;
}

function DownloadedDocument({ source }: { source: DocumentSource }) {
  const download = useDownloadedFile(source);

  return (
    <QueryBoundary query={download} title={source.title} skeleton={['page']}>
      {(file) => (
        <Screen title={source.title} scroll={false} footer={<FileActions file={file} />}>
          <FileViewer file={file} title={source.title} />
        </Screen>
      )}
    </QueryBoundary>
  );
}

function FileActions({ file }: { file: LocalFile }) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const toast = useToast();

  async function exportFile() {
    if ((await files.exportFile(file)) === 'saved') toast.showSuccess(t('documents.saved'));
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Download}
        label={t('documents.saveToPhone')}
        onPress={() => exportFile().catch(toast.showError)}
      />
      <Button
        icon={Share2}
        label={t('ui.actions.share')}
        onPress={() => files.shareFile(file).catch(toast.showError)}
      />
    </ButtonRow>
  );
}

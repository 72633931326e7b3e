import FileCheck from 'lucide-react-native/icons/file-check';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useErrorMessage, useUpload, type FilePurpose } from '../../api';
import { useDevice, type LocalFile, type PickedFileKind } from '../../device';
import {
  Button,
  ListRow,
  PressableField,
  ProgressBar,
  Row,
  RowGroup,
  useToast,
  type FieldProps,
} from '../../ui';
import { getStoredFilePath } from './document-source';
import { INCOMPLETE_UPLOAD } from './file-rule';
import { openDocument } from './open-document';

interface UploadOptions {
  purpose: FilePurpose;
  kind?: PickedFileKind;
  /** Pass false inside a sheet, which would cover the document screen. */
  canView?: boolean;
}

/** A form field whose value is the id of an uploaded file, or ''. Validate it with `FILE_RULE`. */
export function FileUploadField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...options
}: FieldProps<Values, Output> & UploadOptions) {
  return (
    <PressableField control={control} name={name} label={label} hint={hint}>
      {({ value, onChange }) => (
        <RowGroup>
          <UploadRow {...options} title={label} fileId={value} onChange={onChange} />
        </RowGroup>
      )}
    </PressableField>
  );
}

interface UploadRowProps extends UploadOptions {
  title: string;
  fileId: string | null;
  onChange: (fileId: string) => void;
}

function UploadRow({
  purpose,
  kind = 'pdfOrImage',
  canView = kind !== 'spreadsheet',
  title,
  fileId,
  onChange,
}: UploadRowProps) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const upload = useUpload(purpose);

  function uploadFile(file: LocalFile | null) {
    if (file === null) return;
    onChange(INCOMPLETE_UPLOAD);
    upload.mutate(file, { onSuccess: ({ id }) => onChange(id) });
  }

  function pickFile() {
    files.pickFile(kind).then(uploadFile, toast.showError);
  }

  // A running transfer is not aborted, but its result is ignored after the reset.
  function removeFile() {
    upload.reset();
    onChange('');
  }

  const removeButton = (
    <Button variant="text" compact label={t('ui.actions.remove')} onPress={removeFile} />
  );

  if (upload.isPending) {
    const label = t('documents.upload.progress', { percent: Math.round(upload.progress * 100) });
    return (
      <ListRow icon={FileUp} tone="info" title={upload.variables.name} subtitle={label}>
        <ProgressBar fraction={upload.progress} accessibilityLabel={label} />
        <Row>{removeButton}</Row>
      </ListRow>
    );
  }

  if (!fileId) {
    return (
      <ListRow
        icon={FileUp}
        title={t('documents.upload.choose')}
        subtitle={t(`documents.upload.kinds.${kind}`)}
        onPress={pickFile}
      />
    );
  }

  const hasFailed = fileId === INCOMPLETE_UPLOAD;
  return (
    <ListRow
      icon={hasFailed ? FileX : FileCheck}
      tone={hasFailed ? 'danger' : 'success'}
      title={upload.variables?.name ?? title}
      subtitle={hasFailed ? getErrorMessage(upload.error) : t('documents.upload.done')}
      subtitleColor={hasFailed ? 'danger' : 'success'}
    >
      <Row wrap gap="lg">
        {upload.isError && (
          <Button
            variant="text"
            compact
            label={t('ui.actions.retry')}
            onPress={() => uploadFile(upload.variables)}
          />
        )}
        {!hasFailed && canView && (
          <Button
            variant="text"
            compact
            label={t('ui.actions.view')}
            onPress={() => openDocument({ path: getStoredFilePath(fileId), title })}
          />
        )}
        <Button variant="text" compact label={t('documents.upload.replace')} onPress={pickFile} />
        {removeButton}
      </Row>
    </ListRow>
  );
}

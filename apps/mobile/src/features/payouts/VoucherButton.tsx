import FileText from 'lucide-react-native/icons/file-text';

import { Button } from '../../ui';
import { openDocument, type DocumentSource } from '../documents';

export function VoucherButton(source: DocumentSource) {
  return (
    <Button
      variant="secondary"
      compact
      icon={FileText}
      label={source.title}
      requiresConnection
      onPress={() => openDocument(source)}
    />
  );
}

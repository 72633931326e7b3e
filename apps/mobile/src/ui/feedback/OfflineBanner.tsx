import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../device';
import { Notice } from './Notice';

/** Renders nothing while online. `updatedAtMs` is the `dataUpdatedAt` of the query on screen. */
export function OfflineBanner({ updatedAtMs }: { updatedAtMs?: number }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  const message = updatedAtMs
    ? t('ui.offline.lastUpdated', { updatedAt: new Date(updatedAtMs).toISOString() })
    : t('ui.offline.actionDisabled');
  return <Notice icon={WifiOff} title={t('ui.offline.title')} message={message} />;
}

import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../ui';

export function ReconnectingChip() {
  const { t } = useTranslation();
  return <Chip tone="warning" icon={WifiOff} label={t('auctionRoom.reconnecting')} />;
}

import { router } from 'expo-router';
import Gavel from 'lucide-react-native/icons/gavel';
import Headset from 'lucide-react-native/icons/headset';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../ui';

const SHORTCUTS = [
  { path: '/auctions', icon: Gavel, labelKey: 'ui.tabs.auctions' },
  { path: '/support', icon: Headset, labelKey: 'dashboard.support' },
  { path: '/branches', icon: MapPin, labelKey: 'dashboard.branches' },
] as const;

export function Shortcuts() {
  const { t } = useTranslation();

  return (
    <ButtonRow>
      {SHORTCUTS.map(({ path, icon, labelKey }) => (
        <Button
          key={path}
          compact
          variant="secondary"
          icon={icon}
          label={t(labelKey)}
          onPress={() => router.navigate(path)}
        />
      ))}
    </ButtonRow>
  );
}

import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { useCacheItem } from '../../api';
import { useCurrentUser } from '../../session';
import { Button, ButtonRow, ListRow, RowGroup, Stack } from '../../ui';
import { useNotificationPermission } from './use-notification-permission';

/**
 * Gives the reason for the permission before the system asks, which iOS does only once. It first
 * appears when she has submitted KYC, and so has a result to wait for.
 */
export function NotificationPrompt() {
  const { t } = useTranslation();
  const { kycState } = useCurrentUser();
  const { permission, requestPermission } = useNotificationPermission();
  const dismissal = useCacheItem('notificationPromptDismissed');
  const isDismissed = dismissal.isRestoring || dismissal.item !== null;

  if (permission !== 'undetermined' || kycState === 'None' || isDismissed) return null;
  return (
    <RowGroup>
      <ListRow
        icon={BellRing}
        tone="accent"
        title={t('alerts.prompt.title')}
        subtitle={t('alerts.prompt.message')}
      >
        <Stack paddingY="xs">
          <ButtonRow>
            <Button
              variant="secondary"
              compact
              label={t('alerts.prompt.postpone')}
              onPress={() => dismissal.setItem('true')}
            />
            <Button compact label={t('alerts.prompt.allow')} onPress={requestPermission} />
          </ButtonRow>
        </Stack>
      </ListRow>
    </RowGroup>
  );
}

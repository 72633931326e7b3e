import { buildWhatsAppLink, formatPhoneNumber } from '@chit/domain';
import { useMutation } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device';
import { Button, ButtonRow, Notice, Stack } from '../../ui';

interface ContactButtonsProps {
  /** In E.164 format. */
  phone: string;
  /** Prefills the WhatsApp chat. */
  message?: string;
}

export function ContactButtons({ phone, message }: ContactButtonsProps) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const openUrl = useMutation({ mutationFn: (url: string) => links.openUrl(url) });

  return (
    <Stack gap="sm">
      <ButtonRow>
        <Button
          variant="secondary"
          compact
          icon={Phone}
          label={t('ui.actions.call')}
          onPress={() => openUrl.mutate(`tel:${phone}`)}
        />
        <Button
          variant="secondary"
          compact
          icon={MessageCircle}
          label="WhatsApp"
          onPress={() => openUrl.mutate(buildWhatsAppLink(phone, message))}
        />
      </ButtonRow>
      {openUrl.isError && (
        <Notice
          tone="warning"
          message={t('subscribers.contactFailed', { phone: formatPhoneNumber(phone) })}
        />
      )}
    </Stack>
  );
}

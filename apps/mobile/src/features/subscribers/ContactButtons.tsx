import { buildWhatsAppLink, formatPhoneNumber } from '@chit/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, IconButton, Row, Stack } from '../../ui';
import { useOpenLink } from '../support/use-open-link';

interface ContactButtonsProps {
  /** In E.164 format. */
  phone: string;
  /** Prefills the WhatsApp chat. */
  message?: string;
  iconsOnly?: boolean;
}

export function ContactButtons({ phone, message, iconsOnly = false }: ContactButtonsProps) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const failureMessage = t('subscribers.contactFailed', { phone: formatPhoneNumber(phone) });
  const actions = [
    {
      icon: Phone,
      label: t('ui.actions.call'),
      onPress: () => openLink(`tel:${phone}`, failureMessage),
    },
    {
      icon: MessageCircle,
      label: 'WhatsApp',
      onPress: () => openLink(buildWhatsAppLink(phone, message), failureMessage),
    },
  ];

  if (iconsOnly) {
    return (
      <Row>
        {actions.map((action) => (
          <Stack key={action.label} background="primarySubtle" radius="pill">
            <IconButton color="primary" {...action} />
          </Stack>
        ))}
      </Row>
    );
  }
  return (
    <ButtonRow>
      {actions.map((action) => (
        <Button key={action.label} variant="secondary" compact {...action} />
      ))}
    </ButtonRow>
  );
}

import { buildWhatsAppLink, formatHelplineNumber, formatPhoneNumber } from '@chit/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import { Button, ButtonRow, Stack, SummaryCard, Text } from '../../ui';
import type { Company } from './queries';
import { useOpenLink } from './use-open-link';

export function ContactCard({ company }: { company: Company }) {
  const { t } = useTranslation();
  const { name, phone } = useCurrentUser();
  const openLink = useOpenLink();
  const tollFreeNumber = formatHelplineNumber(company.tollFreeNumber);

  function startCall() {
    return openLink(
      `tel:${company.tollFreeNumber}`,
      t('subscribers.contactFailed', { phone: tollFreeNumber }),
    );
  }

  function startChat() {
    const greeting = t('support.chatGreeting', { name, phone: formatPhoneNumber(phone) });
    return openLink(
      buildWhatsAppLink(company.whatsappPhone, greeting),
      t('subscribers.contactFailed', { phone: formatPhoneNumber(company.whatsappPhone) }),
    );
  }

  return (
    <SummaryCard>
      <Stack>
        <Text variant="caption" color="textMuted">
          {t('support.tollFree', { companyName: company.name })}
        </Text>
        <Text variant="title" tabular>
          {tollFreeNumber}
        </Text>
      </Stack>
      <ButtonRow>
        <Button variant="accent" icon={Phone} label={t('ui.actions.call')} onPress={startCall} />
        <Button icon={MessageCircle} label="WhatsApp" onPress={startChat} />
      </ButtonRow>
    </SummaryCard>
  );
}

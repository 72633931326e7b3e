import Landmark from 'lucide-react-native/icons/landmark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { OptionRow, Section, Stack } from '../../../ui';
import type { Checkout } from './use-checkout';

export function MethodPicker({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();

  return (
    <Section title={t('payments.checkout.methodTitle')}>
      <Stack role="radiogroup" gap="sm">
        <OptionRow
          icon={Smartphone}
          label={t('ui.paymentMethod.Upi')}
          description={checkout.upiUnavailableReason ?? t('payments.checkout.upiHint')}
          disabled={checkout.upiUnavailableReason !== null}
          selected={checkout.method === 'Upi'}
          onPress={() => checkout.setPreferredMethod('Upi')}
        />
        <OptionRow
          icon={Landmark}
          label={t('ui.paymentMethod.BankTransfer')}
          description={t('payments.checkout.transferHint')}
          selected={checkout.method === 'BankTransfer'}
          onPress={() => checkout.setPreferredMethod('BankTransfer')}
        />
      </Stack>
    </Section>
  );
}

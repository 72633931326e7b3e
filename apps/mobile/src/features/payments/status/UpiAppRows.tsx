import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { useActionBlocker } from '../../../session';
import { ListRow, RowGroup } from '../../../ui';
import type { Payment } from '../queries';
import { useIsHandoffRunning, useUpiHandoff } from '../upi-handoff';
import { useUpiAvailability } from '../use-upi-availability';

export function UpiAppRows({ payment, onOpened }: { payment: Payment; onOpened: () => void }) {
  const { t } = useTranslation();
  const availability = useUpiAvailability();
  const blocker = useActionBlocker('pay');
  const handoff = useUpiHandoff();
  const disabledReason = useIsHandoffRunning() ? t('ui.loading') : blocker?.message;
  const isWithinLimit =
    payment.payee !== null && payment.amountPaise <= payment.payee.upiLimitPaise;
  if (availability.status === 'none' || !isWithinLimit) return null;

  function renderRow(title: string, linkPrefix?: string) {
    const openApp = () =>
      handoff.mutate({ paymentId: payment.id, linkPrefix }, { onSuccess: onOpened });
    const isEnabled = disabledReason === undefined;
    return (
      <ListRow
        key={title}
        icon={Smartphone}
        tone={isEnabled ? 'primary' : 'neutral'}
        title={title}
        subtitle={disabledReason}
        onPress={isEnabled ? openApp : undefined}
      />
    );
  }

  return (
    <RowGroup>
      {availability.status === 'appList'
        ? availability.apps.map(({ name, linkPrefix }) =>
            renderRow(t('payments.checkout.openNamedApp', { appName: name }), linkPrefix),
          )
        : renderRow(t('payments.checkout.openUpiApp'))}
    </RowGroup>
  );
}

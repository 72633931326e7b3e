import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Notice } from '../../../ui';
import type { Payment } from '../queries';
import { useHasHandoffFailed, useUpiAvailability, useUpiHandoff } from '../upi-handoff';

export function UpiAppButtons({ payment, onOpened }: { payment: Payment; onOpened: () => void }) {
  const { t } = useTranslation();
  const availability = useUpiAvailability();
  const handoff = useUpiHandoff();
  const hasHandoffFailed = useHasHandoffFailed(payment.id);
  const isWithinLimit =
    payment.payee !== null && payment.amountPaise <= payment.payee.upiLimitPaise;
  if (availability.status === 'none' || !isWithinLimit) return null;

  const targets =
    availability.status === 'appList'
      ? availability.apps.map(({ name, linkPrefix }) => ({
          label: t('payments.checkout.openNamedApp', { appName: name }),
          linkPrefix,
        }))
      : [{ label: t('payments.checkout.openUpiApp'), linkPrefix: undefined }];

  return (
    <>
      {hasHandoffFailed && <Notice tone="danger" message={t('payments.checkout.upiFailed')} />}
      <ButtonRow>
        {targets.map(({ label, linkPrefix }) => (
          <Button
            key={label}
            variant="secondary"
            icon={Smartphone}
            label={label}
            busy={handoff.isPending}
            requiresConnection
            onPress={() =>
              handoff.mutate({ paymentId: payment.id, linkPrefix }, { onSuccess: onOpened })
            }
          />
        ))}
      </ButtonRow>
    </>
  );
}

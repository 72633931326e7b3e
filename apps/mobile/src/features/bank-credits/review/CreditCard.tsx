import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../device';
import { Button, Row, RowGroup, useToast } from '../../../ui';
import { CreditPaymentRow } from '../CreditPaymentRow';
import { CreditSummary } from '../CreditSummary';
import { useIgnoreCredit, useRestoreCredit, type BankCredit, type LikelyPayer } from '../queries';
import { LikelyPayerRow } from './LikelyPayerRow';

interface CreditCardProps {
  credit: BankCredit;
  onAssign: (payer: LikelyPayer) => void;
}

export function CreditCard({ credit, onAssign }: CreditCardProps) {
  const { t } = useTranslation();
  const isAssignable = credit.state === 'Review' && credit.reviewReason !== 'Duplicate';

  return (
    <RowGroup>
      <CreditSummary credit={credit} />
      {credit.payment && <CreditPaymentRow payment={credit.payment} />}
      {isAssignable &&
        credit.likelyPayers.map((payer) => (
          <LikelyPayerRow key={payer.membershipId} payer={payer} onAssign={() => onAssign(payer)} />
        ))}
      {credit.state !== 'Matched' && (
        <Row justify="between" gap="none" paddingX="lg" wrap>
          <IgnoreButton credit={credit} />
          {isAssignable && (
            <Button
              variant="text"
              compact
              icon={Search}
              label={t('bankCredits.assign.title')}
              onPress={() => router.push(`/operator/bank-credits/${credit.id}`)}
            />
          )}
        </Row>
      )}
    </RowGroup>
  );
}

function IgnoreButton({ credit }: { credit: BankCredit }) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const ignore = useIgnoreCredit();
  const restore = useRestoreCredit();
  const isIgnored = credit.state === 'Ignored';
  const command = isIgnored ? restore : ignore;

  function runCommand() {
    const message = t(isIgnored ? 'bankCredits.list.restored' : 'bankCredits.list.ignored');
    // Unlike `onSuccess`, the promise settles even if a live update has already removed the card.
    command
      .mutateAsync({ path: { creditId: credit.id } })
      .then(() => toast.showSuccess(message), toast.showError);
  }

  return (
    <Button
      variant="text"
      compact
      icon={isIgnored ? Undo2 : EyeOff}
      label={t(isIgnored ? 'bankCredits.list.restore' : 'bankCredits.list.ignore')}
      busy={command.isPending}
      disabled={!isOnline}
      onPress={runCommand}
    />
  );
}

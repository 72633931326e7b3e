import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionBlocker } from '../../../session';
import { Button, ButtonRow, ConfirmSheet, Text, useToast } from '../../../ui';
import { useWithdrawAdvanceBid, type Auction } from '../queries';
import { AdvanceBidSheet } from './AdvanceBidSheet';

function WithdrawalSheet({ auctionId, onClose }: { auctionId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const withdrawal = useWithdrawAdvanceBid();

  function handleSuccess() {
    onClose();
    toast.showSuccess(t('auctionRoom.advance.withdrawn'));
  }

  return (
    <ConfirmSheet
      visible
      title={t('auctionRoom.advance.withdrawTitle')}
      message={t('auctionRoom.advance.withdrawMessage')}
      confirmLabel={t('auctionRoom.advance.withdraw')}
      confirmVariant="danger"
      busy={withdrawal.isPending}
      error={withdrawal.error}
      onConfirm={() => withdrawal.mutate({ path: { auctionId } }, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}

export function AdvanceBidActions({ auction }: { auction: Auction }) {
  const { t } = useTranslation();
  const blocker = useActionBlocker('bid');
  const [openSheet, setOpenSheet] = useState<'edit' | 'withdraw' | null>(null);
  const hasAdvanceBid = auction.advanceBid !== null;
  const hint = t(hasAdvanceBid ? 'auctionRoom.advance.changeHint' : 'auctionRoom.advance.setHint');

  function closeSheet() {
    setOpenSheet(null);
  }

  return (
    <>
      <ButtonRow>
        {hasAdvanceBid && (
          <Button
            variant="secondary"
            label={t('auctionRoom.advance.withdraw')}
            disabled={blocker?.reason === 'offline'}
            onPress={() => setOpenSheet('withdraw')}
          />
        )}
        <Button
          variant="accent"
          label={t(hasAdvanceBid ? 'auctionRoom.advance.change' : 'auctionRoom.advance.set')}
          disabled={blocker !== null}
          onPress={() => setOpenSheet('edit')}
        />
      </ButtonRow>
      <Text variant="caption" color="textMuted" align="center">
        {blocker?.message ?? hint}
      </Text>
      {openSheet === 'edit' && <AdvanceBidSheet auction={auction} onClose={closeSheet} />}
      {openSheet === 'withdraw' && <WithdrawalSheet auctionId={auction.id} onClose={closeSheet} />}
    </>
  );
}

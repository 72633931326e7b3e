import { useTranslation } from 'react-i18next';

import { Amount, AmountHeading, DetailRow, Divider, Notice, Stack, SummaryCard } from '../../../ui';
import type { Auction } from '../queries';
import { previewWin } from './preview-win';

interface WinBreakdownProps {
  auction: Auction;
  discountPaise: number;
  payoutLabel: string;
}

export function WinBreakdown({ auction, discountPaise, payoutLabel }: WinBreakdownProps) {
  const { t } = useTranslation();
  const win = previewWin(auction, discountPaise);

  return (
    <>
      <SummaryCard>
        <AmountHeading label={payoutLabel} amountPaise={win.payoutPaise} />
      </SummaryCard>
      <Stack gap="sm">
        <DetailRow
          label={t('auctions.chitValue')}
          value={<Amount amountPaise={auction.chitValuePaise} />}
        />
        <DetailRow
          label={t('auctionRoom.confirm.discount')}
          value={<Amount amountPaise={-discountPaise} />}
        />
        <DetailRow
          label={t('auctionRoom.confirm.gst')}
          value={<Amount amountPaise={-win.gstPaise} />}
        />
        <Divider dashed />
        <DetailRow
          label={t('auctionRoom.confirm.laterInstalments', { count: win.laterInstalmentCount })}
          value={<Amount amountPaise={win.laterInstalmentsPaise} />}
        />
      </Stack>
      <Notice message={t('auctionRoom.confirm.surety')} />
    </>
  );
}

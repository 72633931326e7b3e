import { describeLedgerEntry, formatDate } from '@chit/locales';
import Coins from 'lucide-react-native/icons/coins';
import Gavel from 'lucide-react-native/icons/gavel';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../session';
import {
  Amount,
  Chip,
  ListRow,
  PaymentStateChip,
  Stack,
  Text,
  useIsRowWidthLimited,
} from '../../ui';
import type { LedgerEntry } from './queries';

const APPEARANCE_BY_TYPE = {
  Instalment: { icon: IndianRupee, tone: 'primary' },
  Dividend: { icon: Coins, tone: 'warning' },
  Discount: { icon: Gavel, tone: 'neutral' },
  Prize: { icon: Trophy, tone: 'accent' },
  Refund: { icon: Landmark, tone: 'info' },
  Fee: { icon: Percent, tone: 'neutral' },
} as const;
const CORRECTION_APPEARANCE = { icon: Undo2, tone: 'danger' } as const;

export function EntryRow({ entry, onPress }: { entry: LedgerEntry; onPress: () => void }) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const isWidthLimited = useIsRowWidthLimited();
  const { type, amountPaise, isCorrection, isReversed } = entry;

  return (
    <ListRow
      {...(isCorrection ? CORRECTION_APPEARANCE : APPEARANCE_BY_TYPE[type])}
      title={t(`ui.ledgerEntryType.${type}`)}
      subtitle={`${entry.planName} · ${describeLedgerEntry(t, entry)}`}
      trailing={
        <Stack align={isWidthLimited ? 'start' : 'end'}>
          <Amount
            signed
            amountPaise={amountPaise}
            color={amountPaise > 0 && !isReversed ? 'success' : 'text'}
          />
          <Text variant="caption" color="textMuted">
            {formatDate(entry.postedAt, language)}
          </Text>
        </Stack>
      }
      onPress={onPress}
    >
      {isCorrection ? (
        <Chip tone="danger" label={t('ledger.correction')} />
      ) : (
        isReversed && <PaymentStateChip state="Reversed" />
      )}
    </ListRow>
  );
}

import { formatMaskedAccount } from '@chit/domain';
import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { Avatar, Chip, ListRow, Row } from '../../../ui';
import { QueueScreen } from '../../queues/QueueScreen';
import { useQueueFilter } from '../../queues/use-queue-filter';
import { WaitingTimeChip } from '../../queues/WaitingTimeChip';
import { useBankAccountQueue, type QueuedBankAccount } from '../queries';

export function BankAccountQueueScreen() {
  const { t } = useTranslation();
  const { filter, filterProps } = useQueueFilter({
    illustration: 'inbox',
    title: t('bankAccounts.queue.emptyTitle'),
    message: t('bankAccounts.queue.emptyMessage'),
  });
  const query = useBankAccountQueue(filter);

  return (
    <QueueScreen
      {...filterProps}
      title={t('bankAccounts.queue.title')}
      searchLabel={t('subscribers.searchPeople')}
      description={t('bankAccounts.queue.subtitle')}
      query={query}
      layout="joined"
      getItemKey={({ id }) => id}
      renderItem={(bankAccount) => <QueueRow bankAccount={bankAccount} />}
    />
  );
}

function QueueRow({ bankAccount }: { bankAccount: QueuedBankAccount }) {
  const { t } = useTranslation();
  const name = bankAccount.userName ?? bankAccount.holderName;

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={formatMaskedAccount(bankAccount)}
      onPress={() => router.push(`/operator/bank-accounts/${bankAccount.userId}`)}
    >
      <Row wrap gap="xs">
        {bankAccount.hasUnpaidPrize && (
          <Chip tone="accent" icon={Trophy} label={t('bankAccounts.queue.prizeWaiting')} />
        )}
        <WaitingTimeChip since={bankAccount.createdAt} />
      </Row>
    </ListRow>
  );
}

import { formatMaskedAccount } from '@chit/domain';
import { translateReason } from '@chit/locales';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../../session';
import { Button, Card, EmptyState, Notice, QueryScreen, RowGroup, Section } from '../../../ui';
import { WaitingTimeChip } from '../../queues/WaitingTimeChip';
import { useSubscriber, type Subscriber } from '../../subscribers/queries';
import { SubscriberLinkRow } from '../../subscribers/SubscriberLinkRow';
import { getBankAccountState } from '../bank-account-state';
import type { BankAccount } from '../queries';
import { BankAccountDetails } from './BankAccountDetails';
import { BankAccountReviewActions } from './BankAccountReviewActions';

export function BankAccountReviewScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useSubscriber(userId);

  function renderActions(subscriber: Subscriber) {
    const { bankAccount } = subscriber;
    if (bankAccount === null || getBankAccountState(bankAccount) !== 'Waiting') return null;
    return (
      <BankAccountReviewActions
        key={bankAccount.id}
        subscriber={subscriber}
        bankAccount={bankAccount}
      />
    );
  }

  return (
    <QueryScreen
      title={t('bankAccounts.title')}
      query={query}
      skeleton={['row', 'heading', 'details']}
      footer={renderActions}
    >
      {(subscriber) => (
        <>
          <RowGroup>
            <SubscriberLinkRow user={subscriber} />
          </RowGroup>
          <ReviewContent subscriber={subscriber} />
        </>
      )}
    </QueryScreen>
  );
}

function ReviewContent({ subscriber }: { subscriber: Subscriber }) {
  const { t } = useTranslation();
  const { bankAccount, name, isImported } = subscriber;
  const canSignIn = !isImported && subscriber.deletedAt === null;
  const openEntryForm = () => router.push(`/operator/bank-accounts/${subscriber.id}/enter`);

  if (bankAccount === null) {
    return (
      <EmptyState
        illustration="branch"
        title={t('bankAccounts.review.missingTitle')}
        message={canSignIn ? t('bankAccounts.review.missingMessage', { name }) : undefined}
        action={
          isImported
            ? { label: t('bankAccounts.form.addTitle'), onPress: openEntryForm }
            : undefined
        }
      />
    );
  }

  const isWaiting = getBankAccountState(bankAccount) === 'Waiting';
  return (
    <>
      <Section
        title={formatMaskedAccount(bankAccount)}
        description={isWaiting ? t('bankAccounts.review.guidance') : undefined}
        trailing={isWaiting && <WaitingTimeChip since={bankAccount.createdAt} />}
      >
        <Card>
          <ReviewNotice bankAccount={bankAccount} userName={name ?? ''} />
          <BankAccountDetails bankAccount={bankAccount} />
        </Card>
      </Section>
      {isImported && (
        <Button
          variant="secondary"
          label={t('bankAccounts.form.changeTitle')}
          onPress={openEntryForm}
        />
      )}
    </>
  );
}

function normalizeName(name: string): string {
  return name.replace(/[\s.]/g, '').toLowerCase();
}

function ReviewNotice({ bankAccount, userName }: { bankAccount: BankAccount; userName: string }) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const { verifiedAt, rejectionReason, holderName } = bankAccount;

  if (verifiedAt !== null) {
    return <Notice tone="success" message={t('bankAccounts.review.verifiedAt', { verifiedAt })} />;
  }
  if (rejectionReason !== null) {
    return (
      <Notice
        tone="danger"
        title={t('bankAccounts.states.Rejected')}
        message={translateReason(rejectionReason, language)}
      />
    );
  }
  if (normalizeName(holderName) === normalizeName(userName)) return null;
  return (
    <Notice tone="warning" message={t('bankAccounts.review.nameDiffers', { name: userName })} />
  );
}

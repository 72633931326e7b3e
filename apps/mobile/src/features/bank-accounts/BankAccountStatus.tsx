import { formatMaskedAccount } from '@chit/domain';
import { formatDate, translateReason } from '@chit/locales';
import Bell from 'lucide-react-native/icons/bell';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../session';
import { Card, Icon, Notice, Row, Stack, StatusTimeline, SummaryCard, Text } from '../../ui';
import { getBankAccountState } from './bank-account-state';
import { BankAccountStateChip } from './BankAccountStateChip';
import type { BankAccount } from './queries';

const CHECK_STEP_STATES = { Waiting: 'current', Verified: 'done', Rejected: 'failed' } as const;

export function BankAccountStatus({ bankAccount }: { bankAccount: BankAccount }) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const { createdAt, verifiedAt, rejectionReason } = bankAccount;
  const state = getBankAccountState(bankAccount);

  return (
    <>
      <SummaryCard gap="lg">
        <Row justify="between" wrap>
          <Icon icon={Landmark} size="xl" color="accent" />
          <BankAccountStateChip bankAccount={bankAccount} />
        </Row>
        <Text variant="title">{formatMaskedAccount(bankAccount)}</Text>
        <Stack>
          <Text weight="semibold">{bankAccount.holderName}</Text>
          <Text
            variant="caption"
            color="textMuted"
          >{`${t('bankAccounts.ifsc')} ${bankAccount.ifsc}`}</Text>
        </Stack>
      </SummaryCard>
      {rejectionReason !== null && (
        <Notice
          tone="danger"
          title={t('bankAccounts.status.rejected')}
          message={translateReason(rejectionReason, language)}
        />
      )}
      <Card>
        <StatusTimeline
          steps={[
            {
              title: t('bankAccounts.status.added'),
              subtitle: formatDate(createdAt, language, 'dateTime'),
              state: 'done',
            },
            {
              title: t('bankAccounts.status.checking'),
              subtitle:
                verifiedAt === null ? undefined : formatDate(verifiedAt, language, 'dateTime'),
              state: CHECK_STEP_STATES[state],
            },
            {
              title: t('bankAccounts.status.ready'),
              state: verifiedAt === null ? 'upcoming' : 'done',
            },
          ]}
        />
      </Card>
      {state === 'Waiting' && <Notice icon={Bell} message={t('kyc.status.Submitted.message')} />}
    </>
  );
}

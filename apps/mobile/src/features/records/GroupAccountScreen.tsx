import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { AmountHeading, Chip, Icon, Notice, QueryScreen, Row, SummaryCard, Text } from '../../ui';
import { CashClaims, CashMovements } from './AccountTables';
import { ExportLinks } from './ExportLinks';
import { useGroupAccount, type GroupAccount } from './queries';

export function GroupAccountScreen() {
  const { t } = useTranslation();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const query = useGroupAccount(groupId);

  return (
    <QueryScreen
      query={query}
      title={t('groups.account.title')}
      subtitle={query.data?.groupCode}
      skeleton={['summary', 'heading', 'details', 'heading', 'details']}
    >
      {(account) => (
        <>
          <CashCard account={account} />
          {account.cashHeldPaise < 0 && (
            <Notice tone="warning" message={t('records.account.overdrawn')} />
          )}
          <CashMovements account={account} />
          <CashClaims account={account} />
          <ExportLinks groupId={groupId} groupCode={account.groupCode} />
        </>
      )}
    </QueryScreen>
  );
}

function CashCard({ account: { cashHeldPaise, totalClaimsPaise } }: { account: GroupAccount }) {
  const { t } = useTranslation();
  const differencePaise = Math.abs(cashHeldPaise - totalClaimsPaise);

  return (
    <SummaryCard gap="sm">
      <AmountHeading label={t('records.account.cashHeld')} amountPaise={cashHeldPaise} />
      <Row>
        {differencePaise === 0 ? (
          <>
            <Icon icon={CircleCheck} size="sm" color="success" />
            <Text variant="caption" weight="semibold" color="success">
              {t('records.account.balanced')}
            </Text>
          </>
        ) : (
          <Chip
            tone="danger"
            icon={TriangleAlert}
            label={t('records.account.unbalanced', { differencePaise })}
          />
        )}
      </Row>
    </SummaryCard>
  );
}

import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';

import type { ResponseBody } from '../../api';
import { ListRow, Notice, QueryScreen, RowGroup } from '../../ui';
import { ExportLinks } from './ExportLinks';
import { useLedgerCheck } from './queries';

export function RecordsScreen() {
  const { t } = useTranslation();
  const query = useLedgerCheck();

  return (
    <QueryScreen
      query={query}
      title={t('records.title')}
      skeleton={['notice', 'row', 'row', 'heading', 'rows']}
    >
      {({ latestCheck }) => (
        <>
          <LedgerCheckNotice latestCheck={latestCheck} />
          <RowGroup>
            <ListRow
              icon={Scale}
              tone="info"
              title={t('groups.account.title')}
              subtitle={t('groups.account.description')}
              onPress={() => router.push('/operator/records/accounts')}
            />
            <ListRow
              icon={ScrollText}
              tone="warning"
              title={t('records.audit.title')}
              subtitle={t('records.audit.hint')}
              onPress={() => router.push('/operator/audit-log')}
            />
          </RowGroup>
          <ExportLinks />
        </>
      )}
    </QueryScreen>
  );
}

function LedgerCheckNotice({ latestCheck }: ResponseBody<'get', '/operator/ledger-check'>) {
  const { t } = useTranslation();
  if (latestCheck === null) return <Notice message={t('records.ledgerCheck.pending')} />;

  if (latestCheck.violationCount > 0) {
    return (
      <Notice
        tone="danger"
        title={t('alertMessages.ledgerCheckFailed.title')}
        message={t('alertMessages.ledgerCheckFailed.body')}
      />
    );
  }
  return (
    <Notice
      tone="success"
      title={t('records.ledgerCheck.passed')}
      message={t('records.ledgerCheck.checkedAt', { checkedAt: latestCheck.checkedAt })}
    />
  );
}

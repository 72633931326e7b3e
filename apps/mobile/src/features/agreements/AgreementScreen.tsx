import { useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ListRow,
  navigateBack,
  QueryBoundary,
  RowGroup,
  Screen,
  SuccessView,
} from '../../ui';
import { buildCertificateSource } from '../chits';
import { openDocument } from '../documents';
import { AgreementSummary } from './AgreementSummary';
import { useAgreement, type Agreement } from './queries';
import { SigningScreen } from './SigningScreen';

export function AgreementScreen() {
  const { t } = useTranslation();
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  const query = useAgreement(membershipId);

  return (
    <QueryBoundary
      query={query}
      title={t('agreements.title')}
      skeleton={['summary', 'notice', 'page']}
    >
      {(agreement) =>
        agreement.isAgreementDue ? (
          <SigningScreen latestAgreement={agreement} onSigned={query.refetch} />
        ) : (
          <OutcomeScreen agreement={agreement} />
        )
      }
    </QueryBoundary>
  );
}

/** The agreement is signed, or its chit ended before she signed. */
function OutcomeScreen({ agreement }: { agreement: Agreement }) {
  const { t } = useTranslation();

  return (
    <Screen
      title={t('agreements.title')}
      subtitle={t('chits.groupTicket', agreement)}
      footer={<Button label={t('ui.actions.done')} onPress={navigateBack} />}
    >
      {agreement.signedAt === null ? (
        <EmptyState illustration="ledger" title={t('agreements.ended')} />
      ) : (
        <>
          <SuccessView
            title={t('agreements.signed.title')}
            message={t('agreements.signed.message', agreement)}
          />
          <AgreementSummary agreement={agreement} />
          <RowGroup>
            <ListRow
              icon={FileText}
              title={t('agreements.signed.view')}
              subtitle={t('documents.upload.kinds.pdf')}
              onPress={() => openDocument(buildCertificateSource(t, agreement, 'Agreement'))}
            />
          </RowGroup>
        </>
      )}
    </Screen>
  );
}

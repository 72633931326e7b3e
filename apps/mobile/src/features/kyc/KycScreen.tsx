import { useTranslation } from 'react-i18next';

import { QueryBoundary, Screen, Skeleton, StaleDataNotice } from '../../ui';
import { createDraft } from './flow/kyc-draft';
import { KycFlow } from './flow/KycFlow';
import { useStoredDraft } from './flow/use-stored-draft';
import { KycIntroduction } from './KycIntroduction';
import { KycNextAction } from './KycNextAction';
import { KycStatus } from './KycStatus';
import { useOwnKyc, type OwnKyc } from './queries';

const SKELETON = ['status', 'rows'] as const;

export function KycScreen() {
  const { t } = useTranslation();
  const query = useOwnKyc();

  return (
    <QueryBoundary title={t('kyc.title')} query={query} skeleton={SKELETON}>
      {/* The key ends the flow as soon as the server has a new submission. */}
      {(kyc) => <DraftOrStatus key={kyc.submission?.id} kyc={kyc} query={query} />}
    </QueryBoundary>
  );
}

function DraftOrStatus({ kyc, query }: { kyc: OwnKyc; query: ReturnType<typeof useOwnKyc> }) {
  const { t } = useTranslation();
  const { kycState, submission } = kyc;
  const { draft, setDraft, isRestoring } = useStoredDraft(submission?.id ?? null);

  if (isRestoring) {
    return (
      <Screen title={t('kyc.title')}>
        <Skeleton shapes={SKELETON} />
      </Screen>
    );
  }
  if (draft !== null) return <KycFlow draft={draft} onChange={setDraft} />;

  return (
    <Screen
      title={t('kyc.title')}
      onRefresh={query.refetch}
      footer={
        <KycNextAction kycState={kycState} onStart={() => setDraft(createDraft(submission))} />
      }
    >
      <StaleDataNotice query={query} />
      {kycState === 'None' ? <KycIntroduction /> : <KycStatus {...kyc} kycState={kycState} />}
    </Screen>
  );
}

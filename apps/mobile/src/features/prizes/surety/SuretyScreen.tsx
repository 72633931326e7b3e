import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryBoundary, Screen, Skeleton, type QueryState } from '../../../ui';
import { useOperatorPrize, useOwnPrize, type Prize } from '../queries';
import { SuretyForm } from './SuretyForm';
import { SuretyStatus } from './SuretyStatus';
import { useSuretyDraft } from './use-surety-draft';

const SKELETON = ['summary', 'heading', 'rows'] as const;

interface SuretyBoundaryProps {
  title: string;
  query: QueryState<Prize>;
}

export function SuretyScreen() {
  const { t } = useTranslation();
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  const query = useOwnPrize(membershipId);
  return <SuretyBoundary title={t('prizes.surety.give')} query={query} />;
}

/** The same form, for surety that a subscriber brings to the branch. */
export function EnterSuretyScreen() {
  const { t } = useTranslation();
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  const query = useOperatorPrize(membershipId);
  return <SuretyBoundary title={t('prizes.surety.enter')} query={query} />;
}

function SuretyBoundary(props: SuretyBoundaryProps) {
  return (
    <QueryBoundary {...props} skeleton={SKELETON}>
      {/* Each new surety ends the form, so that a resubmission has a new idempotency key. */}
      {(prize) => <FormOrStatus key={prize.surety?.id} {...props} prize={prize} />}
    </QueryBoundary>
  );
}

function FormOrStatus({ title, query, prize }: SuretyBoundaryProps & { prize: Prize }) {
  const { t } = useTranslation();
  const draft = useSuretyDraft(prize);
  const header = { title, subtitle: t('chits.groupTicket', prize) };

  if (prize.stage === 'SuretyNeeded' && !draft.isRestoring) {
    return <SuretyForm {...header} prize={prize} query={query} draft={draft} />;
  }
  return (
    <Screen {...header}>
      {draft.isRestoring ? <Skeleton shapes={SKELETON} /> : <SuretyStatus prize={prize} />}
    </Screen>
  );
}

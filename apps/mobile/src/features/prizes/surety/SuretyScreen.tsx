import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryBoundary, type QueryState } from '../../../ui';
import { useOperatorPrize, useOwnPrize, type Prize } from '../queries';
import { SuretyForm } from './SuretyForm';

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

function SuretyBoundary({ title, query }: { title: string; query: QueryState<Prize> }) {
  return (
    <QueryBoundary title={title} query={query} skeleton={['summary', 'heading', 'rows']}>
      {(prize) => <SuretyForm title={title} prize={prize} query={query} />}
    </QueryBoundary>
  );
}

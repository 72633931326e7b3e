import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Mail from 'lucide-react-native/icons/mail';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import { Button, ButtonRow, IconButton, Notice, QueryScreen } from '../../ui';
import { useBranchControls } from '../queues/use-branch-controls';
import { CollectionCard } from './CollectionCard';
import { ManageSection } from './ManageSection';
import { useOperatorHome, type OperatorHome } from './queries';
import { NextStepButton, SetupChecklist } from './SetupChecklist';
import { TodaysAuctions } from './TodaysAuctions';
import { useStoredBranch } from './use-stored-branch';
import { EmptyQueues, WaitingQueues } from './WorkQueues';

export function OperatorHomeScreen() {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const { branch, selectBranch, isRestoring } = useStoredBranch();
  const query = useOperatorHome(branch, { enabled: !isRestoring });
  const { branchName, branchButton, branchField } = useBranchControls(
    query.data?.branchId ?? undefined,
    selectBranch,
  );

  return (
    <QueryScreen
      query={query}
      title={t('settings.more.branchDesk')}
      subtitle={query.data && (branchName ?? t('operatorHome.today', { today: query.data.today }))}
      headerRight={
        <>
          {query.data && branchButton}
          <IconButton
            icon={Search}
            label={t('ui.actions.search')}
            onPress={() => router.push('/operator/subscribers')}
          />
        </>
      }
      skeleton={['summary', 'heading', 'rows', 'heading', 'row']}
      footer={({ setup }) =>
        isSetupComplete(setup) ? <PaymentButtons /> : <NextStepButton setup={setup} />
      }
    >
      {(home) => (
        <>
          {branchField}
          {isSetupComplete(home.setup) ? (
            <CollectionCard home={home} />
          ) : (
            <SetupChecklist setup={home.setup} />
          )}
          <TodaysWork home={home} />
          <ManageSection branchId={home.branchId}>
            {isSetupComplete(home.setup) && !home.setup.hasSecondOperator && (
              <Notice
                tone="warning"
                message={t('operators.secondNeeded')}
                onPress={() => router.push('/operator/operators')}
              />
            )}
            {email === null && (
              <Notice
                icon={Mail}
                title={t('operatorHome.email.title')}
                message={t('operatorHome.email.message')}
                onPress={() => router.push('/settings/account')}
              />
            )}
          </ManageSection>
          {home.setup.hasGroup && <EmptyQueues home={home} />}
        </>
      )}
    </QueryScreen>
  );
}

/** A group implies a branch and a plan. A missing second operator only causes a reminder. */
function isSetupComplete({ hasCompany, hasGroup }: OperatorHome['setup']): boolean {
  return hasCompany && hasGroup;
}

/** A Live auction lasts only minutes, so it comes before the queues. */
function TodaysWork({ home }: { home: OperatorHome }) {
  const hasLiveAuction = home.auctions.some(({ state }) => state === 'Live');
  const auctions = <TodaysAuctions home={home} />;

  return (
    <>
      {hasLiveAuction && auctions}
      <WaitingQueues home={home} />
      {!hasLiveAuction && home.setup.hasGroup && auctions}
    </>
  );
}

function PaymentButtons() {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        compact
        icon={IndianRupee}
        label={t('operatorPayments.counter.title')}
        onPress={() => router.push('/operator/record-payment')}
      />
      <Button
        compact
        icon={FileUp}
        label={t('operatorHome.matchStatement')}
        onPress={() => router.push('/operator/statement-import')}
      />
    </ButtonRow>
  );
}

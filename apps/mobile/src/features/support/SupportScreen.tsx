import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { Notice, QueryView, RowGroup, Screen } from '../../ui';
import { BranchesRow } from '../settings/BranchesRow';
import { ServiceRequestsRow } from '../settings/ServiceRequestsRow';
import { ContactCard } from './ContactCard';
import { useSupportContact } from './queries';
import { QuestionList } from './QuestionList';

/** The questions are in the app's bundle, so they are readable in every state of the query. */
export function SupportScreen() {
  const { t } = useTranslation();
  const query = useSupportContact();

  return (
    <Screen title={t('settings.more.support')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={['summary']}>
        {({ company }) => company && <ContactCard company={company} />}
      </QueryView>
      <Notice icon={ShieldAlert} message={t('support.fraudWarning')} />
      <QuestionList />
      <RowGroup>
        <BranchesRow />
        <ServiceRequestsRow />
      </RowGroup>
    </Screen>
  );
}

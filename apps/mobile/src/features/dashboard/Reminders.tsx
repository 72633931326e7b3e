import { describeAlert } from '@chit/locales';
import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../ui';
import { useOpenAlert } from '../alerts';
import { AgreementReminder } from '../chits';
import type { Dashboard } from './queries';

interface RemindersProps {
  dashboard: Dashboard;
  /** True where the screen shows each held ticket in a card, which its alert would repeat. */
  omitsHolds?: boolean;
}

/** Omits a hold's request to pay once that payment is sent, so that it is not paid twice. */
function listAlerts({ enrolmentAlerts, pendingPayments }: Dashboard, omitsHolds: boolean) {
  const omittedPaths = pendingPayments
    .filter(({ state }) => omitsHolds || state === 'Pending')
    .map(({ id }) => `/payments/${id}`);
  return enrolmentAlerts.filter(({ path }) => !omittedPaths.includes(path));
}

export function Reminders({ dashboard, omitsHolds = false }: RemindersProps) {
  const { t } = useTranslation();

  function describeChit(chit: Dashboard['chitsAwaitingAgreement'][number]): string {
    return `${chit.planName} · ${t('chits.groupTicket', chit)}`;
  }

  return (
    <RowGroup>
      {dashboard.chitsAwaitingSurety.map((chit) => (
        <ListRow
          key={chit.membershipId}
          icon={Trophy}
          tone="warning"
          title={t('dashboard.suretyPending')}
          subtitle={describeChit(chit)}
          onPress={() => router.push(`/chits/${chit.membershipId}`)}
        />
      ))}
      {dashboard.chitsAwaitingAgreement.map((chit) => (
        <AgreementReminder
          key={chit.membershipId}
          membershipId={chit.membershipId}
          subtitle={describeChit(chit)}
        />
      ))}
      {listAlerts(dashboard, omitsHolds).map((alert) => (
        <EnrolmentAlertRow key={alert.id} alert={alert} />
      ))}
    </RowGroup>
  );
}

function EnrolmentAlertRow({ alert }: { alert: Dashboard['enrolmentAlerts'][number] }) {
  const { t } = useTranslation();
  const openAlert = useOpenAlert();
  const { title, body } = describeAlert(t, alert);

  return (
    <ListRow
      icon={Ticket}
      tone="info"
      title={title}
      subtitle={body}
      onPress={() => openAlert(alert.path, alert.id)}
    />
  );
}

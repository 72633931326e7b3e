import { useTranslation } from 'react-i18next';

import {
  ConfirmSheet,
  ListRow,
  Notice,
  RowGroup,
  TicketBadge,
  useConflictDetection,
  useToast,
} from '../../ui';
import { useSendRemovalNotice, type Defaulter } from './queries';

export function NoticeSheet({ defaulter, onClose }: { defaulter: Defaulter; onClose: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const command = useSendRemovalNotice();
  const { membershipId, overduePaise } = defaulter;
  useConflictDetection(defaulter.stage, command, onClose);

  function reportSuccess() {
    onClose();
    toast.showSuccess(t('defaulters.stage.NoticeRunning'));
  }

  return (
    <ConfirmSheet
      visible
      title={t('chits.notices.removalTitle')}
      amount={{ label: t('ui.instalmentState.Overdue'), amountPaise: overduePaise }}
      message={t('defaulters.notice.effect')}
      confirmLabel={t('defaulters.notice.send')}
      busy={command.isPending}
      error={command.error}
      onConfirm={() => command.mutate({ path: { membershipId } }, { onSuccess: reportSuccess })}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          leading={<TicketBadge ticketNumber={defaulter.ticketNumber} />}
          title={defaulter.userName ?? ''}
          subtitle={defaulter.groupCode}
        />
      </RowGroup>
      <Notice message={t('defaulters.notice.delivery')} />
    </ConfirmSheet>
  );
}

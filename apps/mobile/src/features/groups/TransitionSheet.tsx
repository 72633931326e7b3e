import { useTranslation } from 'react-i18next';

import { ConfirmSheet, useConflictDetection, useToast } from '../../ui';
import { GroupTerms } from './GroupTerms';
import { useGroupTransition, type Group, type GroupTransition } from './queries';

interface TransitionSheetProps {
  group: Group;
  transition: GroupTransition;
  onClose: () => void;
}

export function TransitionSheet({ group, transition, onClose }: TransitionSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const command = useGroupTransition(transition);
  useConflictDetection(group.status, command, onClose);

  function reportSuccess() {
    onClose();
    toast.showSuccess(t(`groups.transitions.${transition}.done`));
  }

  return (
    <ConfirmSheet
      visible
      title={t(`groups.transitions.${transition}.question`, { groupCode: group.code })}
      message={t(`groups.transitions.${transition}.effect`)}
      confirmLabel={t(`groups.transitions.${transition}.action`)}
      busy={command.isPending}
      error={command.error}
      onConfirm={() =>
        command.mutate({ path: { groupId: group.id } }, { onSuccess: reportSuccess })
      }
      onClose={onClose}
    >
      {transition === 'open' && <GroupTerms group={group} />}
    </ConfirmSheet>
  );
}

import type { PlanTerms } from '@chit/domain';
import { formatPercent } from '@chit/locales';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api';
import {
  Amount,
  Button,
  ErrorNotice,
  navigateBack,
  Screen,
  Stack,
  Stat,
  SummaryCard,
  Text,
  useDiscardGuard,
  useToast,
} from '../../ui';
import { InstalmentStats } from '../plans/InstalmentStats';
import { GroupFields } from './GroupFields';
import { useCreateGroup, useUpdateGroup, type Group } from './queries';
import { useGroupForm } from './use-group-form';

interface GroupEditorProps {
  plan: PlanTerms & { id: string; name: string };
  /** Omit it to create a group of `plan`. */
  group?: Group;
}

export function GroupEditor({ plan, group }: GroupEditorProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const toast = useToast();
  const createGroup = useCreateGroup();
  const updateGroup = useUpdateGroup();
  const { control, handleSubmit, formState, setError } = useGroupForm(plan, group);
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);
  const command = group ? updateGroup : createGroup;

  const callbacks = {
    onSuccess({ id }: { id: string }) {
      allowLeaving();
      toast.showSuccess(t('groups.editor.saved'));
      if (group) navigateBack();
      else router.replace(`/operator/groups/${id}`);
    },
    onError(error: Error) {
      if (!hasErrorCode(error, 'GROUP_CODE_TAKEN')) return;
      setError('code', { message: t('errors.GROUP_CODE_TAKEN') }, { shouldFocus: true });
    },
  };

  const saveGroup = handleSubmit((body) => {
    if (group) updateGroup.mutate({ path: { groupId: group.id }, body }, callbacks);
    else createGroup.mutate({ body: { ...body, planId: plan.id } }, callbacks);
  });

  return (
    <Screen
      title={t(group ? 'groups.editGroup' : 'groups.newGroup')}
      gap="lg"
      footer={
        <>
          {!hasErrorCode(command.error, 'GROUP_CODE_TAKEN') && (
            <ErrorNotice error={command.error} />
          )}
          <Button
            label={t('ui.actions.save')}
            requiresConnection
            busy={command.isPending}
            onPress={saveGroup}
          />
        </>
      }
    >
      <SummaryCard gap="sm">
        <Stack>
          <Text variant="caption" color="textMuted">
            {plan.name}
          </Text>
          <Amount variant="headline" amountPaise={plan.chitValuePaise} />
        </Stack>
        <InstalmentStats terms={plan}>
          <Stat
            label={t('plans.terms.commission')}
            value={formatPercent(plan.commissionBasisPoints)}
          />
        </InstalmentStats>
      </SummaryCard>
      <GroupFields control={control} isFrozen={group !== undefined && group.status !== 'Draft'} />
      {discardSheet}
    </Screen>
  );
}

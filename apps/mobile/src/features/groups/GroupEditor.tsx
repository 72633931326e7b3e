import type { PlanTerms } from '@chit/domain';
import { formatPercent } from '@chit/locales';
import Lock from 'lucide-react-native/icons/lock';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api';
import {
  Amount,
  EditorScreen,
  FieldSection,
  Notice,
  Stack,
  Stat,
  SummaryCard,
  Text,
  useFormExit,
} from '../../ui';
import { InstalmentStats } from '../plans/InstalmentStats';
import { GroupIdentityFields, GroupTermFields } from './GroupFields';
import { useCreateGroup, useUpdateGroup, type Group } from './queries';
import { useGroupForm } from './use-group-form';

interface GroupEditorProps {
  plan: PlanTerms & { id: string; name: string };
  /** Omit it to create a group of `plan`. */
  group?: Group;
}

export function GroupEditor({ plan, group }: GroupEditorProps) {
  const { t } = useTranslation();
  const createGroup = useCreateGroup();
  const updateGroup = useUpdateGroup();
  const form = useGroupForm(plan, group);
  const { handleSubmit, formState, setError } = form;
  const { discardSheet, closeForm } = useFormExit(formState.isDirty);
  const { isPending, error: saveError } = group ? updateGroup : createGroup;
  const isShownInField = hasErrorCode(saveError, 'GROUP_CODE_TAKEN');
  const isFrozen = group !== undefined && group.status !== 'Draft';

  const callbacks = {
    onSuccess({ id }: { id: string }) {
      closeForm(t('groups.editor.saved'), group ? undefined : `/operator/groups/${id}`);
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
    <EditorScreen
      title={t(group ? 'groups.editGroup' : 'groups.newGroup')}
      command={{ isPending, error: isShownInField ? null : saveError }}
      onSave={saveGroup}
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
      <FormProvider {...form}>
        <FieldSection title={t('groups.group')}>
          <GroupIdentityFields
            registrationHint={isFrozen ? undefined : t('groups.editor.registrationHint')}
          />
        </FieldSection>
        <FieldSection title={t('groups.terms.title')}>
          {isFrozen && <Notice icon={Lock} message={t('errors.GROUP_TERMS_FROZEN')} />}
          <GroupTermFields startDateHint={t('groups.editor.startDateHint')} readOnly={isFrozen} />
        </FieldSection>
      </FormProvider>
      {discardSheet}
    </EditorScreen>
  );
}

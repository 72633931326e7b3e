import { getMonthRange, hasDateRange, type ExportType } from '@chit/domain';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../api';
import { useIsOnline } from '../../device';
import { Button, ButtonRow, ErrorNotice, FieldSection, IntroductionCard, Screen } from '../../ui';
import { BranchFilter } from '../branches/BranchFilter';
import { GroupFilter, type GroupChoice } from '../groups/GroupFilter';
import { EXPORT_ICONS } from './export-icons';
import { useExportRecords, type ExportDestination } from './queries';
import { RangeFields } from './RangeFields';
import { useRangeForm } from './use-range-form';

interface ExportFormProps {
  exportType: ExportType;
  initialGroup: GroupChoice | undefined;
}

export function ExportForm({ exportType, initialGroup }: ExportFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const isOnline = useIsOnline();
  const exportRecords = useExportRecords();
  const [branchId, setBranchId] = useState<string>();
  const [group, setGroup] = useState(initialGroup);
  const form = useRangeForm(
    hasDateRange(exportType) ? getMonthRange(today) : { fromDate: today, toDate: today },
  );

  function selectBranch(selectedBranchId: string | undefined) {
    setBranchId(selectedBranchId);
    setGroup(undefined);
  }

  function getButtonProps(destination: ExportDestination) {
    const isBusy = exportRecords.isPending && exportRecords.variables.destination === destination;
    return {
      busy: isBusy,
      disabled: !isOnline || (exportRecords.isPending && !isBusy),
      onPress: form.handleSubmit((range) =>
        exportRecords.mutate({ exportType, range, branchId, group, destination }),
      ),
    };
  }

  const footer = (
    <>
      <ErrorNotice error={exportRecords.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Download}
          label={t('documents.saveToPhone')}
          {...getButtonProps('directory')}
        />
        <Button
          icon={Share2}
          label={t('ui.actions.share')}
          requiresConnection
          {...getButtonProps('shareSheet')}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen title={t(`records.exports.${exportType}.title`)} footer={footer}>
      <IntroductionCard
        icon={EXPORT_ICONS[exportType]}
        title={t(`records.exports.${exportType}.hint`)}
        message={t('records.exports.limits')}
      />
      <FieldSection title={t('records.exports.scope')}>
        <BranchFilter branchId={branchId} onChange={selectBranch} />
        <GroupFilter branchId={branchId} group={group} onChange={setGroup} />
      </FieldSection>
      {hasDateRange(exportType) && <RangeFields form={form} today={today} />}
    </Screen>
  );
}

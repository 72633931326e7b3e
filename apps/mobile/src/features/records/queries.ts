import type { DateRange, ExportType } from '@chit/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi, useApiQuery, type ResponseBody } from '../../api';
import { useDevice } from '../../device';
import { useToast } from '../../ui';
import type { GroupChoice } from '../groups/GroupFilter';

export type GroupAccount = ResponseBody<'get', '/operator/groups/{groupId}/account'>;
export type ExportDestination = 'shareSheet' | 'directory';

interface ExportRequest {
  exportType: ExportType;
  range: DateRange;
  branchId: string | undefined;
  /** Takes precedence over `branchId`. */
  group: GroupChoice | undefined;
  destination: ExportDestination;
}

export function useGroupAccount(groupId: string) {
  return useApiQuery('/operator/groups/{groupId}/account', { path: { groupId } });
}

export function useLedgerCheck() {
  return useApiQuery('/operator/ledger-check');
}

function buildExportPath({ exportType, range, branchId, group }: ExportRequest): string {
  const path = `/operator/exports/${exportType}?fromDate=${range.fromDate}&toDate=${range.toDate}`;
  if (group !== undefined) return `${path}&groupId=${group.id}`;
  return branchId === undefined ? path : `${path}&branchId=${branchId}`;
}

function buildFileName({ exportType, range, group }: ExportRequest): string {
  const dates = range.fromDate === range.toDate ? [range.toDate] : [range.fromDate, range.toDate];
  return `${[exportType, group?.code, ...dates].filter(Boolean).join('_')}.csv`;
}

export function useExportRecords() {
  const { t } = useTranslation();
  const api = useApi();
  const { files } = useDevice();
  const toast = useToast();

  return useMutation({
    async mutationFn(request: ExportRequest) {
      const file = await api.downloadFile(buildExportPath(request), buildFileName(request));
      if (request.destination === 'shareSheet') await files.shareFile(file);
      else if ((await files.exportFile(file)) === 'saved') toast.showSuccess(t('documents.saved'));
    },
  });
}

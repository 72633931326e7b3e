import { useCommand, usePagedQuery, type RequestBody, type ResponseBody } from '../../api';
import type { QueueFilter } from '../queues/use-queue-filter';

type Preview = ResponseBody<'post', '/operator/group-imports/preview'>;
export type PreviewGroup = NonNullable<Preview['group']>;
export type SheetProblems = NonNullable<Preview['problems']>;
export type GroupImportInput = RequestBody<'post', '/operator/group-imports'>;
export type ImportTerms = GroupImportInput['terms'];

/** A command, because a query would parse the sheet again on every invalidation. */
export function usePreviewImport() {
  return useCommand('post', '/operator/group-imports/preview', { refetchesOnSuccess: false });
}

export function useImportGroup() {
  return useCommand('post', '/operator/group-imports');
}

export function useMatchQueue(query: QueueFilter) {
  return usePagedQuery('/operator/imported-holders', { query }, { keepsPreviousData: true });
}

export function useMatchHolder() {
  return useCommand('post', '/operator/imported-holders/{userId}/match');
}

export function useDismissMatch() {
  return useCommand('post', '/operator/imported-holders/{userId}/dismiss');
}

export function useCorrectHolderPhone() {
  return useCommand('put', '/operator/imported-holders/{userId}/phone');
}

import type { GroupStatus } from '@chit/domain';

import {
  useApiQuery,
  useCommand,
  usePagedQuery,
  type ResponseBody,
  type ResponseItem,
} from '../../api';
import type { QueueFilter } from '../queues/use-queue-filter';

export type GroupSummary = ResponseItem<'/operator/groups'>;
export type Group = ResponseBody<'get', '/operator/groups/{groupId}'>;
export type RosterEntry = Group['roster'][number];
export type Ticket = ResponseBody<'get', '/operator/memberships/{membershipId}'>;
export type GroupTransition = 'open' | 'start' | 'close';

export function useGroups(query: QueueFilter & { status?: GroupStatus }) {
  return usePagedQuery('/operator/groups', { query }, { keepsPreviousData: true });
}

export function useGroup(groupId: string) {
  return useApiQuery('/operator/groups/{groupId}', { path: { groupId } });
}

export function useTicket(membershipId: string) {
  return useApiQuery('/operator/memberships/{membershipId}', { path: { membershipId } });
}

export function useCreateGroup() {
  return useCommand('post', '/operator/groups');
}

export function useUpdateGroup() {
  return useCommand('put', '/operator/groups/{groupId}');
}

export function useGroupTransition(transition: GroupTransition) {
  return useCommand('post', `/operator/groups/{groupId}/${transition}`);
}

export function useCancelGroup() {
  return useCommand('post', '/operator/groups/{groupId}/cancel');
}

export function useIssueGroupCertificate() {
  return useCommand('post', '/operator/groups/{groupId}/certificates');
}

export function useIssueMembershipCertificate() {
  return useCommand('post', '/operator/memberships/{membershipId}/certificates');
}

export function useReleasePledge() {
  return useCommand('post', '/operator/memberships/{membershipId}/release-pledge');
}

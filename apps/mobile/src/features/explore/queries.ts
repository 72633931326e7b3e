import type { PlanTag } from '@chit/domain';

import { useApiQuery, usePagedQuery, type ResponseBody, type ResponseItem } from '../../api';

export type Offer = ResponseItem<'/explore/groups'>;
export type OfferDetail = ResponseBody<'get', '/explore/groups/{groupId}'>;
export type Vacancy = ResponseItem<'/explore/vacancies'>;
export type ValueRange = [minimumValuePaise: number, maximumValuePaise: number];

export function useOffers(tag: PlanTag, [minimumValuePaise, maximumValuePaise]: ValueRange) {
  return usePagedQuery('/explore/groups', { query: { tag, minimumValuePaise, maximumValuePaise } });
}

export function useOffer(groupId: string) {
  return useApiQuery('/explore/groups/{groupId}', { path: { groupId } });
}

export function useVacancies() {
  return usePagedQuery('/explore/vacancies');
}

export function useVacancyCount() {
  return useApiQuery('/explore/vacancy-count');
}

import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { PageQuery } from '../../http/pagination.ts';
import { GroupParameters } from '../../http/schemas.ts';
import { countVacantTickets, getOffer, listOpenOffers, listVacancies } from './queries.ts';
import { OfferDetail, OfferListQuery, OfferPage, VacancyCount, VacancyPage } from './schemas.ts';

export function registerExploreRoutes(app: App, context: Context): void {
  app.get(
    '/explore/groups',
    {
      config: { access: 'signedIn' },
      schema: { querystring: OfferListQuery, response: { 200: OfferPage } },
    },
    ({ query }) => listOpenOffers(context, query),
  );

  app.get(
    '/explore/groups/:groupId',
    {
      config: { access: 'signedIn' },
      schema: { params: GroupParameters, response: { 200: OfferDetail } },
    },
    ({ params }) => getOffer(context, params.groupId),
  );

  app.get(
    '/explore/vacancies',
    {
      config: { access: 'signedIn' },
      schema: { querystring: PageQuery, response: { 200: VacancyPage } },
    },
    ({ query }) => listVacancies(context, query),
  );

  app.get(
    '/explore/vacancy-count',
    { config: { access: 'signedIn' }, schema: { response: { 200: VacancyCount } } },
    () => countVacantTickets(context),
  );
}

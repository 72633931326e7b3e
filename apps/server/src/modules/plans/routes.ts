import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { IdResponse } from '../../http/schemas.ts';
import { createPlan, updatePlan } from './commands.ts';
import { getPlan, listPlans } from './queries.ts';
import { Plan, PlanInput, PlanListQuery, PlanPage, PlanParameters } from './schemas.ts';

export function registerPlanRoutes(app: App, context: Context): void {
  app.get(
    '/operator/plans',
    {
      config: { access: 'operator' },
      schema: { querystring: PlanListQuery, response: { 200: PlanPage } },
    },
    ({ query }) => listPlans(context, query),
  );

  app.get(
    '/operator/plans/:planId',
    { config: { access: 'operator' }, schema: { params: PlanParameters, response: { 200: Plan } } },
    ({ params }) => getPlan(context, params.planId),
  );

  app.post(
    '/operator/plans',
    { config: { access: 'operator' }, schema: { body: PlanInput, response: { 200: IdResponse } } },
    ({ caller, body }) => createPlan(context, caller, body),
  );

  app.put(
    '/operator/plans/:planId',
    {
      config: { access: 'operator' },
      schema: { params: PlanParameters, body: PlanInput, response: { 200: IdResponse } },
    },
    ({ caller, params, body }) => updatePlan(context, caller, params.planId, body),
  );
}

import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { registerAuthRoutes } from './auth/routes.ts';
import { registerOperatorBankAccountRoutes } from './bank-accounts/operator-routes.ts';
import { registerBankAccountRoutes } from './bank-accounts/routes.ts';
import { registerBranchRoutes } from './branches/routes.ts';
import { registerCertificateRoutes } from './certificates/routes.ts';
import { registerExploreRoutes } from './explore/routes.ts';
import { registerFileRoutes } from './files/routes.ts';
import { registerGroupRoutes } from './groups/routes.ts';
import { registerHealthRoutes } from './health/routes.ts';
import { registerKycRoutes } from './kyc/routes.ts';
import { registerOperatorPaymentRoutes } from './payments/operator-routes.ts';
import { registerPaymentRoutes } from './payments/routes.ts';
import { registerPlanRoutes } from './plans/routes.ts';
import { registerSubscriberRoutes } from './subscribers/routes.ts';
import { registerUserRoutes } from './users/routes.ts';

export function registerRoutes(app: App, context: Context): void {
  registerAuthRoutes(app, context);
  registerBankAccountRoutes(app, context);
  registerBranchRoutes(app, context);
  registerCertificateRoutes(app, context);
  registerExploreRoutes(app, context);
  registerFileRoutes(app, context);
  registerGroupRoutes(app, context);
  registerHealthRoutes(app, context);
  registerKycRoutes(app, context);
  registerOperatorBankAccountRoutes(app, context);
  registerOperatorPaymentRoutes(app, context);
  registerPaymentRoutes(app, context);
  registerPlanRoutes(app, context);
  registerSubscriberRoutes(app, context);
  registerUserRoutes(app, context);
}

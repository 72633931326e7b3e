import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { updateProfile } from './commands.ts';
import { getUser } from './queries.ts';
import { ProfileInput, User } from './schemas.ts';

export function registerUserRoutes(app: App, context: Context): void {
  app.get(
    '/me',
    { config: { access: 'signedIn' }, schema: { response: { 200: User } } },
    ({ caller }) => getUser(context, caller.userId),
  );

  app.patch(
    '/me',
    { config: { access: 'signedIn' }, schema: { body: ProfileInput, response: { 200: User } } },
    ({ caller, body }) => updateProfile(context, caller, body),
  );
}

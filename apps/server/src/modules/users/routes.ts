import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { IdResponse } from '../../http/schemas.ts';
import { updateProfile } from './commands.ts';
import { deleteAccount } from './delete-account.ts';
import { previewDeletion } from './deletion-preview.ts';
import { setNotificationSetting, setUpiAddress } from './preferences.ts';
import { getUser } from './queries.ts';
import {
  DeletionInput,
  DeletionPreview,
  NotificationSettingInput,
  ProfileInput,
  UpiAddressInput,
  User,
} from './schemas.ts';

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

  app.put(
    '/me/upi-address',
    { config: { access: 'signedIn' }, schema: { body: UpiAddressInput, response: { 200: User } } },
    ({ caller, body }) => setUpiAddress(context, caller, body.upiAddress),
  );

  app.patch(
    '/me/notification-settings',
    {
      config: { access: 'signedIn' },
      schema: { body: NotificationSettingInput, response: { 200: User } },
    },
    ({ caller, body }) => setNotificationSetting(context, caller, body),
  );

  app.get(
    '/me/deletion',
    { config: { access: 'signedIn' }, schema: { response: { 200: DeletionPreview } } },
    ({ caller }) => previewDeletion(context, caller.userId),
  );

  app.post(
    '/me/deletion',
    {
      config: { access: 'signedIn' },
      schema: { body: DeletionInput, response: { 200: IdResponse } },
    },
    ({ caller, body }) => deleteAccount(context, caller, body.code),
  );
}

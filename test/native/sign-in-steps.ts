import { screen } from '@testing-library/react-native';

import type { TestServer } from '../server/test-server.ts';
import { t } from './render-app.tsx';
import { confirmSheet, fillField, pressButton } from './user-actions.ts';

export async function submitPhone(phone: string, translate = t) {
  await fillField(translate('auth.signIn.phone'), phone);
  await pressButton(translate('auth.signIn.sendCode'));
}

export async function enterCode(code: string, translate = t) {
  await fillField(translate('auth.code.label'), code);
}

/** Waits until the code form has sent its SMS to `phone`, and types that code. */
export async function enterReceivedCode(server: TestServer, phone: string, translate = t) {
  await screen.findByRole('button', { name: /00:\d\d/ });
  await enterCode(server.codeSender.getLastCode(phone), translate);
}

export async function signIn(server: TestServer, phone: string, translate = t) {
  await submitPhone(phone, translate);
  await enterReceivedCode(server, phone, translate);
}

export async function signOutFromSettings(translate = t) {
  await pressButton(translate('auth.signOut'));
  await confirmSheet();
}

export async function submitProfile({ name, dateOfBirth }: { name: string; dateOfBirth: string }) {
  await fillField(t('auth.profile.name'), name);
  await fillField(t('auth.profile.dateOfBirth'), dateOfBirth);
  await pressButton(t('ui.actions.continue'));
}

export function findHomeTab() {
  return screen.findByRole('tab', { name: t('ui.tabs.home'), selected: true });
}

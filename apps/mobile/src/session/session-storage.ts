import type { Language } from '@chit/domain';
import { resolveLanguage } from '@chit/locales';

import type { ResponseBody } from '../api';
import type { Tokens } from '../api/authenticator';
import type { Device } from '../device';

const TOKENS_KEY = 'session.tokens';
const USER_KEY = 'session.user';

type LanguageKey = 'session.unsavedLanguage' | 'session.previousLanguage';

export type User = ResponseBody<'get', '/me'>;

export interface Session extends Tokens {
  user: User;
}

/** The iOS keychain survives an uninstall and the cache does not, so a session needs both parts. */
export async function loadSession({ secureStorage, cache }: Device): Promise<Session | null> {
  const [tokensJson, userJson] = await Promise.all([
    secureStorage.getItem(TOKENS_KEY),
    cache.getItem(USER_KEY),
  ]);
  if (tokensJson === null || userJson === null) return null;
  return { ...(JSON.parse(tokensJson) as Tokens), user: JSON.parse(userJson) as User };
}

export async function saveSession(device: Device, { user, ...tokens }: Session): Promise<void> {
  await Promise.all([
    device.secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    device.cache.setItem(USER_KEY, JSON.stringify(user)),
  ]);
}

/** Deletes everything that the next user of a shared phone could otherwise see. */
export async function deleteUserData(device: Device): Promise<void> {
  await Promise.all([
    device.secureStorage.removeItem(TOKENS_KEY),
    device.cache.clear(),
    device.files.deleteAllFiles(),
    device.notifications.replaceReminders([]),
    device.notifications.dismissAll(),
  ]);
}

export async function loadLanguage({ cache }: Device, key: LanguageKey): Promise<Language | null> {
  const languageCode = await cache.getItem(key);
  return languageCode === null ? null : resolveLanguage(languageCode);
}

export function saveLanguage(
  { cache }: Device,
  key: LanguageKey,
  language: Language | null,
): Promise<void> {
  return language === null ? cache.removeItem(key) : cache.setItem(key, language);
}

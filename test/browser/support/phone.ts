import type { Language } from '@chit/domain';
import { getTranslator, type Translator } from '@chit/locales';
import type { Page } from '@playwright/test';

import type { Simulation } from '../../../dev/preview/preview-device/simulation.ts';
import { createDeviceSession } from '../../factories/sessions.ts';
import type { TestUser } from '../../factories/users.ts';
import type { TestServer } from '../../server/test-server.ts';
import { controlNetwork, type Network } from './network.ts';
import { BLANK_PAGE_PATH } from './serve-preview.ts';

export interface LaunchOptions {
  /** Without `user`, the app starts signed out. */
  user?: TestUser;
  path?: string;
  /** Also becomes the language of the account of `user`. */
  language?: Language;
  simulation?: Simulation;
  /** The default is the address of the test's `server`. */
  apiUrl?: string;
  /** Runs before the app sends its first request. */
  prepareNetwork?: (network: Network) => Promise<unknown>;
}

export interface AppWindow {
  page: Page;
  network: Network;
  language: Language;
  t: Translator;
}

export type Phone = ReturnType<typeof createPhone>;

export function createPhone(page: Page, server: TestServer) {
  const network = controlNetwork(page);
  let signedInUser: TestUser | undefined;

  async function setAccountLanguage({ userId }: TestUser, language: Language) {
    await server.database.updateTable('users').set({ language }).where('id', '=', userId).execute();
  }

  async function createSessionEntries(user: TestUser, language: Language) {
    await setAccountLanguage(user, language);
    const { user: profile, ...tokens } = await createDeviceSession(server, user);
    return {
      'secure.session.tokens': JSON.stringify(tokens),
      'cache.session.user': JSON.stringify(profile),
    };
  }

  /** Starts the app as a new installation, at the server's time. */
  async function launchApp(options: LaunchOptions = {}): Promise<AppWindow> {
    const { user, path = '/', language = user?.language ?? 'en', simulation } = options;
    signedInUser = user;
    await page.goto(BLANK_PAGE_PATH);

    const storageEntries = {
      'preview.apiUrl': options.apiUrl ?? (await server.listen()),
      'preview.simulation': JSON.stringify({ systemLanguage: language, ...simulation }),
      ...(user && (await createSessionEntries(user, language))),
    };
    await page.evaluate((entries) => {
      localStorage.clear();
      Object.assign(localStorage, entries);
    }, storageEntries);
    await page.clock.setSystemTime(server.clock.getTime());
    await options.prepareNetwork?.(network);

    await page.goto(path);
    return { page, network, language, t: getTranslator(language) };
  }

  /** Closes the app, which drops its held requests, and restores the network and the account. */
  async function closeApp(): Promise<void> {
    await network.setOffline(false);
    await page.goto(BLANK_PAGE_PATH);
    await network.restoreRequests();
    if (signedInUser) await setAccountLanguage(signedInUser, signedInUser.language);
  }

  return { page, launchApp, closeApp };
}

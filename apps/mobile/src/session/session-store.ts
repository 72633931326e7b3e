import type { Language } from '@chit/domain';

import type { TokenStore } from '../api/authenticator';
import type { Device, Unsubscribe } from '../device';
import { createObservable } from '../device/observable';
import type { RevocationQueue } from './revocation-queue';
import {
  deleteUserData,
  loadLanguage,
  loadSession,
  saveLanguage,
  saveSession,
  type Session,
  type User,
} from './session-storage';

export interface SessionState {
  session: Session | null;
  /** A language selected on this phone that the user's account does not have yet. */
  unsavedLanguage: Language | null;
  /** The language at the last sign-out. It is never saved to an existing account. */
  previousLanguage: Language | null;
}

export interface SessionStore extends TokenStore {
  getState: () => SessionState;
  subscribe: (listener: () => void) => Unsubscribe;
  restoreState: () => Promise<void>;
  startSession: (session: Session) => Promise<void>;
  saveUser: (user: User) => Promise<void>;
  setUnsavedLanguage: (language: Language | null) => Promise<void>;
  signOut: () => Promise<void>;
}

interface SessionStoreOptions {
  device: Device;
  revocationQueue: RevocationQueue;
  clearQueries: () => Promise<void>;
}

export function getSelectedLanguage(state: SessionState): Language | null {
  return state.unsavedLanguage ?? state.session?.user.language ?? state.previousLanguage;
}

export function createSessionStore(options: SessionStoreOptions): SessionStore {
  const { device, revocationQueue, clearQueries } = options;
  const state = createObservable<SessionState>({
    session: null,
    unsavedLanguage: null,
    previousLanguage: null,
  });

  const getSession = () => state.getValue().session;

  function updateState(changes: Partial<SessionState>): void {
    state.setValue({ ...state.getValue(), ...changes });
  }

  async function updateSession(changes: Partial<Session>): Promise<void> {
    const currentSession = getSession();
    if (currentSession === null) return;
    const session = { ...currentSession, ...changes };
    updateState({ session });
    await saveSession(device, session);
  }

  async function clearLocalData(): Promise<void> {
    await Promise.all([clearQueries(), deleteUserData(device)]);
  }

  async function endSession(): Promise<void> {
    const previousLanguage = getSelectedLanguage(state.getValue());
    updateState({ session: null, unsavedLanguage: null, previousLanguage });
    device.notifications.unregisterPushToken();
    await clearLocalData();
    await saveLanguage(device, 'session.previousLanguage', previousLanguage);
  }

  return {
    getState: state.getValue,
    subscribe: state.subscribe,
    getUserId: () => getSession()?.user.id ?? null,
    getTokens: getSession,
    saveTokens: updateSession,
    endSession,

    async restoreState() {
      const [session, unsavedLanguage, previousLanguage] = await Promise.all([
        loadSession(device),
        loadLanguage(device, 'session.unsavedLanguage'),
        loadLanguage(device, 'session.previousLanguage'),
      ]);
      updateState({ session, unsavedLanguage, previousLanguage });
    },

    async startSession(session) {
      // The last sign-out may have been interrupted, or a download may have finished after it.
      await clearLocalData();
      await saveSession(device, session);
      updateState({ session });
    },

    async saveUser(user) {
      if (user.id === getSession()?.user.id) await updateSession({ user });
    },

    async setUnsavedLanguage(unsavedLanguage) {
      updateState({ unsavedLanguage });
      await saveLanguage(device, 'session.unsavedLanguage', unsavedLanguage);
    },

    async signOut() {
      const session = getSession();
      if (session === null) return;
      await Promise.all([revocationQueue.addSession(session.refreshToken), endSession()]);
      void revocationQueue.revokeSessions();
    },
  };
}

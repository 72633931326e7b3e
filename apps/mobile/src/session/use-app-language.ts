import type { Language } from '@chit/domain';

import { useTextLanguage } from '../ui/theme/use-text-language';
import { useSessionStore } from './SessionProvider';

/** `setLanguage` applies at once, also offline. `SessionSync` then saves it to the account. */
export function useAppLanguage(): {
  language: Language;
  setLanguage: (language: Language) => void;
} {
  const store = useSessionStore();
  return {
    language: useTextLanguage(),
    setLanguage: (language) => void store.setUnsavedLanguage(language),
  };
}

import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { COLORS_BY_SCHEME, type Colors, type Scheme } from './colors';

const SchemeContext = createContext<Scheme | 'system'>('system');

/** Forces a colour scheme on its descendants. Without a scope, the system's scheme applies. */
export function ThemeScope({
  scheme,
  children,
}: {
  scheme: Scheme | 'system';
  children: ReactNode;
}) {
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

export function useTheme(): { scheme: Scheme; colors: Colors } {
  const scopeScheme = use(SchemeContext);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = scopeScheme === 'system' ? systemScheme : scopeScheme;
  return { scheme, colors: COLORS_BY_SCHEME[scheme] };
}

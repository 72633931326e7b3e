import { Redirect, router, useGlobalSearchParams, usePathname, type Href } from 'expo-router';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';

interface DeferredLink {
  href: Href | null;
  setHref: (href: Href | null) => void;
}

const DeferredLinkContext = createContext<DeferredLink | null>(null);

/** Holds a link that was opened without a session, until the user has signed in. */
export function DeferredLinkProvider({ children }: PropsWithChildren) {
  const [href, setHref] = useState<Href | null>(null);
  return <DeferredLinkContext value={{ href, setHref }}>{children}</DeferredLinkContext>;
}

function useDeferredLink(): DeferredLink {
  const deferredLink = use(DeferredLinkContext);
  if (deferredLink === null) {
    throw new Error('useDeferredLink must be called inside DeferredLinkProvider');
  }
  return deferredLink;
}

/** Defers the current URL, and redirects to `href`. */
export function DeferringRedirect({ href }: { href: Href }) {
  const { setHref } = useDeferredLink();
  const [requestedHref] = useState({ pathname: usePathname(), params: useGlobalSearchParams() });

  useEffect(() => {
    if (requestedHref.pathname !== '/') setHref(requestedHref);
  }, [requestedHref, setHref]);

  return <Redirect href={href} />;
}

export function DeferredLinkOpener() {
  const { href, setHref } = useDeferredLink();

  useEffect(() => {
    if (href === null) return;
    setHref(null);
    router.navigate(href);
  }, [href, setHref]);

  return null;
}

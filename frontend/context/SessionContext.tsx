import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';
import { configureApiClient, subscribeToUnauthorized } from '../api/client';
import type { UserRead } from '../api/generated';
import { i18n } from '../locales/i18n';
import { showToast } from '../services/feedback';
import { SessionStore } from '../services/sessionStore';

const SessionContext = createContext<SessionStore | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { apiUrl, tokenStorage } = useServices();
  const [session] = useState(() => new SessionStore(tokenStorage));
  const isRestored = useStore(session.store, (state) => state.isRestored);
  const language = useStore(session.store, (state) => state.user?.language);

  useEffect(() => {
    configureApiClient(apiUrl);
    void session.restoreSession();
    return subscribeToUnauthorized(() => {
      void session.endSession();
      showToast(i18n.t('unauthorized', { ns: 'errors' }));
    });
  }, [apiUrl, session]);

  useEffect(() => {
    if (language) void i18n.changeLanguage(language);
  }, [language]);

  return isRestored && <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): SessionStore {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

/** Returns null when nobody is signed in. Screens behind the sign-in use `useUser`. */
export function useOptionalUser(): UserRead | null {
  return useStore(useSession().store, (state) => state.user);
}

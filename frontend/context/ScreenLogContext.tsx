import { useIsFocused } from '@react-navigation/native';
import { createContext, type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';
import { useStore } from 'zustand';

import { useAccountData } from './AccountContext';
import { useRequiredContext } from './useRequiredContext';
import type { LogDays } from '../domain/logDays';
import type { QueuedWrite } from '../storage/writeQueue';

type ScreenLog = { confirmedDays: LogDays; writes: QueuedWrite[] };

const ScreenLogContext = createContext<ScreenLog | null>(null);

/** A covered screen follows the log in a deferred render, so that a save renders the focused screen first. */
export function ScreenLogProvider({ children }: PropsWithChildren): ReactNode {
  const { logStore, queue } = useAccountData();
  const confirmedDays = useStore(logStore.store, (state) => state.days);
  const writes = useStore(queue.store, (state) => state.writes);
  const log = { confirmedDays, writes };
  const deferredLog = useDeferredValue(log);
  const isFocused = useIsFocused();
  return <ScreenLogContext value={isFocused ? log : deferredLog}>{children}</ScreenLogContext>;
}

/** A sheet's content is outside its screen, so it takes the log as a prop. */
export function useScreenLog(): ScreenLog {
  return useRequiredContext(ScreenLogContext, 'ScreenLogProvider');
}

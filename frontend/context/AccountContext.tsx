import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { UserRead } from '../api/generated';
import { type AccountData, loadAccountData, startSynchronization } from '../services/accountData';

const AccountDataContext = createContext<AccountData | null>(null);
const UserContext = createContext<UserRead | null>(null);

type Props = PropsWithChildren<{ user: UserRead }>;

/** Gives each account its own query cache, log and write queue. */
export function AccountProvider({ user, children }: Props): ReactNode {
  const { data } = useQuery({
    queryKey: ['accountData', user.id],
    queryFn: () => loadAccountData(user.id),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
    throwOnError: true,
  });

  useEffect(() => data && startSynchronization(data), [data]);

  if (!data) return null;
  return (
    <UserContext value={user}>
      <AccountDataContext value={data}>
        <QueryClientProvider client={data.queryClient}>{children}</QueryClientProvider>
      </AccountDataContext>
    </UserContext>
  );
}

export function useAccountData(): AccountData {
  return useRequiredContext(AccountDataContext, 'AccountProvider');
}

export function useUser(): UserRead {
  return useRequiredContext(UserContext, 'AccountProvider');
}

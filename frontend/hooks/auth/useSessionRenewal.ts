import { useQuery } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';

import { updateMe } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { useSession } from '../../context/SessionContext';

const RENEWAL_INTERVAL_MS = 10 * 60_000;

/** On start and on return to the foreground: renews the token, reloads the user, reports the phone's time zone. */
export function useSessionRenewal(): void {
  const session = useSession();
  const user = useUser();
  const { timeZone } = useCalendars()[0];

  useQuery({
    queryKey: ['sessionRenewal', timeZone],
    queryFn: async () => {
      await session.renewSession();
      if (timeZone && timeZone !== user.timeZone) {
        await session.updateUser((await updateMe({ body: { timeZone } })).data);
      }
      return null;
    },
    staleTime: RENEWAL_INTERVAL_MS,
  });
}

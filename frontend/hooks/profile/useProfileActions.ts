import { useQueryClient } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import {
  type ProfileUpdate,
  updateMe,
  updateProfile,
  type UserRead,
  type UserUpdate,
} from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { useSession } from '../../context/SessionContext';
import { useErrorToast } from '../shared/useErrorToast';
import { TARGETS_QUERY_KEY } from '../targets/useTargets';
import { WEIGHT_LIST_NAME } from '../weight/useWeightEntries';

type ProfileActions = {
  /** Returns the updated user, which the caller stores in the session. */
  saveProfile: (profile: Omit<ProfileUpdate, 'timeZone'> & { displayName?: string }) => Promise<UserRead>;
  /** A failure is shown as a toast with Retry. */
  savePreferences: (preferences: UserUpdate) => void;
  refreshProfile: () => Promise<unknown>;
};

export function useProfileActions(): ProfileActions {
  const user = useUser();
  const session = useSession();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();

  function savePreferences(preferences: UserUpdate): void {
    updateMe({ body: preferences })
      .then(({ data }) => session.updateUser(data))
      .then(() => queryClient.invalidateQueries())
      .catch((error: unknown) => showErrorToast(error, () => savePreferences(preferences)));
  }

  return {
    savePreferences,
    saveProfile: async ({ displayName, ...profile }) => {
      if (displayName && displayName !== user.displayName) await updateMe({ body: { displayName } });
      const timeZone = getCalendars()[0].timeZone ?? user.timeZone;
      const { data } = await updateProfile({ body: { ...profile, timeZone } });
      // Targets, weights, and everything that is filtered by diet or allergens depend on the profile.
      void queryClient.invalidateQueries();
      // Edit profile starts from the latest entry, so reopening it any sooner would restore the old weight.
      await queryClient.refetchQueries({ queryKey: [WEIGHT_LIST_NAME] }, { cancelRefetch: false });
      return data;
    },
    refreshProfile: () =>
      Promise.allSettled([
        session.renewSession(),
        queryClient.invalidateQueries({ queryKey: TARGETS_QUERY_KEY }),
      ]),
  };
}

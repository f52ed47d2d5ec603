import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { showToast } from '../../services/feedback';
import { type LocationResult, readLocation, requestLocation } from '../../services/locationProvider';

const LOCATION_KEY = ['location'];
const POSITION_STALE_TIME_MS = 300_000;

/** With `isEnabled` false, this only returns what an earlier query found. */
export function useLocationQuery({ isEnabled }: { isEnabled: boolean }): UseQueryResult<LocationResult> {
  const { locationProvider } = useServices();
  return useQuery({
    queryKey: LOCATION_KEY,
    queryFn: () => readLocation(locationProvider),
    enabled: isEnabled,
    networkMode: 'always',
    // A failure is checked again when the user returns from the system settings.
    staleTime: (query) => (query.state.data?.position ? POSITION_STALE_TIME_MS : 0),
  });
}

/** The action of "Use my location". It tells the user about a failure. */
export function useLocationRequestMutation(): UseMutationResult<LocationResult, Error, void> {
  const { t } = useTranslation(['places', 'common']);
  const { locationProvider, openSettings } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => requestLocation(locationProvider),
    onSuccess: (result) => {
      queryClient.setQueryData(LOCATION_KEY, result);
      if (result.failure === 'denied') {
        showToast(t('location.denied'), { label: t('common:openSettings'), onPress: openSettings });
      } else if (result.failure === 'unavailable') {
        showToast(t('location.unavailable'));
      }
    },
  });
}

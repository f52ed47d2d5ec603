import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { TARGETS_QUERY_KEY } from './useTargets';
import {
  type EditableTargetRead,
  getEditableTargets,
  type TargetSettings,
  type TargetsRead,
  updateTargetSettings,
} from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { useSession } from '../../context/SessionContext';
import { playSaveHaptic } from '../../services/feedback';

/** The calculated value and the permitted range of each target, by nutrient code. */
export function useEditableTargets(): UseQueryResult<Record<string, EditableTargetRead>> {
  return useQuery({
    queryKey: [...TARGETS_QUERY_KEY, 'editable'],
    queryFn: async () => (await getEditableTargets()).data,
  });
}

/** Saves the overrides or the iron switch, and leaves the other as it is. */
export function useSaveTargetSettings(): UseMutationResult<void, Error, Partial<TargetSettings>> {
  const user = useUser();
  const session = useSession();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (changes) => {
      const settings = { overrides: user.targetOverrides, hasIronFactor: user.hasIronFactor, ...changes };
      const { data: targets } = await updateTargetSettings({ body: settings });
      queryClient.setQueryData<TargetsRead[]>(TARGETS_QUERY_KEY, (history = []) => [
        ...history.filter(({ effectiveDate }) => effectiveDate < targets.effectiveDate),
        targets,
      ]);
      void queryClient.invalidateQueries({ queryKey: TARGETS_QUERY_KEY });
      await session.updateUser({
        ...user,
        targetOverrides: settings.overrides,
        hasIronFactor: settings.hasIronFactor,
      });
      playSaveHaptic();
    },
  });
}

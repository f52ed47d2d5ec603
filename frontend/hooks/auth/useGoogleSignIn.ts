import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAuthActions } from './useAuthActions';
import { useServices } from '../../context/ServicesContext';

export function useGoogleSignIn(): UseMutationResult<void, Error, void> {
  const { googleSignIn } = useServices();
  const { signInWithGoogle } = useAuthActions();
  return useMutation({
    mutationFn: async () => {
      const idToken = await googleSignIn.requestIdToken();
      if (idToken !== null) await signInWithGoogle(idToken);
    },
  });
}

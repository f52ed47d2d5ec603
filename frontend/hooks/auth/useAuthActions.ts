import * as api from '../../api/generated';
import { useSession } from '../../context/SessionContext';
import { useFormatter } from '../shared/useFormatter';

type AuthActions = {
  registerUser: (registration: api.Registration) => Promise<void>;
  signInWithPassword: (credentials: api.Credentials) => Promise<void>;
  signInWithGoogle: (idToken: string) => Promise<void>;
  requestConfirmationCode: () => Promise<unknown>;
  confirmEmail: (confirmation: api.EmailConfirmation) => Promise<void>;
  requestResetCode: (email: string) => Promise<unknown>;
  verifyResetCode: (resetCode: api.PasswordResetCode) => Promise<unknown>;
  resetPassword: (reset: api.PasswordReset) => Promise<void>;
  changePassword: (change: api.PasswordChange) => Promise<unknown>;
  deleteAccount: (userId: string) => Promise<void>;
};

/** The account requests, each with its effect on the session. */
export function useAuthActions(): AuthActions {
  const session = useSession();
  const { language } = useFormatter();

  async function startSession(request: Promise<{ data: api.AuthResult }>): Promise<void> {
    await session.startSession((await request).data);
  }

  return {
    registerUser: (registration) => startSession(api.registerUser({ body: { ...registration, language } })),
    signInWithPassword: (body) => startSession(api.signInWithPassword({ body })),
    signInWithGoogle: (idToken) => startSession(api.signInWithGoogle({ body: { idToken, language } })),
    requestConfirmationCode: () => api.requestEmailConfirmation(),
    confirmEmail: async (body) => session.updateUser((await api.confirmEmail({ body })).data),
    requestResetCode: (email) => api.requestPasswordReset({ body: { email } }),
    verifyResetCode: (body) => api.verifyPasswordResetCode({ body }),
    resetPassword: (body) => startSession(api.resetPassword({ body })),
    changePassword: (body) => api.changePassword({ body }),
    deleteAccount: async (userId) => {
      await api.deleteAccount();
      await session.forgetAccount(userId);
    },
  };
}

import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { Platform } from 'react-native';

import type { GoogleSignIn } from '../services/googleSignIn';

/** Runs the authorization code flow with PKCE, which needs no client secret. */
async function requestIdToken(clientId: string): Promise<string | null> {
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
    usePKCE: true,
  });

  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code,
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    discovery,
  );
  if (!idToken) throw new Error("Google's token response has no id_token");
  return idToken;
}

export function createGoogleSignIn(clientId = ''): GoogleSignIn {
  return { isAvailable: clientId !== '', requestIdToken: () => requestIdToken(clientId) };
}

export const googleSignIn = createGoogleSignIn(
  Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  }),
);

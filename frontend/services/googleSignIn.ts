export type GoogleSignIn = {
  /** False when the build has no OAuth client id for this platform. */
  isAvailable: boolean;
  /** Resolves to Google's ID token for the chosen account, or to null when the user cancels. */
  requestIdToken: () => Promise<string | null>;
};

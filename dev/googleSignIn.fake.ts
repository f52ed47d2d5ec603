import type { GoogleSignIn } from 'frontend/services/googleSignIn';

declare global {
  /** The address of the Google account that the fake signs in with. Set it from a debugger console or a test. */
  var fakeGoogleEmail: string | undefined;
}

/** Signs in as an invented person. The development server accepts its tokens. */
export const fakeGoogleSignIn: GoogleSignIn = {
  isAvailable: true,
  requestIdToken: async () => `sandbox:${globalThis.fakeGoogleEmail ?? 'google@example.com'}:Robin Vega`,
};

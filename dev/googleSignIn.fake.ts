import type { GoogleSignIn } from 'frontend/services/googleSignIn';

export const fakeGoogleSignIn: GoogleSignIn = {};

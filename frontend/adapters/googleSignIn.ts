import type { GoogleSignIn } from '../services/googleSignIn';

export const googleSignIn: GoogleSignIn = {};

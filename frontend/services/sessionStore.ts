import { Image } from 'expo-image';
import { createStore } from 'zustand/vanilla';

import type { TokenStorage } from './platform';
import { getSessionToken, setSessionToken } from '../api/client';
import { type AuthResult, renewToken, revokeToken, type UserRead } from '../api/generated';
import { removeAccountData, removeServerCopies, writeServerCopy } from '../storage/accountStorage';
import { deviceStorage } from '../storage/jsonStorage';

const USER_KEY = 'user';

type SessionState = { isRestored: boolean; user: UserRead | null };

/** Who is signed in. The user is stored beside the token, so that the app opens offline. */
export class SessionStore {
  readonly store = createStore<SessionState>(() => ({ isRestored: false, user: null }));
  private renewalCount = 0;

  constructor(private readonly tokenStorage: TokenStorage) {}

  async restoreSession(): Promise<void> {
    try {
      const [token, user] = await Promise.all([
        this.tokenStorage.readToken(),
        deviceStorage.readValue<UserRead>(USER_KEY),
      ]);
      if (token && user) {
        setSessionToken(token);
        this.store.setState({ user });
      }
    } catch (error) {
      // Android cannot decrypt a token that was restored from another phone's backup.
      console.warn('failed to restore the session', String(error));
    }
    this.store.setState({ isRestored: true });
  }

  async startSession({ token, user }: AuthResult): Promise<void> {
    setSessionToken(token);
    this.store.setState({ user });
    await Promise.all([this.tokenStorage.writeToken(token), writeServerCopy(deviceStorage, USER_KEY, user)]);
  }

  /** Replaces the token with one that expires later, so that a regular user is never signed out. */
  async renewSession(): Promise<void> {
    const userBeforeRequest = this.store.getState().user;
    this.renewalCount += 1;
    const renewalNumber = this.renewalCount;
    const { data } = await renewToken();
    // A later renewal, a sign-out or a profile change during the request is newer than the response.
    const isCurrent = renewalNumber === this.renewalCount && this.store.getState().user === userBeforeRequest;
    if (isCurrent) await this.startSession(data);
  }

  /** Stores `user`, unless that account has signed out meanwhile. */
  async updateUser(user: UserRead): Promise<void> {
    if (this.store.getState().user?.id !== user.id) return;
    this.store.setState({ user });
    await writeServerCopy(deviceStorage, USER_KEY, user);
  }

  /** Forgets the session on this phone. The account's queued writes stay for its next sign-in. */
  async endSession(): Promise<void> {
    const { user } = this.store.getState();
    if (!user) return;
    setSessionToken(null);
    this.store.setState({ user: null });
    await Promise.all([
      this.tokenStorage.removeToken(),
      deviceStorage.removeValue(USER_KEY),
      removeServerCopies(user.id),
      // These caches hold the account's private photos, and serve them without a token.
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
    ]);
  }

  /** Signs out at once, offline too. A token that could not be revoked is erased and expires by itself. */
  async signOut(): Promise<void> {
    const auth = getSessionToken() ?? undefined;
    await this.endSession();
    await revokeToken({ auth }).catch((error: unknown) =>
      console.warn('failed to revoke the token', String(error)),
    );
  }

  /** Removes every trace of an account that the server has deleted. */
  async forgetAccount(userId: string): Promise<void> {
    await this.endSession();
    await removeAccountData(userId);
  }
}

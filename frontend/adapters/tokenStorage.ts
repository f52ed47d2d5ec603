import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../services/platform';

const TOKEN_KEY = 'sorrel.sessionToken';

export const tokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};

import { tokenStorage } from './tokenStorage';

// Only the native module is replaced, so that the library's own key and value checks run.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    getValueWithKeyAsync: async (key) => values.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => values.set(key, value),
    deleteValueWithKeyAsync: async (key) => values.delete(key),
  };
});

it('reads the token that it wrote', async () => {
  await tokenStorage.writeToken('header.payload.signature');

  expect(await tokenStorage.readToken()).toBe('header.payload.signature');
});

it('reads null after the token is removed', async () => {
  await tokenStorage.writeToken('header.payload.signature');

  await tokenStorage.removeToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

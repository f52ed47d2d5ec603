import { deviceStorage, type JsonStorage } from './jsonStorage';

/** One account's data on this phone, in tiers. No other account reads it. */
export type AccountStorage = {
  /** Writes that the server has not confirmed. They outlive a sign-out. */
  queue: JsonStorage;
  /** Text that the member has not published yet. It outlives a sign-out. */
  drafts: JsonStorage;
  /** The member's choices for this phone, such as reminder times. They outlive a sign-out. */
  settings: JsonStorage;
  /** Copies of server data that offline logging needs. */
  essential: JsonStorage;
  /** Copies of server data that are dropped when the phone's storage is full. */
  cache: JsonStorage;
  /** The foods of offline search. They are dropped if the storage is still full without `cache`. */
  foods: JsonStorage;
};

function getAccountScope(userId: string): JsonStorage {
  return deviceStorage.createScope(`account:${userId}`);
}

export function getAccountStorage(userId: string): AccountStorage {
  const scope = getAccountScope(userId);
  return {
    queue: scope.createScope('queue'),
    drafts: scope.createScope('drafts'),
    settings: scope.createScope('settings'),
    essential: scope.createScope('essential'),
    cache: scope.createScope('cache'),
    foods: scope.createScope('foods'),
  };
}

/** Stores a copy of server data. A failure only costs offline access, so it is logged and not thrown. */
export async function writeServerCopy(storage: JsonStorage, key: string, value: unknown): Promise<void> {
  try {
    await storage.writeValue(key, value);
  } catch (error) {
    console.warn(`failed to store the key ${key}`, error);
  }
}

export async function removeServerCopies(userId: string): Promise<void> {
  const { essential, cache, foods } = getAccountStorage(userId);
  await Promise.all([essential, cache, foods].map((tier) => tier.removeAllValues()));
}

export async function removeAccountData(userId: string): Promise<void> {
  await getAccountScope(userId).removeAllValues();
}

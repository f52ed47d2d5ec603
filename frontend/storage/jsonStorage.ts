import AsyncStorage from '@react-native-async-storage/async-storage';

/** Every key starts with the format version. docs/offline.md lists the keys and their contents. */
const ROOT_PREFIX = 'sorrel:v1:';

/** JSON values in AsyncStorage, under one key prefix. */
export class JsonStorage {
  constructor(private readonly prefix: string) {}

  createScope(name: string): JsonStorage {
    return new JsonStorage(`${this.prefix}${name}:`);
  }

  async readValue<Value>(key: string): Promise<Value | null> {
    const json = await AsyncStorage.getItem(this.prefix + key);
    return json === null ? null : (JSON.parse(json) as Value);
  }

  async readAllValues<Value>(): Promise<Record<string, Value>> {
    const values: Record<string, Value> = {};
    for (const [fullKey, json] of await AsyncStorage.multiGet(await this.listFullKeys())) {
      if (json !== null) values[fullKey.slice(this.prefix.length)] = JSON.parse(json) as Value;
    }
    return values;
  }

  async writeValue(key: string, value: unknown): Promise<void> {
    await AsyncStorage.setItem(this.prefix + key, JSON.stringify(value));
  }

  async removeValue(key: string): Promise<void> {
    await AsyncStorage.removeItem(this.prefix + key);
  }

  async removeAllValues(): Promise<void> {
    const fullKeys = await this.listFullKeys();
    if (fullKeys.length > 0) await AsyncStorage.multiRemove(fullKeys);
  }

  private async listFullKeys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }
}

export const deviceStorage = new JsonStorage(ROOT_PREFIX);

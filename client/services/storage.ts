import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage, SecretStorage } from './storage.types';

async function keysStarting(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export const storage: KeyValueStorage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  async getAll(prefix) {
    const pairs = await AsyncStorage.multiGet(await keysStarting(prefix));
    return pairs.flatMap(([, value]) => value ?? []);
  },
  async removeAll(prefix) {
    const keys = await keysStarting(prefix);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};

export const secretStorage: SecretStorage = {
  get: (key) => SecureStore.getItemAsync(key),
  set: (key, value) => SecureStore.setItemAsync(key, value),
  remove: (key) => SecureStore.deleteItemAsync(key),
};

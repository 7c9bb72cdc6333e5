import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '@/lib/storage/stores';
import { toSecureKey } from './secure-key';

// Never in a backup, and never on the owner's next phone.
const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secretStore: SecretStore = {
  get: (key) => SecureStore.getItemAsync(toSecureKey(key), options),
  set: (key, value) => SecureStore.setItemAsync(toSecureKey(key), value, options),
  remove: (key) => SecureStore.deleteItemAsync(toSecureKey(key), options),
};

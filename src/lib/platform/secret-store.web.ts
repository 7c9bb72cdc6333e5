import type { SecretStore } from '@/lib/storage/stores';

/** A browser has no keychain. Its storage for the loopback origin is the nearest thing. */
export const secretStore: SecretStore = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};

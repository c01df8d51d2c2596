import type { SecureStorage } from '../../../src/infrastructure/device/secureStorage/SecureStorage';

interface MemorySecureStorage extends SecureStorage {
  items: Map<string, string>;
}

export function createMemorySecureStorage(): MemorySecureStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

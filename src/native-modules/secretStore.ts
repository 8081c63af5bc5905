import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecretStore } from '@/platform/persistence';

export const secretStore: SecretStore = {
  getSecret: (key) => getItemAsync(key),
  setSecret: (key, value) => setItemAsync(key, value),
  deleteSecret: (key) => deleteItemAsync(key),
};

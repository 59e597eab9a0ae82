import type { SecureStore } from '@pos/domain';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export const expoSecureStore: SecureStore = {
  getSecret: getItemAsync,
  setSecret: setItemAsync,
  deleteSecret: deleteItemAsync,
};

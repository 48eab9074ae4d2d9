import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../platform/storage';

/** Each key is its own keychain item, because a write deletes an item before inserting it. */
export function createSecureStorage(): SecureStorage {
  return {
    async getItem(key) {
      const credentials = await getGenericPassword({ service: key });
      return credentials === false ? null : credentials.password;
    },

    async setItem(key, value) {
      // A locked phone must be able to read its keys to answer a call.
      const result = await setGenericPassword(key, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (result === false) throw new Error(`The keychain refused to store key ${key}`);
    },

    async removeItem(key) {
      await resetGenericPassword({ service: key });
    },

    getAllKeys: () => getAllGenericPasswordServices(),
  };
}

import { NativeModules } from 'react-native';
import { createSecureStorage } from './secure-storage';

const keychain = NativeModules.RNKeychainManager;

describe('secure storage', () => {
  it('stores an item that a locked phone can read and that never leaves it', async () => {
    await createSecureStorage().setItem('identity', 'secret');

    expect(keychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
      expect.objectContaining({
        service: 'identity',
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      }),
      'identity',
      'secret',
    );
  });

  it('returns the stored value', async () => {
    keychain.getGenericPasswordForOptions.mockResolvedValueOnce({ password: 'secret' });

    expect(await createSecureStorage().getItem('identity')).toBe('secret');
  });

  it('returns null for an absent key', async () => {
    expect(await createSecureStorage().getItem('identity')).toBeNull();
  });

  it('does not report a failed read as absence', async () => {
    keychain.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('keystore failure'));

    await expect(createSecureStorage().getItem('identity')).rejects.toThrow('keystore failure');
  });

  it('rejects when the keychain refuses a write', async () => {
    keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);

    await expect(createSecureStorage().setItem('identity', 'secret')).rejects.toThrow('refused');
  });
});

import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

// Lets the background task read the token while an iPhone is locked, which the keychain's default does not.
const WHILE_LOCKED = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  async read() {
    const token = await SecureStore.getItemAsync(KEY);
    // Version 0.1.0 stored it with the default. Writing it again changes that, and is tried at every start.
    if (token) await tokenStorage.write(token).catch(console.warn);
    return token;
  },
  write: (token) => SecureStore.setItemAsync(KEY, token, WHILE_LOCKED),
  clear: () => SecureStore.deleteItemAsync(KEY),
};

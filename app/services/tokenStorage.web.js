import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'session-token';

// A browser has no keychain.
export const tokenStorage = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token) => AsyncStorage.setItem(KEY, token),
  clear: () => AsyncStorage.removeItem(KEY),
};

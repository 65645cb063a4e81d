// Stand-ins for the libraries whose code runs only on a phone.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: { StoreClient: 'storeClient' },
  default: {
    executionEnvironment: 'standalone',
    expoConfig: { hostUri: 'dev-machine.test:8081', extra: { hasGoogleMapsKey: true } },
  },
}));

// iOS refuses an item while the phone is locked, unless it was stored as readable after the first unlock.
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  const phone = { locked: false };
  return {
    phone,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    async getItemAsync(key) {
      const item = keychain.get(key);
      if (item && phone.locked && item.keychainAccessible !== 1) throw new Error('User interaction is not allowed.');
      return item?.value ?? null;
    },
    setItemAsync: async (key, value, options) => keychain.set(key, { value, ...options }),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

// Android drops a new notification while 50 are in the tray.
jest.mock('expo-notifications', () => {
  const tray = new Map();
  return {
    tray,
    AndroidImportance: { NONE: 2, HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => ({})),
    getNotificationChannelAsync: jest.fn(async () => ({ importance: 6 })),
    requestPermissionsAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(async (request) => {
      if (tray.size < 50) tray.set(request.identifier, { date: Date.now(), request });
    }),
    getPresentedNotificationsAsync: async () => [...tray.values()],
    dismissNotificationAsync: async (identifier) => tray.delete(identifier),
    dismissAllNotificationsAsync: async () => tray.clear(),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  };
});

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(async () => 2),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(async () => {}),
}));

jest.mock('expo-file-system', () => {
  class File {
    static downloadFileAsync = jest.fn(async (_url, file) => file);
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
  }
  class Directory extends File {}
  Object.assign(Directory.prototype, { exists: true, create: jest.fn(), delete: jest.fn() });
  return { File, Directory, Paths: { cache: { uri: 'file:///cache' } } };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual('react');
  class MapView extends Component {
    render() {
      return createElement('MapView', this.props);
    }
  }
  MapView.prototype.animateToRegion = jest.fn();
  return { __esModule: true, default: MapView, Marker: 'Marker' };
});

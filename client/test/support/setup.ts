import 'react-native-gesture-handler/jestSetup';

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
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));
jest.mock('@expo/vector-icons/createIconSet', () => () => 'Icon');
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-secure-store', () => jest.requireActual('./device').secureStore);
jest.mock('expo-file-system', () => jest.requireActual('./device').fileSystem);
jest.mock('expo-camera', () => jest.requireActual('./device').cameraModule);
jest.mock('expo-image', () => ({
  Image: Object.assign(() => null, { clearMemoryCache: async () => true, clearDiskCache: async () => true }),
}));
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('./photos').manipulatorModule(jest.requireActual('./device').device.files),
);
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///cache/picked.jpg' }] }),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

beforeEach(() => jest.requireActual('./device').resetDevice());
beforeEach(() => jest.requireActual('./photos').resetManipulator());

// React Navigation's stack warns of React Native's own deprecation at each import.
const warn = console.warn;
console.warn = (...words) => String(words[0]).startsWith('InteractionManager') || warn(...words);

// Replaces the native modules for the ios and android projects.
import 'react-native-gesture-handler/jestSetup';

import { resetFileSystem } from './expo-file-system';
import { resetNotificationCenter } from './expo-notifications';
import { mockLayoutMeasurement } from './layout';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('./expo-file-system'));
jest.mock('expo-sqlite', () => jest.requireActual('./expo-sqlite'));
jest.mock('expo-print', () => jest.requireActual('./expo-print'));
jest.mock('expo-document-picker', () => jest.requireActual('./expo-document-picker'));
jest.mock('expo-notifications', () => jest.requireActual('./expo-notifications'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ regionCode: 'GB', currencyCode: 'GBP', decimalSeparator: '.' }]),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({ mkdir: jest.fn(async () => {}) }));
jest.mock('@react-native-community/datetimepicker', () => jest.requireActual('./datetimepicker'));

jest.mock('react-native/Libraries/AppState/AppState', () => jest.requireActual('./app-state'));
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./modal'));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

mockLayoutMeasurement();

beforeEach(resetFileSystem);
beforeEach(resetNotificationCenter);

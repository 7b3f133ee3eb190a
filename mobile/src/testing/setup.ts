import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';

// Screens that load lazily compile on first use, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, writeFile: jest.fn(async () => {}), unlink: jest.fn(async () => {}) },
}));

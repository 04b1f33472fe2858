import { configure } from '@testing-library/react-native';

// The mocks that these libraries publish for Jest.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15000 });

// React Native defines this global at start-up, and jsPDF reads it on import. The Jest preset does not.
globalThis.navigator ??= {};

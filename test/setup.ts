import { configure } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

// The mocks that these libraries publish for Jest.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15000 });

// react-native-sortables makes Reanimated warn at each mount, and Jest has no native scroll view for it.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// React Native defines this global at start-up, and jsPDF reads it on import. The Jest preset does not.
globalThis.navigator ??= {};

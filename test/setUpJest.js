// Installs the Jest doubles that the native libraries publish, and seeds the property tests.
import 'react-native-gesture-handler/jestSetup';

import { configureGlobal } from 'fast-check';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configureGlobal({ seed: 1745 });

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

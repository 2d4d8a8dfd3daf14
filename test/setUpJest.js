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
// FlashList renders no rows until it has measured its window, which has no size under Jest.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 50 }),
  };
});

// Under Jest a view has no native handle, and the bottom sheet warns about it on every render.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

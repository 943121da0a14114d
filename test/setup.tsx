import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// Timers are fake, so this bounds simulated time and costs no real time.
configure({ asyncUtilTimeout: 3000 });

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('expo-font', () => ({ loadAsync: async () => undefined, isLoaded: () => true }));

// FlashList needs native measurements. FlatList takes the same props and renders without them.
jest.mock('@shopify/flash-list', () => {
  const { FlatList } = require('react-native');
  return { FlashList: (props) => <FlatList initialNumToRender={200} {...props} /> };
});

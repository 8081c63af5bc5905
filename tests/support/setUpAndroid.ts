import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
// jest-expo's stub of the native module lacks the Android effects.
jest.mock('expo-haptics');
// Metro bundles the source. Jest would take the CommonJS build, whose callbacks Babel cannot turn into worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

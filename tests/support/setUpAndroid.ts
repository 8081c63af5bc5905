import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
// jest-expo's stub of the native module lacks the Android effects.
jest.mock('expo-haptics');

import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { setUpTests } from 'react-native-reanimated';

import { resetFakeDevice } from './expo-audio-fake';
import { installFakeWebSocket } from './web-socket-fake';

jest.mock('@lodev09/react-native-true-sheet', () =>
  jest.requireActual('@lodev09/react-native-true-sheet/mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-audio', () => jest.requireActual('./expo-audio-fake'));
// Scrolling during a drag needs a native scroll node and a frame loop, and Jest has neither.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useScrollViewOffset: jest.fn().mockReturnValue({ value: 0 }),
  useFrameCallback: jest.fn().mockReturnValue({ setActive: jest.fn() }),
}));
jest.mock('expo-crypto', () => jest.requireActual('./expo-crypto-fake'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

beforeEach(() => AsyncStorage.clear());
beforeEach(resetFakeDevice);
beforeEach(installFakeWebSocket);

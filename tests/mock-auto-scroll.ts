// Scrolling during a drag needs a native scroll node and a frame loop, and Jest has neither.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useScrollViewOffset: jest.fn().mockReturnValue({ value: 0 }),
  useFrameCallback: jest.fn().mockReturnValue({ setActive: jest.fn() }),
}));

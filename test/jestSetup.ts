jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's `performance.now` is a mock, which records each of the hundreds of thousands of
// calls that React makes in a screen test.
performance.now = Date.now;

// Every test starts on Friday, January 16, 2026, at 9:00 in New York.
beforeEach(() => {
  jest.useFakeTimers({now: Date.parse('2026-01-16T14:00:00.000Z')});
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Every test starts on Friday, January 16, 2026, at 9:00 in New York.
beforeEach(() => {
  jest.useFakeTimers({now: Date.parse('2026-01-16T14:00:00.000Z')});
});

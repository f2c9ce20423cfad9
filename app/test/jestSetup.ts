import { timeoutManager } from '@tanstack/react-query';

// React Query waits minutes before it drops a query, which must not keep the test run alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (task, delay) => setTimeout(task, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// Native modules that jest-expo has no stand-in for.
jest.mock('../src/services/platform', () => require('./standIns/platformModule'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

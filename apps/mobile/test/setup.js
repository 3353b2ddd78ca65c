import { setTimeout } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';
import { Animated } from 'react-native';
import { INLINE_RENDER_TIMEOUT_MS } from '@/components/errors';
import { queryClient } from '@/data/queryClient';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
// jest-expo's native mock lacks the Android haptics.
jest.mock('expo-haptics');
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-image', () => ({
  Image: Object.assign(() => null, { clearDiskCache: async () => true }),
}));
jest.mock('socket.io-client', () => ({ io: () => require('./socket').fakeSocket }));
jest.mock('@shopify/flash-list', () => require('./FlashList'));

configure({ asyncUtilTimeout: 10_000 });

// Queries notify their components from a timer, which can fire between two steps of a test.
notifyManager.setNotifyFunction((notify) => act(() => void notify()));

// A toast's spring would go on updating it, frame by frame, outside `act`.
jest.spyOn(Animated, 'spring').mockImplementation((value, { toValue }) => ({
  start: () => value.setValue(toValue),
}));

// Garbage collection timers would keep the Jest process alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

afterEach(async () => {
  await cleanupAsync();
  // A failed write schedules a toast, which must not fire after the environment is torn down.
  if (queryClient.getMutationCache().findAll({ status: 'error' }).length > 0) {
    await setTimeout(INLINE_RENDER_TIMEOUT_MS);
  }
  queryClient.clear();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

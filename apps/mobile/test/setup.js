import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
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
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-image', () => ({
  Image: Object.assign(() => null, { clearDiskCache: async () => true }),
}));
jest.mock('socket.io-client', () => ({ io: () => require('./socket').fakeSocket }));
// Jest has no layout, so FlashList would measure no room for its rows.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

configure({ asyncUtilTimeout: 10_000 });

// Garbage collection timers would keep the Jest process alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

afterEach(async () => {
  await cleanupAsync();
  queryClient.clear();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

import { render } from '@testing-library/react-native';
import { http } from '@varanda/api';
import MockAdapter from 'axios-mock-adapter';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { configureHttp } from '@/data/http';
import { ServicesContext } from '@/platform/services';

configureHttp('https://api.varanda.example');

/** The mocked API. A route without a handler answers 404. */
export const api = new MockAdapter(http);
afterEach(() => api.reset());

export const CONDO_ID = 'condo-1';

export function buildPage(items) {
  return { items, nextCursor: null };
}

export function buildProfile(membership = {}) {
  return {
    id: 'user-1',
    email: 'ana@varanda.example',
    name: 'Ana Souza',
    photo: null,
    roleDefault: 'resident',
    language: 'en',
    memberships: membership
      ? [
          {
            id: 'membership-1',
            condoId: CONDO_ID,
            condoName: 'Residencial Ipê',
            city: 'São Paulo',
            timeZone: 'America/Sao_Paulo',
            companyId: null,
            role: 'resident',
            status: 'active',
            occupancy: 'owner',
            unitId: 'unit-1',
            unitLabel: 'A-101',
            ...membership,
          },
        ]
      : [],
  };
}

function createServices(token, overrides) {
  const secrets = new Map([['varanda.token', token]]);
  return {
    apiUrl: http.defaults.baseURL,
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: jest.fn(async (key, value) => void secrets.set(key, value)),
      removeItem: jest.fn(async (key) => void secrets.delete(key)),
    },
    files: {
      createUploadPart: async (file) => file.uri,
      shareFile: jest.fn(async () => {}),
      clearDownloads: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    watch: null,
    DatePicker: () => null,
    LocationMap: () => null,
    QrScanner: () => null,
    ...overrides,
    push: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      getDevice: async () => null,
      subscribeToTaps: () => () => {},
      openSettings: jest.fn(),
      ...overrides.push,
    },
  };
}

/** Renders the whole app at `url`, signed in as `profile`, or signed out if it is null. */
export function renderApp(url, { profile = buildProfile(), services: overrides = {} } = {}) {
  const services = createServices(profile && 'token', overrides);
  const hasProfileHandler = api.handlers.some((handler) => handler.url === '/me');
  if (profile && !hasProfileHandler) api.onGet('/me').reply(200, profile);
  // `renderRouter` would load the routes under fake timers, which stall the mocked requests.
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={getMockContext('./src/app')} location={url} />
    </ServicesContext>,
  );
  return services;
}

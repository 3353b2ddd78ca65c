import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';
import { configureHttp } from '@/data/http';
import { type Services, ServicesContext } from '@/platform/services';

const routes = require.context('./app');

/** Returns the root component for an entry point, which supplies the platform's `services`. */
export function createRoot(services: Services): ComponentType {
  configureHttp(services.apiUrl);
  // biome-ignore lint/correctness/noComponentHookFactories: called once, by the entry point.
  return function Root() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  };
}

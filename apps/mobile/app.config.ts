import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds to app.json the keys that belong to whoever publishes the app. */
export default function buildConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  if (process.env.EAS_BUILD_PLATFORM === 'android' && !androidGoogleMapsApiKey) {
    throw new Error('GOOGLE_MAPS_API_KEY is not set; without it the Android app crashes on a map');
  }
  return {
    ...config,
    ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID },
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
  };
}

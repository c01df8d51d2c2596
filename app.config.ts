import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.mensio';

const config: ExpoConfig = {
  name: 'Mensio',
  slug: 'mensio',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
  },
  android: { package: APPLICATION_ID },
  extra: {
    syncServerUrl: process.env.SYNC_SERVER_URL ?? '',
    sentryDsn: process.env.SENTRY_DSN ?? '',
  },
};

export default config;

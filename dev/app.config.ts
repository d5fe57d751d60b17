import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import app from '../app.config';

const { name, slug, version, scheme, userInterfaceStyle } = app;

export default {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['web'],
  web: { ...app.web, favicon: require.resolve('../assets/images/favicon.png') },
} satisfies ExpoConfig;

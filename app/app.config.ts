import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Fire Asset Tracker',
  slug: 'fire-asset-tracker',
  version,
  userInterfaceStyle: 'automatic',
  web: { output: 'single', bundler: 'metro' },
  experiments: { baseUrl: '/app' },
};

export default config;

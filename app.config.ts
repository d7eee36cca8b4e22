import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the signing team, which differs by developer, to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return { ...config, ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID } };
}

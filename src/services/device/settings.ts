import { z } from 'zod';

export interface Settings {
  serverUrl: string;
  sentryDsn: string | undefined;
}

const serverUrlSchema = z
  .url({ protocol: /^https?$/, error: 'EXPO_PUBLIC_SERVER_URL must be an http or https URL' })
  .transform((url) => url.replace(/\/+$/, ''));

/** Returns the settings that Expo inlined from the environment at build time. */
export function readSettings(): Settings {
  return {
    serverUrl: serverUrlSchema.parse(process.env.EXPO_PUBLIC_SERVER_URL),
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  };
}

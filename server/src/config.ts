import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {}

/** Validates `environment`, treating an empty value as unset. The error names each invalid setting. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(settings, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new SettingsError(`Invalid settings. ${problems.join('; ')}`);
}

const limitSchema = z.coerce.number().int().positive();

const fingerprintListSchema = z
  .string()
  .transform((list) => list.toUpperCase().split(','))
  .pipe(
    z.array(
      z
        .string()
        .trim()
        .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be SHA-256 fingerprints'),
    ),
  );

const configSchema = z
  .object({
    HOST: z.union([z.ipv4(), z.ipv6()], 'must be an IP address').optional(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    DATABASE_PATH: z.string(),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.email().optional(),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).optional(),
    REQUESTS_PER_MINUTE: limitSchema.default(3000),
    SIGN_IN_LINKS_PER_HOUR: limitSchema.default(120),
    APP_ID: z.string().default('app.morrow.tracker'),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[0-9A-Z]{10}$/, 'must be 10 digits or capitals')
      .optional(),
    ANDROID_CERT_FINGERPRINTS: fingerprintListSchema.optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .transform((settings) => ({
    host: settings.HOST,
    port: settings.PORT,
    databasePath: settings.DATABASE_PATH,
    /** The origin in emailed and shared links, without a trailing slash. */
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM ?? `morrow@${new URL(settings.PUBLIC_URL).hostname}`,
    // The server does not terminate TLS, so an https origin implies a proxy.
    trustedProxyCount:
      settings.TRUSTED_PROXY_COUNT ?? (new URL(settings.PUBLIC_URL).protocol === 'https:' ? 1 : 0),
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    signInLinksPerHour: settings.SIGN_IN_LINKS_PER_HOUR,
    /** The iOS bundle identifier and Android package name. */
    appId: settings.APP_ID,
    appleTeamId: settings.APPLE_TEAM_ID,
    androidFingerprints: settings.ANDROID_CERT_FINGERPRINTS,
    logLevel: settings.LOG_LEVEL,
  }));

export type Config = z.output<typeof configSchema>;

export function readConfig(environment: Environment): Config {
  return parseSettings(configSchema, environment);
}

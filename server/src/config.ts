import { z } from 'zod';

import { PLANS } from './lib/user-enums.js';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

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

const allowedEmailsSchema = z
  .string()
  .transform((list): string[] => list.toLowerCase().match(/[^\s,;]+/g) ?? [])
  .pipe(
    z
      .array(
        z
          .string()
          .regex(/^([^@<>"]*@)?[a-z\d-]+(\.[a-z\d-]+)+$/, 'must list email addresses or domains')
          .transform((entry) => entry.replace(/^\*?@/, '')),
      )
      .min(1, 'must list email addresses or domains'),
  );

/** Credentials may be sent without TLS only to this host. */
function isTlsRequired({ username, password, hostname }: URL): boolean {
  return Boolean(username || password) && !LOOPBACK_HOST_PATTERN.test(hostname);
}

const configSchema = z
  .object({
    HOST: z.union([z.ipv4(), z.ipv6()], 'must be an IP address').optional(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    DATABASE_PATH: z.string(),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.email().optional(),
    // The default is below the app's request timeout.
    MAIL_WAIT_MS: limitSchema.default(8000),
    ALLOWED_EMAILS: allowedEmailsSchema.optional(),
    DEFAULT_PLAN: z.string().trim().toLowerCase().pipe(z.enum(PLANS)).default('free'),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).optional(),
    REQUESTS_PER_MINUTE: limitSchema.default(3000),
    SEARCHES_PER_MINUTE: limitSchema.default(60),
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
    ...settings,
    // The server does not terminate TLS, so an https origin implies a proxy.
    TRUSTED_PROXY_COUNT:
      settings.TRUSTED_PROXY_COUNT ?? (new URL(settings.PUBLIC_URL).protocol === 'https:' ? 1 : 0),
  }))
  .transform((settings) => ({
    // A client that bypassed the proxy could choose its own X-Forwarded-For.
    host: settings.HOST ?? (settings.TRUSTED_PROXY_COUNT > 0 ? '127.0.0.1' : undefined),
    port: settings.PORT,
    databasePath: settings.DATABASE_PATH,
    /** The origin in emailed and shared links, without a trailing slash. */
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    smtpUrl: settings.SMTP_URL,
    isSmtpTlsRequired: isTlsRequired(new URL(settings.SMTP_URL)),
    mailFrom: settings.MAIL_FROM ?? `morrow@${new URL(settings.PUBLIC_URL).hostname}`,
    /** How long a request waits for the SMTP server to accept its email. */
    mailWaitMs: settings.MAIL_WAIT_MS,
    allowedEmails: settings.ALLOWED_EMAILS,
    /** The plan of a new account. */
    defaultPlan: settings.DEFAULT_PLAN,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    searchesPerMinute: settings.SEARCHES_PER_MINUTE,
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

/** `allowedEmails` holds lowercase addresses and domains. Without it, every `email` is allowed. */
export function isEmailAllowed(allowedEmails: string[] | undefined, email: string): boolean {
  return allowedEmails?.some((entry) => email === entry || email.endsWith(`@${entry}`)) ?? true;
}

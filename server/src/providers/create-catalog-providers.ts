import { z } from 'zod';

import { parseSettings, type Config, type Environment } from '../config.js';
import type { Clock } from '../lib/clock.js';
import type { CatalogProvider } from './catalog-provider.js';
import type { ProviderConnection } from './http/http-client.js';
import { httpUrl } from './response-fields.js';
import { createTvmazeProvider } from './tvmaze/provider.js';

const PROVIDER_NAMES = ['tvmaze'] as const;

interface ProviderDefinition {
  defaultBaseUrl: string;
  createProvider: (connection: ProviderConnection, environment: Environment) => CatalogProvider;
}

const PROVIDER_DEFINITIONS: Record<(typeof PROVIDER_NAMES)[number], ProviderDefinition> = {
  tvmaze: { defaultBaseUrl: 'https://api.tvmaze.com', createProvider: createTvmazeProvider },
};

const providerListSchema = z.object({
  CATALOG_PROVIDERS: z
    .string()
    .transform((names) =>
      names
        .toLowerCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .pipe(z.array(z.enum(PROVIDER_NAMES)))
    .default([]),
});

function readBaseUrl(providerName: string, environment: Environment): string | undefined {
  const settingName = `${providerName.toUpperCase()}_BASE_URL`;
  return parseSettings(z.object({ [settingName]: httpUrl.optional() }), environment)[settingName];
}

/**
 * Creates the providers listed in `CATALOG_PROVIDERS`, always in the order of `PROVIDER_NAMES`,
 * without contacting any. Throws `SettingsError` for a missing or invalid setting.
 */
export function createCatalogProviders(
  environment: Environment,
  { config, clock }: { config: Pick<Config, 'mailFrom'>; clock: Clock },
): CatalogProvider[] {
  const enabledNames = parseSettings(providerListSchema, environment).CATALOG_PROVIDERS;
  // MusicBrainz and Open Library require a contact address.
  const userAgent = `Morrow/1.0 ( ${config.mailFrom} )`;

  return PROVIDER_NAMES.filter((name) => enabledNames.includes(name)).map((name) => {
    const { defaultBaseUrl, createProvider } = PROVIDER_DEFINITIONS[name];
    const baseUrl = readBaseUrl(name, environment) ?? defaultBaseUrl;
    return createProvider({ name, baseUrl, userAgent, clock }, environment);
  });
}

import { z } from 'zod';

import { parseSettings, type Environment } from '../config.js';
import type { AppContext } from '../context.js';
import type { CatalogProvider } from './catalog-provider.js';
import { createGoogleBooksProvider } from './googlebooks/provider.js';
import type { ProviderConnection } from './http/http-client.js';
import { RequestLimiter } from './http/request-limiter.js';
import { createIgdbProvider } from './igdb/provider.js';
import { createMusicBrainzProvider } from './musicbrainz/provider.js';
import { createOpenLibraryProvider } from './openlibrary/provider.js';
import { httpUrl } from './response-fields.js';
import { createTicketmasterProvider } from './ticketmaster/provider.js';
import { createTmdbProvider } from './tmdb/provider.js';
import { createTvmazeProvider } from './tvmaze/provider.js';

interface ProviderDefinition {
  defaultBaseUrl: string;
  createProvider: (connection: ProviderConnection, environment: Environment) => CatalogProvider;
}

// A provider comes after those whose ids it needs: Google Books after Open Library, for example.
const PROVIDER_DEFINITIONS: Record<string, ProviderDefinition> = {
  tvmaze: { defaultBaseUrl: 'https://api.tvmaze.com', createProvider: createTvmazeProvider },
  tmdb: { defaultBaseUrl: 'https://api.themoviedb.org/3', createProvider: createTmdbProvider },
  openlibrary: {
    defaultBaseUrl: 'https://openlibrary.org',
    createProvider: createOpenLibraryProvider,
  },
  googlebooks: {
    defaultBaseUrl: 'https://www.googleapis.com/books/v1',
    createProvider: createGoogleBooksProvider,
  },
  musicbrainz: {
    defaultBaseUrl: 'https://musicbrainz.org/ws/2',
    createProvider: createMusicBrainzProvider,
  },
  igdb: { defaultBaseUrl: 'https://api.igdb.com/v4', createProvider: createIgdbProvider },
  ticketmaster: {
    defaultBaseUrl: 'https://app.ticketmaster.com/discovery/v2',
    createProvider: createTicketmasterProvider,
  },
};
export const PROVIDER_NAMES = Object.keys(PROVIDER_DEFINITIONS);

const MISSING_PROVIDERS_MESSAGE =
  'is required. These need no key: CATALOG_PROVIDERS=tvmaze,openlibrary,musicbrainz';

const providerListSchema = z.object({
  CATALOG_PROVIDERS: z
    .string(MISSING_PROVIDERS_MESSAGE)
    .transform((names) =>
      names
        .toLowerCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .pipe(z.array(z.enum(PROVIDER_NAMES)).min(1, MISSING_PROVIDERS_MESSAGE)),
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
  { config, database, clock }: Pick<AppContext, 'config' | 'database' | 'clock'>,
  createLimiter: ProviderConnection['createLimiter'] = (limits, context) =>
    new RequestLimiter(limits, context),
): CatalogProvider[] {
  const enabledNames = parseSettings(providerListSchema, environment).CATALOG_PROVIDERS;
  // MusicBrainz and Open Library require a contact address.
  const userAgent = `Morrow/1.0 ( ${config.mailFrom} )`;

  return Object.entries(PROVIDER_DEFINITIONS)
    .filter(([name]) => enabledNames.includes(name))
    .map(([name, { defaultBaseUrl, createProvider }]) => {
      const baseUrl = readBaseUrl(name, environment) ?? defaultBaseUrl;
      const connection = { name, baseUrl, userAgent, database, clock, createLimiter };
      return createProvider(connection, environment);
    });
}

import type { ProviderRequestOptions } from '../catalog-provider.js';
import { createHttpClient, type HttpClient, type ProviderConnection } from '../http/http-client.js';
import {
  attractionPageSchema,
  attractionSchema,
  eventPageSchema,
  eventSchema,
  type Attraction,
  type Listing,
} from './schemas.js';

const PAGE_SIZE = 200;
// The API rejects a request for results after the first 1,000.
const MAX_PAGE_COUNT = 1000 / PAGE_SIZE;

export class TicketmasterClient {
  private readonly http: HttpClient;

  constructor(connection: ProviderConnection, apiKey: string) {
    this.http = createHttpClient(connection, {
      // A burst within the limit of 5 per second is also rejected, so requests are evenly spaced.
      limits: { requestsPerInterval: 1, intervalMs: 300, requestsPerDay: 5000 },
      query: { apikey: apiKey, locale: '*' },
    });
  }

  async searchAttractions(keyword: string, options: ProviderRequestOptions): Promise<Attraction[]> {
    const response = await this.http.fetchJson('attractions.json', attractionPageSchema, options, {
      query: { keyword, size: 50 },
    });
    return response._embedded?.attractions ?? [];
  }

  findAttraction(id: string, options: ProviderRequestOptions): Promise<Attraction | null> {
    return this.http.findJson(`attractions/${id}.json`, attractionSchema, options);
  }

  findListing(id: string, options: ProviderRequestOptions): Promise<Listing | null> {
    return this.http.findJson(`events/${id}.json`, eventSchema, options);
  }

  /** Has no location filter, so one request serves every follower of the performer. */
  async fetchListings(attractionId: string, options: ProviderRequestOptions): Promise<Listing[]> {
    const query = {
      attractionId,
      sort: 'date,asc',
      size: PAGE_SIZE,
      includeTBA: 'yes',
      includeTBD: 'yes',
    };
    const listings: Listing[] = [];
    for (let page = 0; page < MAX_PAGE_COUNT; page += 1) {
      const response = await this.http.fetchJson('events.json', eventPageSchema, options, {
        query: { ...query, page },
      });
      listings.push(...(response._embedded?.events ?? []));
      if (page + 1 >= response.page.totalPages) break;
    }
    return listings;
  }
}

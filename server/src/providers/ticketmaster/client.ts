import type { ProviderRequestOptions } from '../catalog-provider.js';
import { createHttpClient, type HttpClient, type ProviderConnection } from '../http/http-client.js';
import {
  attractionPageSchema,
  eventPageSchema,
  eventSchema,
  type Attraction,
  type Listing,
} from './schemas.js';

export const REQUESTS_PER_DAY = 5000;
// Sources disagree on whether the API allows a page of 200, or more than 2 requests a second.
const PAGE_SIZE = 199;
const REQUEST_INTERVAL_MS = 550;
// The API rejects a request for results after the first 1,000.
const MAX_PAGE_COUNT = Math.floor(1000 / PAGE_SIZE);

/** Each value is one id, or several joined by commas. */
type ListingFilter = { attractionId: string } | { id: string };

interface ListingPage {
  listings: Listing[];
  pageCount: number;
}

export class TicketmasterClient {
  private readonly http: HttpClient;

  constructor(connection: ProviderConnection, apiKey: string) {
    this.http = createHttpClient(connection, {
      // A burst within the limit per second is also rejected, so requests are evenly spaced.
      limits: {
        requestsPerInterval: 1,
        intervalMs: REQUEST_INTERVAL_MS,
        requestsPerDay: REQUESTS_PER_DAY,
      },
      query: { apikey: apiKey, locale: '*' },
    });
  }

  async searchAttractions(keyword: string, options: ProviderRequestOptions): Promise<Attraction[]> {
    const response = await this.http.fetchJson('attractions.json', attractionPageSchema, options, {
      query: { keyword, size: 50 },
    });
    return response._embedded?.attractions ?? [];
  }

  findListing(id: string, options: ProviderRequestOptions): Promise<Listing | null> {
    return this.http.findJson(`events/${id}.json`, eventSchema, options);
  }

  /** Returns the earliest listings, as many as the API pages through. */
  async fetchListings(filter: ListingFilter, options: ProviderRequestOptions): Promise<Listing[]> {
    return this.fetchLaterPages(filter, await this.fetchPage(filter, 0, options), options);
  }

  /** Returns every listing, or null if there are more than the API pages through. */
  async fetchAllListings(
    filter: ListingFilter,
    options: ProviderRequestOptions,
  ): Promise<Listing[] | null> {
    const firstPage = await this.fetchPage(filter, 0, options);
    if (firstPage.pageCount > MAX_PAGE_COUNT) return null;
    return this.fetchLaterPages(filter, firstPage, options);
  }

  private async fetchLaterPages(
    filter: ListingFilter,
    firstPage: ListingPage,
    options: ProviderRequestOptions,
  ): Promise<Listing[]> {
    const listings = [...firstPage.listings];
    for (let page = 1; page < Math.min(firstPage.pageCount, MAX_PAGE_COUNT); page += 1) {
      listings.push(...(await this.fetchPage(filter, page, options)).listings);
    }
    return listings;
  }

  /** Has no location filter, so one request serves every follower of the performer. */
  private async fetchPage(
    filter: ListingFilter,
    page: number,
    options: ProviderRequestOptions,
  ): Promise<ListingPage> {
    const query = {
      ...filter,
      sort: 'date,asc',
      size: PAGE_SIZE,
      page,
      includeTBA: 'yes',
      includeTBD: 'yes',
    };
    const response = await this.http.fetchJson('events.json', eventPageSchema, options, { query });
    return { listings: response._embedded?.events ?? [], pageCount: response.page.totalPages };
  }
}

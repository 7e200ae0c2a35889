import type { ProviderItem, ProviderStreamingService } from '../../src/providers/entries.js';
import { createSlug } from './sample-builder.js';

/** By slug. No real service has one of these ids. */
export const SAMPLE_SERVICES = {
  lumen: { id: 930_001, name: 'Lumen+' },
  'harbour-player': { id: 930_002, name: 'Harbour Player' },
  kestrel: { id: 930_003, name: 'Kestrel' },
  'picture-palace': { id: 930_004, name: 'Picture Palace' },
} satisfies Record<string, ProviderStreamingService>;

const SERVICES_BY_NETWORK: Partial<Record<string, ProviderStreamingService>> = {
  'Harbour One': SAMPLE_SERVICES['harbour-player'],
  Northlight: SAMPLE_SERVICES['harbour-player'],
  Kestrel: SAMPLE_SERVICES.kestrel,
};

export function getNetworkService(network: string): ProviderStreamingService {
  return SERVICES_BY_NETWORK[network] ?? SAMPLE_SERVICES.lumen;
}

/** Adds or removes the offer of `item` on a service, with its link. */
export function setOffer(
  item: ProviderItem,
  { id, name }: ProviderStreamingService,
  isOffered: boolean,
): void {
  item.offers = (item.offers ?? []).filter(({ serviceId }) => serviceId !== id);
  item.links = (item.links ?? []).filter(({ serviceId }) => serviceId !== id);
  if (!isOffered) return;

  const url = `https://example.com/${createSlug(name)}/${createSlug(item.title)}`;
  item.offers.push({ serviceId: id, serviceName: name });
  item.links.unshift({ kind: 'stream', name, url, serviceId: id });
}

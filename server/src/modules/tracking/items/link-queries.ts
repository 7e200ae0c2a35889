import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { CatalogLink } from '../../../database/models/catalog.js';
import { removeDuplicates } from '../../../lib/collections.js';
import { hasService } from '../../../lib/release-preferences.js';
import type { Viewer } from '../../../lib/viewer.js';
import { isPlatformStore } from '../../../providers/igdb/mapper.js';
import {
  findServiceSite,
  getDomain,
  getSearchUrl,
  isOffersPageUrl,
  isTitlePageUrl,
} from '../../../providers/tmdb/service-sites.js';
import type { Link } from './schemas.js';

function getLinkKey({ kind, name }: CatalogLink): string {
  return `${kind} ${name.toLowerCase()}`;
}

/**
 * Replaces TMDB's page of offers with the title's page on the service, if one of `links` has it,
 * or else with the service's search for `title`.
 */
function resolveUrl(
  link: CatalogLink,
  links: CatalogLink[],
  title: string,
  region: string,
): string {
  if (link.serviceId === null || !isOffersPageUrl(link.url)) return link.url;

  const site = findServiceSite({ id: link.serviceId, name: link.name }, region);
  if (site) {
    return links.find(({ url }) => isTitlePageUrl(url, site))?.url ?? getSearchUrl(site, title);
  }
  const directLink = links.find(
    (other) => getLinkKey(other) === getLinkKey(link) && !isOffersPageUrl(other.url),
  );
  return directLink?.url ?? link.url;
}

/**
 * Of two links to one service, keeps the one with a `serviceId`, whose provider must be credited.
 * Providers can differ in both the service's name and the title's path on its site.
 */
function removeDuplicateLinks(links: CatalogLink[]): CatalogLink[] {
  const serviceLinks = links.filter(({ serviceId }) => serviceId !== null);
  const isSuperseded = (link: CatalogLink): boolean =>
    link.serviceId === null &&
    serviceLinks.some(
      (other) =>
        getLinkKey(other) === getLinkKey(link) ||
        (getDomain(other.url) === getDomain(link.url) && !isOffersPageUrl(link.url)),
    );
  return removeDuplicates(
    links.filter((link) => !isSuperseded(link)),
    getLinkKey,
  );
}

function presentLink(link: CatalogLink, { releasePreferences }: Viewer): Link {
  const { kind, name, url, logoUrl, provider, serviceId } = link;
  const isSubscribed = hasService(releasePreferences, serviceId);
  const isOffersPage = isOffersPageUrl(url);
  const isPreferred = isSubscribed
    ? !isOffersPage
    : releasePreferences.platformIds.some((platformId) => isPlatformStore(name, platformId));
  return {
    kind,
    name,
    url,
    logoUrl,
    provider,
    ...(isSubscribed && { isSubscribed }),
    ...(isPreferred && { isPreferred }),
    ...(isOffersPage && { isOffersPage }),
  };
}

/** Returns where to watch, listen to or buy the item or creator `targetId` in the viewer's region. */
export function listStoredLinks(
  { models }: Database,
  { region }: Viewer,
  targetId: string,
): Promise<CatalogLink[]> {
  return models.CatalogLink.findAll({
    where: { targetId, [Op.or]: [{ region }, { region: null }] },
    order: ['id'],
    raw: true,
  });
}

/** Returns one link for each service or store of the target named `title`, the viewer's services first. */
export function presentLinks(storedLinks: CatalogLink[], viewer: Viewer, title: string): Link[] {
  const resolvedLinks = storedLinks.map((link) => ({
    ...link,
    url: resolveUrl(link, storedLinks, title, viewer.region),
  }));
  const links = removeDuplicateLinks(resolvedLinks).map((link) => presentLink(link, viewer));
  return [
    ...links.filter((link) => link.isSubscribed),
    ...links.filter((link) => !link.isSubscribed),
  ];
}

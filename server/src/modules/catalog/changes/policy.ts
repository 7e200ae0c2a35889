import type { StoredCatalogChange } from '../../../database/models/catalog-sync.js';
import { hasService, isReleaseIncluded } from '../../../lib/release-preferences.js';
import type { Viewer } from '../../../lib/viewer.js';

/** Whether a change concerns the dates that users in `region` see. */
export function isChangeInRegion(
  { regions, excludedRegions }: Pick<StoredCatalogChange, 'regions' | 'excludedRegions'>,
  region: string,
): boolean {
  return (regions?.includes(region) ?? true) && !excludedRegions?.includes(region);
}

/** Whether a change concerns the item as a whole, or one of the releases that count for a user. */
export function isChangeRelevant(
  change: StoredCatalogChange,
  { region, releasePreferences }: Pick<Viewer, 'region' | 'releasePreferences'>,
): boolean {
  const { kind, releaseType, platformIds, createdAt } = change;
  if (!isChangeInRegion(change, region)) return false;
  if (releaseType === null) return true;
  if (kind === 'new_offer') {
    return platformIds.some((serviceId) => hasService(releasePreferences, serviceId, createdAt));
  }
  return (platformIds.length > 0 ? platformIds : [null]).some((platformId) =>
    isReleaseIncluded(releasePreferences, releaseType, platformId),
  );
}

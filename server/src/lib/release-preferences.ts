import type { Category, ReleaseType } from './catalog-enums.js';

/** `id` is IGDB's platform id. */
export const GAME_PLATFORMS = [
  { id: 167, name: 'PS5' },
  { id: 48, name: 'PS4' },
  { id: 508, name: 'Switch 2' },
  { id: 130, name: 'Switch' },
  { id: 169, name: 'Xbox Series' },
  { id: 49, name: 'Xbox One' },
  { id: 6, name: 'PC' },
  { id: 14, name: 'Mac' },
];

/** Which dates count for a user. An empty list restricts nothing. */
export interface ReleasePreferences {
  /** `id` is TMDB's provider id. */
  services: { id: number; pickedAt: number }[];
  platformIds: number[];
  isTheatricalIncluded: boolean;
  isDigitalIncluded: boolean;
}

export const DEFAULT_RELEASE_PREFERENCES: ReleasePreferences = {
  services: [],
  platformIds: [],
  isTheatricalIncluded: true,
  isDigitalIncluded: true,
};

/** Whether `serviceId` is picked, and was so at `instant` if that is given. */
export function hasService(
  { services }: ReleasePreferences,
  serviceId: number | null,
  instant = Infinity,
): boolean {
  return services.some(({ id, pickedAt }) => id === serviceId && pickedAt <= instant);
}

/** Whether a date of `type` counts. `platformId` is its service or platform, or null if unknown. */
export function isReleaseIncluded(
  preferences: ReleasePreferences,
  type: ReleaseType,
  platformId: number | null,
): boolean {
  const { services, platformIds } = preferences;
  switch (type) {
    case 'theatrical':
      return preferences.isTheatricalIncluded;
    case 'digital':
      return preferences.isDigitalIncluded;
    case 'television':
      return services.length === 0;
    case 'streaming':
      return services.length === 0 || platformId === null || hasService(preferences, platformId);
    case 'early_access':
    case 'game':
      return platformIds.length === 0 || platformId === null || platformIds.includes(platformId);
    default:
      return true;
  }
}

/** Returns the categories in which an item that is out can still lack a date that counts. */
export function listRestrictedCategories(preferences: ReleasePreferences): Category[] {
  const { services, platformIds, isTheatricalIncluded, isDigitalIncluded } = preferences;
  const categories: Category[] = [];
  if (services.length > 0 || !isTheatricalIncluded || !isDigitalIncluded) categories.push('movie');
  if (platformIds.length > 0) categories.push('game');
  return categories;
}

export function getPlatformNames({ platformIds }: ReleasePreferences): string[] {
  return GAME_PLATFORMS.filter(({ id }) => platformIds.includes(id)).map(({ name }) => name);
}

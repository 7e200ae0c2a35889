import type { Category, CreatorKind } from '../../../lib/catalog-enums.js';
import type {
  ProviderCreator,
  ProviderItem,
  ProviderItemCredit,
} from '../../../providers/entries.js';

const LEAD_ROLES = ['Director', 'Creator', 'Developer'];
const LEAD_CAST_COUNT = 2;

const SERIES_KINDS_BY_CATEGORY: Partial<Record<Category, CreatorKind>> = {
  movie: 'film_collection',
  game: 'game_series',
};

/** Returns null for a film studio, whose works no provider lists. */
export function createCreditCreator(
  category: Category,
  { kind, externalId, name, role, imageUrl }: ProviderItemCredit,
): ProviderCreator | null {
  const fields = { targetType: 'creator' as const, externalIds: [externalId], name };
  if (kind === 'studio') return category === 'game' ? { ...fields, kind: 'game_studio' } : null;
  const occupation = role === 'Creator' ? 'TV creator' : role;
  return { ...fields, kind: 'person', subtitle: kind === 'cast' ? 'Actor' : occupation, imageUrl };
}

/** Returns null unless the item is in a series whose works a provider lists. */
export function createSeriesCreator({ category, series }: ProviderItem): ProviderCreator | null {
  const kind = SERIES_KINDS_BY_CATEGORY[category];
  if (!kind || !series?.externalId) return null;
  const { externalId, name, imageUrl } = series;
  return { targetType: 'creator', kind, externalIds: [externalId], name, imageUrl };
}

export function isLeadCredit(credit: ProviderItemCredit, credits: ProviderItemCredit[]): boolean {
  if (credit.kind !== 'cast') return LEAD_ROLES.includes(credit.role ?? '');
  return credits.filter(({ kind }) => kind === 'cast').indexOf(credit) < LEAD_CAST_COUNT;
}

import type { ReactElement } from 'react';

import type { IconName } from '@/components/icons/icon';
import { Chip } from '@/components/ui/chip';
import type { Category, CreatorKind } from '@/lib/api/generated';
import { CATEGORY_LABELS, CREATOR_KIND_LABELS } from '@/lib/format/categories';

const CREATOR_ICONS: Record<CreatorKind, IconName> = {
  author: 'author',
  artist: 'microphone',
  performer: 'microphone',
  person: 'user',
  film_collection: 'movie',
  game_series: 'game',
  game_studio: 'game',
};

interface CategoryBadgeProps {
  category: Category;
}

export function CategoryBadge({ category }: CategoryBadgeProps): ReactElement {
  return <Chip icon={category} label={CATEGORY_LABELS[category]} />;
}

interface CreatorBadgeProps {
  kind: CreatorKind;
}

export function CreatorBadge({ kind }: CreatorBadgeProps): ReactElement {
  return <Chip icon={CREATOR_ICONS[kind]} label={CREATOR_KIND_LABELS[kind]} />;
}

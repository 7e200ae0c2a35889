import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import type { Category, CreatorKind } from '@/lib/api/generated';
import { CATEGORY_LABELS, CREATOR_KIND_LABELS } from '@/lib/format/categories';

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
  return (
    <Chip icon={kind === 'author' ? 'author' : 'microphone'} label={CREATOR_KIND_LABELS[kind]} />
  );
}

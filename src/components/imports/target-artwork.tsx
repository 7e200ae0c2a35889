import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Cover } from '@/components/ui/cover';
import type { SearchResult } from '@/lib/api/generated';

export const ARTWORK_WIDTH = 34;

interface TargetArtworkProps {
  target: SearchResult;
}

export function TargetArtwork({ target }: TargetArtworkProps): ReactElement {
  return target.targetType === 'item' ? (
    <Cover url={target.coverUrl} category={target.category} width={ARTWORK_WIDTH} />
  ) : (
    <Avatar name={target.name} imageUrl={target.imageUrl} initialCount={2} size={ARTWORK_WIDTH} />
  );
}

import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { THUMBNAIL_WIDTH } from '@/components/ui/cover';
import { MetaLine } from '@/components/ui/meta-line';
import { RowCard, type RowCardProps } from '@/components/ui/row-card';
import type { CreatorSummary } from '@/lib/api/generated';

import { CreatorBadge } from './category-badge';

interface CreatorRowProps extends Omit<RowCardProps, 'title' | 'leading'> {
  creator: Pick<CreatorSummary, 'kind' | 'name' | 'subtitle' | 'imageUrl'>;
  /** False under a heading that already names the creator's kind. */
  hasBadge?: boolean;
}

export function CreatorRow({
  creator,
  hasBadge = true,
  children,
  ...cardProps
}: CreatorRowProps): ReactElement {
  return (
    <RowCard
      title={creator.name}
      leading={
        <Avatar
          name={creator.name}
          imageUrl={creator.imageUrl}
          size={THUMBNAIL_WIDTH}
          initialCount={2}
        />
      }
      {...cardProps}
    >
      {(hasBadge || creator.subtitle !== null) && (
        <MetaLine chip={hasBadge && <CreatorBadge kind={creator.kind} />} text={creator.subtitle} />
      )}
      {children}
    </RowCard>
  );
}

import type { ReactElement } from 'react';

import { PeopleLine } from '@/components/people/people-line';
import { PeopleNames } from '@/components/people/people-names';
import type { ItemDetails } from '@/lib/api/generated';

interface CoViewersLineProps {
  item: ItemDetails;
}

/** Empty for a show that has aired, whose progress line names the co-viewers. */
export function CoViewersLine({
  item: { category, coViewers, progress },
}: CoViewersLineProps): ReactElement | null {
  if (coViewers.length === 0 || (category === 'tv' && progress.airedCount > 0)) return null;

  return (
    <PeopleLine people={coViewers}>
      {category === 'book' ? 'Reading' : 'Watching'} with <PeopleNames people={coViewers} />
    </PeopleLine>
  );
}

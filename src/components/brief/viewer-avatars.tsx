import type { ReactElement } from 'react';

import { PeopleAvatars } from '@/components/people/people-avatars';
import { LabeledGraphic } from '@/components/ui/labeled-graphic';
import { useCurrentPerson } from '@/hooks/queries/use-current-user';
import type { Person } from '@/lib/api/generated';
import { formatNames } from '@/lib/format/viewing-groups';

const AVATAR_SIZE = 22;
const MAX_AVATAR_COUNT = 3;

interface ViewerAvatarsProps {
  coViewers: Person[];
}

/** The avatars of a viewing group. The user's own is the first to go when they do not all fit. */
export function ViewerAvatars({ coViewers }: ViewerAvatarsProps): ReactElement | null {
  const currentPerson = useCurrentPerson();
  if (coViewers.length === 0) return null;

  const people = [currentPerson, ...coViewers];
  return (
    <LabeledGraphic label={`With ${formatNames(coViewers)}`}>
      <PeopleAvatars people={people.slice(-MAX_AVATAR_COUNT)} size={AVATAR_SIZE} />
    </LabeledGraphic>
  );
}

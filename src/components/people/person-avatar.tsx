import { createContext, use, type ReactElement } from 'react';

import { Avatar } from '@/components/ui/avatar';
import type { Person } from '@/lib/api/generated';
import { getAvatarColor } from '@/lib/theme/avatar-colors';

export const HouseholdMemberIdsContext = createContext<readonly string[]>([]);

interface PersonAvatarProps {
  person: Pick<Person, 'id' | 'displayName'>;
  size?: number;
}

/** The initial of a user on their color. */
export function PersonAvatar({ person, size }: PersonAvatarProps): ReactElement {
  const color = getAvatarColor(person.id, use(HouseholdMemberIdsContext));
  return <Avatar name={person.displayName} color={color} size={size} />;
}

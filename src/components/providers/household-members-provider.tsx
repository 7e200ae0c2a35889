import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { HouseholdMemberIdsContext } from '@/components/people/person-avatar';
import { useApiClient } from '@/hooks/use-session';
import type { Household } from '@/lib/api/generated';
import { getHouseholdQuery } from '@/lib/household/queries';

function selectMemberIds(household: Household | null): string[] {
  return household?.members.map(({ id }) => id) ?? [];
}

interface HouseholdMembersProviderProps {
  children: ReactNode;
}

/** Supplies the members that avatar colors depend on. It fetches only while none are cached. */
export function HouseholdMembersProvider({
  children,
}: HouseholdMembersProviderProps): ReactElement {
  const { data: memberIds = [] } = useQuery({
    ...getHouseholdQuery(useApiClient()),
    enabled: (query) => query.state.data === undefined,
    select: selectMemberIds,
  });
  return <HouseholdMemberIdsContext value={memberIds}>{children}</HouseholdMemberIdsContext>;
}

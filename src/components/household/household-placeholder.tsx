import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { ScrollContent } from '@/components/ui/screen';
import {
  RailSkeleton,
  RowsSkeleton,
  SectionHeaderSkeleton,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui/skeleton';
import type { Household } from '@/lib/api/generated';

import { HouseholdSetup } from './household-setup';

function HouseholdSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={64} borderRadius="lg" />
      <SectionHeaderSkeleton />
      <RailSkeleton />
      <SectionHeaderSkeleton />
      <RowsSkeleton rowCount={4} />
    </SkeletonGroup>
  );
}

interface HouseholdPlaceholderProps {
  query: UseQueryResult<Household | null>;
}

/** Shown while `query` has no household: loading, offline, failed, or not a member. */
export function HouseholdPlaceholder({ query }: HouseholdPlaceholderProps): ReactElement {
  return (
    <ScrollContent onRefresh={query.refetch}>
      {query.data === null ? (
        <HouseholdSetup />
      ) : (
        <QueryPlaceholder
          query={query}
          errorTitle="Couldn’t load your household"
          skeleton={<HouseholdSkeleton />}
        />
      )}
    </ScrollContent>
  );
}

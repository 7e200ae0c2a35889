import type { ReactElement } from 'react';

import { HouseholdContent } from '@/components/household/household-content';
import { HouseholdPlaceholder } from '@/components/household/household-placeholder';
import { useHousehold } from '@/hooks/queries/use-household';

export function HouseholdScreen(): ReactElement {
  const query = useHousehold();
  if (!query.data) return <HouseholdPlaceholder query={query} />;
  return <HouseholdContent household={query.data} error={query.error} />;
}

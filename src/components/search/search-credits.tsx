import type { ReactElement } from 'react';

import { CreditRow } from '@/components/account/credit-row';
import { RowGroup } from '@/components/ui/panel';
import type { Credit } from '@/lib/api/generated';

interface SearchCreditsProps {
  credits: Credit[];
}

/** The marks that some providers' terms require beside their search results. */
export function SearchCredits({ credits }: SearchCreditsProps): ReactElement | null {
  if (credits.length === 0) return null;
  return (
    <RowGroup borderRadius="lg" marginBottom="sm" paddingVertical={0}>
      {credits.map((credit) => (
        <CreditRow key={credit.name} {...credit} />
      ))}
    </RowGroup>
  );
}

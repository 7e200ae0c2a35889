import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { useCredits } from '@/hooks/queries/use-credits';

/** TMDB's terms require this credit wherever its watch providers appear. */
export function AvailabilityCredit(): ReactElement | null {
  const credit = useCredits().data?.find(({ name }) => name === 'JustWatch');
  return credit ? <Text variant="meta">{credit.notice}</Text> : null;
}

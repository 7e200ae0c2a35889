import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-clock';
import { countDaysUntil, formatImminentDay } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/text';

interface DaysUntilProps {
  date: string | null;
}

/** A Today or Tomorrow chip, or "7 days". Empty for a past or missing `date`. */
export function DaysUntil({ date }: DaysUntilProps): ReactElement | null {
  const today = useToday();
  if (date === null || date < today) return null;

  const imminentDay = formatImminentDay(date, today);
  if (imminentDay) return <Chip tone="amber" label={imminentDay} />;
  return <Text variant="meta">{formatCount(countDaysUntil(date, today), 'day')}</Text>;
}

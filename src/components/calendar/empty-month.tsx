import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { SectionNotice } from '@/components/ui/section-notice';
import type { CategoryFilter } from '@/lib/format/categories';

const SUBJECTS: Record<CategoryFilter, string> = {
  all: 'Nothing',
  tv: 'No episodes',
  movie: 'No movies',
  book: 'No books',
  music: 'No music',
  game: 'No games',
  event: 'No events',
};

interface EmptyMonthProps {
  month: string;
  category: CategoryFilter;
}

export function EmptyMonth({ month, category }: EmptyMonthProps): ReactElement {
  const { navigate } = useNavigation();
  return (
    <SectionNotice
      icon={category === 'all' ? 'calendar' : category}
      title={`${SUBJECTS[category]} in ${format(parseISO(month), 'MMMM')}`}
      message="What you follow shows here once it has an exact date."
      action={{
        label: 'Find something to follow',
        onPress: () => navigate('Tabs', { screen: 'Brief', params: { query: '' } }, { pop: true }),
      }}
    />
  );
}

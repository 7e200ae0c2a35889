import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import type { MyList } from '@/hooks/queries/use-my-list';
import type { Category } from '@/lib/api/generated';

const EMPTY_TEXTS: Record<Category, { title: string; message: string }> = {
  tv: { title: 'No shows yet', message: 'Follow a show to track its episodes and seasons.' },
  movie: {
    title: 'No movies yet',
    message: 'Follow a movie to hear when it is in cinemas and streaming.',
  },
  book: {
    title: 'No books yet',
    message: 'Follow a book, or an author for everything they publish.',
  },
  music: {
    title: 'No music yet',
    message: 'Follow an album, or an artist for everything they release.',
  },
  game: { title: 'No games yet', message: 'Follow a game to hear on the day it comes out.' },
  event: {
    title: 'No events yet',
    message: 'Follow a performer to see their live dates near you.',
  },
};

interface MyListPlaceholderProps {
  list: MyList;
  category: Category;
  filter: string;
}

/** What My List shows while it has no rows. */
export function MyListPlaceholder({
  list,
  category,
  filter,
}: MyListPlaceholderProps): ReactElement | null {
  const navigation = useNavigation();
  const { entries, query, pendingQuery } = list;

  if (!entries) return <QueryPlaceholder query={query} errorTitle="Couldn’t load your list" />;
  if (pendingQuery) return null;
  if (filter !== '')
    return (
      <EmptyState
        icon="search"
        title="No matches"
        message={`Nothing in this list matches “${filter}”.`}
      />
    );
  return (
    <EmptyState
      icon={category}
      {...EMPTY_TEXTS[category]}
      action={{
        label: 'Find something to follow',
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Brief', params: { query: '' } }, { pop: true }),
      }}
    />
  );
}

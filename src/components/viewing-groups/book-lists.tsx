import type { ComponentProps, ReactElement } from 'react';

import { ItemRow } from '@/components/items/item-row';
import { SearchCredits } from '@/components/search/search-credits';
import { getNoMatchMessage } from '@/components/search/search-status';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { MetaLine } from '@/components/ui/meta-line';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { SectionList } from '@/components/ui/section-list';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMyList } from '@/hooks/queries/use-my-list';
import { useSearch } from '@/hooks/queries/use-search';
import type { ItemLabel, ItemSummary } from '@/lib/api/generated';

interface BookSelectionProps {
  onSelect: (book: ItemLabel) => void;
}

interface BookListProps
  extends
    BookSelectionProps,
    Pick<ComponentProps<typeof SectionList>, 'header' | 'empty' | 'paging'> {
  title: string;
  books: ItemSummary[];
}

function BookList({ title, books, onSelect, ...listProps }: BookListProps): ReactElement {
  return (
    <SectionList
      {...listProps}
      sections={[{ key: 'books', title, items: books.filter((book) => !book.customItem) }]}
      getKey={(book) => book.id}
      renderItem={(book) => (
        <ItemRow item={book} onPress={() => onSelect(book)}>
          <MetaLine text={book.subtitle} />
        </ItemRow>
      )}
    />
  );
}

export function FollowedBookList({ onSelect }: BookSelectionProps): ReactElement {
  const { entries, query } = useMyList('book', '');
  const books = entries?.flatMap((entry) => (entry.targetType === 'item' ? [entry.item] : []));
  const empty = books ? (
    <EmptyState
      icon="book"
      title="No books on your list"
      message="Search for the one you want to read."
    />
  ) : (
    <QueryPlaceholder query={query} errorTitle="Couldn’t load your books" />
  );
  return (
    <BookList
      title="On your list"
      books={books ?? []}
      empty={empty}
      paging={query}
      onSelect={onSelect}
    />
  );
}

export function BookSearchList({
  text,
  onSelect,
}: BookSelectionProps & { text: string }): ReactElement {
  const isOnline = useIsOnline();
  const {
    results,
    credits,
    unavailableCategories,
    unconfiguredCategories,
    isSearching,
    error,
    retry,
  } = useSearch(text, 'book');
  const books = results.filter((result) => result.targetType === 'item');

  const renderEmpty = (): ReactElement => {
    if (!isOnline || error || unavailableCategories.length > 0) {
      const message = isOnline
        ? 'Books can’t be searched right now.'
        : 'Reconnect to search for a book.';
      return <ErrorState title="Search unavailable" message={message} onRetry={retry} />;
    }
    if (isSearching) return <ListSkeleton />;
    return (
      <EmptyState
        icon="search"
        title="No books found"
        message={getNoMatchMessage(
          unconfiguredCategories,
          'Check the spelling, or try the author’s name.',
        )}
      />
    );
  };
  return (
    <BookList
      title="Books"
      books={books}
      header={<SearchCredits credits={credits} />}
      empty={renderEmpty()}
      onSelect={onSelect}
    />
  );
}

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderComponent } from '../../../test/support/render-component';
import { SectionList } from './section-list';
import { Text } from './text';

const SECTIONS = [
  { key: 'first', title: 'First section', items: ['Row A', 'Row B'] },
  { key: 'second', title: 'Second section', items: [] },
];

function TestList(props) {
  return (
    <SectionList
      sections={SECTIONS}
      getKey={(label) => label}
      renderItem={(label) => <Text>{label}</Text>}
      empty={<Text>No rows</Text>}
      {...props}
    />
  );
}

function createPaging(fields = {}) {
  return {
    hasNextPage: true,
    isFetching: false,
    isFetchingNextPage: false,
    isFetchNextPageError: false,
    isPaused: false,
    fetchNextPage: jest.fn(),
    ...fields,
  };
}

it('omits the heading of a section without items', async () => {
  renderComponent(<TestList />);

  expect(await screen.findByText('Row B')).toBeOnTheScreen();
  expect(screen.getByRole('heading')).toHaveTextContent('First section');
});

it('renders the empty state when no section has items', async () => {
  renderComponent(<TestList sections={[SECTIONS[1]]} />);

  expect(await screen.findByText('No rows')).toBeOnTheScreen();
});

it('requests the next page when the end is visible', async () => {
  const paging = createPaging();
  renderComponent(<TestList paging={paging} />);

  await waitFor(() => expect(paging.fetchNextPage).toHaveBeenCalledTimes(1));
});

it('defers the next page until a refetch has finished', async () => {
  const paging = createPaging({ isFetching: true });
  renderComponent(<TestList paging={paging} />);
  await screen.findByText('Row B');
  expect(paging.fetchNextPage).not.toHaveBeenCalled();

  screen.rerender(<TestList paging={{ ...paging, isFetching: false }} />);

  expect(paging.fetchNextPage).toHaveBeenCalledTimes(1);
});

it('retries a failed page only on request', async () => {
  const paging = createPaging({ isFetchNextPageError: true });
  renderComponent(<TestList paging={paging} />);
  await screen.findByText('Row B');

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(paging.fetchNextPage).toHaveBeenCalledTimes(1);
});

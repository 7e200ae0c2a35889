import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../test/support/interactions';
import { renderComponent } from '../../../test/support/render-component';
import { PeoplePicker } from './people-picker';

const PEOPLE = [
  ...Array.from({ length: 99 }, (_, index) => ({ id: `${index}`, displayName: `Friend ${index}` })),
  { id: '99', displayName: 'Zoë' },
];

beforeEach(() => {
  renderComponent(<PeoplePicker people={PEOPLE} selectedIds={['0']} onChange={jest.fn()} />);
});

it('renders a long list in steps', async () => {
  expect(screen.getAllByRole('checkbox')).toHaveLength(5);

  await pressButton('Show more');

  expect(screen.getAllByRole('checkbox')).toHaveLength(25);
});

it('keeps the selection in view beside the matches of a filter', async () => {
  await enterText('Filter this list', ' zoe');

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  expect(screen.getByRole('checkbox', { name: 'Zoë' })).not.toBeChecked();
});

import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { enterText, pressButton, pressControl } from '../../../test/support/interactions';
import { renderComponent } from '../../../test/support/render-component';
import { PeoplePicker } from './people-picker';

const PEOPLE = [
  ...Array.from({ length: 99 }, (_, index) => ({ id: `${index}`, displayName: `Friend ${index}` })),
  { id: '99', displayName: 'Zoë' },
];

function ControlledPicker({ people = PEOPLE, initialIds = ['0'] }) {
  const [selectedIds, setSelectedIds] = useState(initialIds);
  return <PeoplePicker people={people} selectedIds={selectedIds} onChange={setSelectedIds} />;
}

it('renders a short list whole and without a filter', () => {
  renderComponent(<ControlledPicker people={PEOPLE.slice(0, 7)} />);

  expect(screen.getAllByRole('checkbox')).toHaveLength(7);
  expect(screen.queryByLabelText('Filter this list')).not.toBeOnTheScreen();
});

it('renders a long list in steps', async () => {
  renderComponent(<ControlledPicker />);
  expect(screen.getAllByRole('checkbox')).toHaveLength(5);

  await pressButton('Show more');

  expect(screen.getAllByRole('checkbox')).toHaveLength(25);
});

it('keeps the selection in view beside the matches of a filter', async () => {
  renderComponent(<ControlledPicker />);

  await enterText('Filter this list', ' zoe');

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  expect(screen.getByRole('checkbox', { name: 'Zoë' })).not.toBeChecked();
});

it('keeps a row from the end of a long list after it is unchecked', async () => {
  renderComponent(<ControlledPicker initialIds={['99']} />);

  await pressControl('checkbox', 'Zoë');

  expect(screen.getByRole('checkbox', { name: 'Zoë' })).not.toBeChecked();
});

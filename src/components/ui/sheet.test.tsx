import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';

import { renderComponent } from '../../../test/support/render-component';
import { Button } from './button';
import { OptionSheet } from './option-sheet';

const OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'weekly', label: 'Weekly' },
];

function DigestPicker() {
  const [isOpen, setIsOpen] = useState(true);
  const [value, setValue] = useState('off');

  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <OptionSheet
        title="Digest"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={OPTIONS}
        value={value}
        onChange={setValue}
      />
    </>
  );
}

it('closes on a selection and reopens with that option checked', async () => {
  renderComponent(<DigestPicker />);

  fireEvent.press(await screen.findByRole('radio', { name: 'Weekly' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Open' }));

  await waitFor(() => expect(screen.getByRole('radio', { name: 'Weekly' })).toBeChecked());
});

it('hides the screen below it from screen readers', async () => {
  renderComponent(<DigestPicker />);

  await screen.findByText('Digest');

  expect(screen.queryByRole('button', { name: 'Open' })).not.toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('closes on the back button', async () => {
    renderComponent(<DigestPicker />);
    await screen.findByText('Digest');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByRole('button', { name: 'Open' })).toBeOnTheScreen();
  });
}

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';

import { renderComponent } from '../../../test/support/render-component';
import { Button } from './button';
import { OptionSheet } from './option-sheet';
import { Sheet } from './sheet';
import { SheetFooter } from './sheet-footer';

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

describe('a sheet with a footer', () => {
  async function openSheet(onClose = jest.fn()) {
    renderComponent(
      <Sheet isOpen title="Recommend" onClose={onClose}>
        <SheetFooter>
          <Button label="Send" onPress={jest.fn()} />
        </SheetFooter>
      </Sheet>,
    );
    await screen.findByRole('button', { name: 'Send' });
  }

  it('closes on the accessibility escape gesture in the footer', async () => {
    const onClose = jest.fn();
    await openSheet(onClose);

    fireEvent(screen.getByRole('button', { name: 'Send' }), 'accessibilityEscape');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('keeps the native view that receives the escape gesture in its content', async () => {
    await openSheet();

    expect(screen.getByLabelText('Recommend')).toHaveProp('collapsable', false);
  });
});

if (Platform.OS === 'android') {
  it('closes on the back button', async () => {
    renderComponent(<DigestPicker />);
    await screen.findByText('Digest');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByRole('button', { name: 'Open' })).toBeOnTheScreen();
  });
}

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Providers, renderComponent, screenReader } from '../../../test/support/render-component';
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

it('moves the screen reader to its title once it is open', async () => {
  screenReader.focusView.mockClear();

  renderComponent(<DigestPicker />);

  await waitFor(() => expect(screenReader.focusView).toHaveBeenCalledTimes(1));
  expect(screenReader.focusView.mock.lastCall[0].props.children).toBe('Digest');
});

it('is hidden from screen readers while a later sheet covers it', async () => {
  const createSheets = (isSecondOpen) => (
    <>
      <Sheet isOpen title="First" onClose={jest.fn()} />
      <Sheet isOpen={isSecondOpen} title="Second" onClose={jest.fn()} />
    </>
  );
  renderComponent(createSheets(true));
  await screen.findByText('Second');
  expect(screen.queryByText('First')).not.toBeOnTheScreen();

  screen.rerender(createSheets(false));

  expect(await screen.findByText('First')).toBeOnTheScreen();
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
  it('pads its footer by the navigation bar, which the keyboard’s height leaves out', async () => {
    render(
      <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 48, left: 0 }}>
        <Providers>
          <Sheet isOpen title="Recommend" onClose={jest.fn()}>
            <SheetFooter>
              <Button label="Send" onPress={jest.fn()} />
            </SheetFooter>
          </Sheet>
        </Providers>
      </SafeAreaInsetsContext>,
    );
    await screen.findByRole('button', { name: 'Send' });

    expect(screen.UNSAFE_getByProps({ bottomInset: 0 }).props.style).toEqual({ paddingBottom: 48 });
  });

  it('closes on the back button', async () => {
    renderComponent(<DigestPicker />);
    await screen.findByText('Digest');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByRole('button', { name: 'Open' })).toBeOnTheScreen();
  });
}

import { act, screen } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { showUndoToast } from '@/lib/toast';

import { setUpScreens } from '../../../test/support/screen-harness';

const app = setUpScreens();

function setScreenReaderEnabled(isEnabled: boolean) {
  app.services.screenReader.store.setState({ isEnabled });
}

async function launchWithScreenReader() {
  setScreenReaderEnabled(true);
  await app.renderScreen('Account');
  await screen.findByText('Sign out');
}

function getUndoDurationMs() {
  const showSuccess = jest.spyOn(toast, 'success');
  act(() => showUndoToast('Marked as watched', jest.fn()));
  return showSuccess.mock.lastCall[1].duration;
}

it('offers Undo for a minute if a screen reader is on at launch', async () => {
  await launchWithScreenReader();

  expect(getUndoDurationMs()).toBe(60_000);
});

it('offers Undo for 6 seconds once the screen reader is turned off', async () => {
  await launchWithScreenReader();

  setScreenReaderEnabled(false);

  expect(getUndoDurationMs()).toBe(6000);
});

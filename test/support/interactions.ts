import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

let doubleTapTime = 0;

/** Waits for an enabled control, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Returns the event of a tap at `pageY`. A press without one is never part of a double tap. */
export function createTap(pageY: number, timestamp: number) {
  return { currentTarget: {}, nativeEvent: { pageX: 100, pageY, timestamp } };
}

/** Returns the events of two taps on one point. The first does not repeat an earlier test's tap. */
export function createDoubleTap() {
  doubleTapTime += 60_000;
  return [createTap(100, doubleTapTime), createTap(100, doubleTapTime + 200)];
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export function findHeading(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}

export function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

/** Opens the Together tab, then the section whose pill is named `name`. */
export async function openTogether(name: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(/^Together/));
  await pressControl('tab', name);
}

export async function openSettings(app) {
  const account = await app.launchSignedIn();
  await pressButton('Account');
  await pressButton('Settings');
  return account;
}

import { act } from '@testing-library/react-native';

/**
 * Records timers from now on, and returns a function that fires the latest one of `delayMs` early.
 * Jest's fake timers never finish advancing while a screen animates.
 */
export function recordTimers(functionName: 'setTimeout' | 'setInterval') {
  const startTimer = globalThis[functionName];
  const callbacksByDelayMs = new Map();
  // Testing Library would take a `jest.spyOn` mock for a fake timer.
  globalThis[functionName] = (callback, delayMs, ...args) => {
    callbacksByDelayMs.set(delayMs, callback);
    return startTimer(callback, delayMs, ...args);
  };
  return (delayMs: number) => {
    globalThis[functionName] = startTimer;
    const callback = callbacksByDelayMs.get(delayMs);
    if (!callback) throw new Error(`${functionName} was not called with delayMs ${delayMs}`);
    act(() => void callback());
  };
}

import { act, renderHook } from '@testing-library/react-native';

import { systemClock } from '@/services/device/system-clock';

import { returnToForeground } from '../../test/support/device';
import { useNow, useToday } from './use-clock';
import { RuntimeContext } from './use-runtime';

const runtime = { services: { clock: systemClock } };

function RuntimeWrapper({ children }) {
  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}

// 23:59:30 in London, on summer time.
beforeEach(() => void jest.useFakeTimers({ now: Date.parse('2027-06-01T22:59:30Z') }));
afterEach(() => void jest.useRealTimers());

it('advances useToday at local midnight', () => {
  const { result } = renderHook(useToday, { wrapper: RuntimeWrapper });
  expect(result.current).toBe('2027-06-01');

  act(() => jest.advanceTimersByTime(30_000));

  expect(result.current).toBe('2027-06-02');
});

it('advances useToday in the foreground after days without timers', () => {
  const { result } = renderHook(useToday, { wrapper: RuntimeWrapper });

  jest.setSystemTime(Date.parse('2027-06-05T12:00:00Z'));
  returnToForeground();

  expect(result.current).toBe('2027-06-05');
});

it('advances useNow on the minute', () => {
  const { result } = renderHook(() => useNow(), { wrapper: RuntimeWrapper });

  act(() => jest.advanceTimersByTime(45_000));

  expect(result.current).toBe(Date.parse('2027-06-01T23:00:00Z'));
});

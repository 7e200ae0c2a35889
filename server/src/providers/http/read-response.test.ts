import { expect, it } from 'vitest';

import { getPauseMs } from './read-response.js';

it.each([
  [429, 2000],
  [503, 0],
])('pauses after status %i without Retry-After for %i ms', (status, expectedPauseMs) => {
  expect(getPauseMs(new Response(null, { status }), 0)).toBe(expectedPauseMs);
});

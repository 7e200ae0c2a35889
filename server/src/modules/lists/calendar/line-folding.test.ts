import fc from 'fast-check';
import { foldLines as foldLinesWithLibrary } from 'ical-generator';
import { expect, it } from 'vitest';

import { foldLines } from './line-folding.js';

it('folds any Unicode text as ical-generator does', () => {
  const lineArbitrary = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });

  fc.assert(
    fc.property(fc.array(lineArbitrary), (lines) => {
      const text = lines.join('\r\n');

      expect(foldLines(text)).toBe(foldLinesWithLibrary(text));
    }),
    { seed: 1 },
  );
});

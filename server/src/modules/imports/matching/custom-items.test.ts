import { expect, it } from 'vitest';

import { MAX_CUSTOM_TEXT_LENGTH } from '../../../lib/shared-limits.js';
import { createCustomItemFields } from './custom-items.js';

const LONG_TEXT = 'a'.repeat(MAX_CUSTOM_TEXT_LENGTH - 1);

it.each([
  ['NUL', 'Ash\0and Oath', 'Ash and Oath'],
  ['a surrogate pair across the length limit', `${LONG_TEXT}🎬`, LONG_TEXT],
])('accepts an entry whose text has %s', (_name, text, expectedText) => {
  expect(createCustomItemFields({ title: text, authors: [text] }, 'book')).toMatchObject({
    title: expectedText,
    creatorName: expectedText,
  });
});

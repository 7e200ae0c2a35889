import { randomInt } from 'node:crypto';

import { JOIN_CODE_LENGTH } from '../../../lib/shared-limits.js';

/** Omits 0, O, 1, I and L, and the letters B, S and Z, which resemble 8, 5 and 2. */
const JOIN_CODE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY23456789';

export function createJoinCode(): string {
  return Array.from({ length: JOIN_CODE_LENGTH }, () =>
    JOIN_CODE_ALPHABET.charAt(randomInt(JOIN_CODE_ALPHABET.length)),
  ).join('');
}

export function normalizeJoinCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

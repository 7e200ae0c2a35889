import type { Plan } from '../../src/lib/user-enums.js';

export const SAMPLE_ACCOUNT_NAMES = [
  'maya',
  'new',
  'limit',
  'plus',
  'sam',
  'noor',
  'jonas',
  'priya',
  'theo',
] as const;
export type SampleAccountName = (typeof SAMPLE_ACCOUNT_NAMES)[number];

interface SampleAccount {
  displayName: string;
  description: string;
  plan?: Plan;
}

export const SAMPLE_ACCOUNTS: Record<SampleAccountName, SampleAccount> = {
  maya: { displayName: 'Maya', description: 'Free, with 18 follows and a full brief' },
  new: { displayName: 'Alex', description: 'New, follows nothing' },
  limit: { displayName: 'Lena', description: 'Free, at the limit of 25 follows' },
  plus: { displayName: 'Omar', description: 'Morrow Plus, with a long list', plan: 'paid' },
  sam: { displayName: 'Sam', description: 'Lives with Maya' },
  noor: { displayName: 'Noor', description: 'Lives with Maya' },
  jonas: { displayName: 'Jonas', description: 'A friend of Maya' },
  priya: { displayName: 'Priya', description: 'A friend of Maya' },
  theo: { displayName: 'Theo', description: 'A friend of Maya' },
};

export function getSampleEmail(name: SampleAccountName): string {
  return `${name}@example.com`;
}

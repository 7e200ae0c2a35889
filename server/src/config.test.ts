import { expect, it } from 'vitest';

import { readConfig } from './config.js';

const SETTINGS = {
  DATABASE_PATH: 'morrow.sqlite',
  PUBLIC_URL: 'https://morrow.example/',
  SMTP_URL: 'smtp://127.0.0.1',
};

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(readConfig(SETTINGS).publicUrl).toBe('https://morrow.example');
});

it.each([
  ['SMTP_URL', ''],
  ['PUBLIC_URL', 'morrow.example'],
  ['PORT', 'eighty'],
])('names %s when it is %j', (name, value) => {
  expect(() => readConfig({ ...SETTINGS, [name]: value })).toThrow(name);
});

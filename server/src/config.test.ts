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

it.each([
  ['DEFAULT_PLAN', 'plus'],
  ['ALLOWED_EMAILS', 'maya'],
  ['ALLOWED_EMAILS', ' , '],
])('refuses %s=%s instead of ignoring it', (name, value) => {
  expect(() => readConfig({ ...SETTINGS, [name]: value })).toThrow(name);
});

it.each([
  [{}, '127.0.0.1'],
  [{ HOST: '0.0.0.0' }, '0.0.0.0'],
  [{ PUBLIC_URL: 'http://morrow.example' }, undefined],
  [{ PUBLIC_URL: 'http://morrow.example', TRUSTED_PROXY_COUNT: '1' }, '127.0.0.1'],
])('with %j has host %s', (settings, expectedHost) => {
  expect(readConfig({ ...SETTINGS, ...settings }).host).toBe(expectedHost);
});

it.each([
  ['smtp://user:secret@mail.example:587', true],
  ['smtp://user:secret@127.0.0.1.example', true],
  ['smtp://user:secret@127.0.0.1', false],
  ['smtp://user:secret@LOCALHOST:25', false],
  ['smtp://user:secret@[::1]', false],
  ['smtp://mail.example', false],
])('for %s has isSmtpTlsRequired %s', (SMTP_URL, isExpected) => {
  expect(readConfig({ ...SETTINGS, SMTP_URL }).isSmtpTlsRequired).toBe(isExpected);
});

import { parseAppLink } from './app-link';

const SERVER_URL = 'https://morrow.example.com';

it.each([
  ['morrow://sign-in?token=a-b_c', { kind: 'signIn', token: 'a-b_c' }],
  [`${SERVER_URL}/sign-in/?utm_source=mail&token=abc#top`, { kind: 'signIn', token: 'abc' }],
  [`${SERVER_URL}/invite?token=abc`, { kind: 'invite', token: 'abc' }],
  ['morrow://titles/1', { kind: 'screen', path: 'titles/1' }],
  ['morrow:///titles/1', { kind: 'screen', path: 'titles/1' }],
  [`${SERVER_URL}/titles/1`, { kind: 'screen', path: 'titles/1' }],
  ['morrow://', null],
  ['morrow://sign-in', null],
  [`${SERVER_URL}.example.org/sign-in?token=abc`, null],
])('parses %s', (url, expectedLink) => {
  expect(parseAppLink(url, SERVER_URL)).toEqual(expectedLink);
});

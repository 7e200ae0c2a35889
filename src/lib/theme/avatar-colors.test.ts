import { getAvatarColor } from './avatar-colors';

// All of these hash to the same color.
const MEMBER_IDS = ['a', 'g', 'm', 's', 'y', 'C', 'I', 'O'];

function listColors(memberIds) {
  return memberIds.map((id) => getAvatarColor(id, memberIds));
}

it('gives the first six members of a household different colors', () => {
  expect(new Set(listColors(MEMBER_IDS).slice(0, 6)).size).toBe(6);
});

it('reuses different colors for the members after the sixth', () => {
  expect(new Set(listColors(MEMBER_IDS).slice(6)).size).toBe(2);
});

it('keeps the colors of existing members when another joins', () => {
  expect(listColors(MEMBER_IDS).slice(0, 3)).toEqual(listColors(MEMBER_IDS.slice(0, 3)));
});

it('gives a person outside the household a color that does not depend on it', () => {
  expect(getAvatarColor('friend', MEMBER_IDS)).toBe(getAvatarColor('friend', []));
});

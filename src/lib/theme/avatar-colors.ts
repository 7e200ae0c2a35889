import { AVATAR_COLORS, type AvatarColor } from './colors';

/** Returns every avatar color, starting with the one that `personId` hashes to. */
function listPreferredColors(personId: string): AvatarColor[] {
  const hash = [...personId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const startIndex = hash % AVATAR_COLORS.length;
  return [...AVATAR_COLORS.slice(startIndex), ...AVATAR_COLORS.slice(0, startIndex)];
}

/**
 * `householdMemberIds` are in joining order. Each member takes a color that no earlier member has
 * while one is left, so all members compute the same colors and a new member changes none.
 */
export function getAvatarColor(
  personId: string,
  householdMemberIds: readonly string[],
): AvatarColor {
  const memberIndex = Math.max(0, householdMemberIds.indexOf(personId));
  const cycleStartIndex = memberIndex - (memberIndex % AVATAR_COLORS.length);
  const usedColors: AvatarColor[] = [];
  for (const id of [...householdMemberIds.slice(cycleStartIndex, memberIndex), personId]) {
    const unusedColors = listPreferredColors(id).filter((color) => !usedColors.includes(color));
    usedColors.push(...unusedColors.slice(0, 1));
  }
  return usedColors.at(-1) ?? AVATAR_COLORS[0];
}

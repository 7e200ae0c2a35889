/** The stylesheet has one `.avatar-<index>` rule for each. */
const AVATAR_COLOR_COUNT = 6;

function listPreferredIndexes(personId: string): number[] {
  const hash = Buffer.from(personId).reduce((sum, byte) => sum + byte, 0);
  return Array.from(
    { length: AVATAR_COLOR_COUNT },
    (_, offset) => (hash + offset) % AVATAR_COLOR_COUNT,
  );
}

/**
 * Must agree with the app's `getAvatarColor`: each of `householdMemberIds`, in joining order, takes
 * the first of their preferred colors that no earlier member has.
 */
export function getAvatarColorIndex(personId: string, householdMemberIds: string[]): number {
  const memberIndex = Math.max(0, householdMemberIds.indexOf(personId));
  const cycleStartIndex = memberIndex - (memberIndex % AVATAR_COLOR_COUNT);
  const usedIndexes: number[] = [];
  for (const id of [...householdMemberIds.slice(cycleStartIndex, memberIndex), personId]) {
    const unusedIndexes = listPreferredIndexes(id).filter((index) => !usedIndexes.includes(index));
    usedIndexes.push(...unusedIndexes.slice(0, 1));
  }
  return usedIndexes.at(-1) ?? 0;
}

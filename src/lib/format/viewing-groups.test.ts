import { formatMemberSetName, formatReadingProgress } from './viewing-groups';

describe('formatMemberSetName', () => {
  const NAMES = ['Maya', 'Sam', 'Noor', 'Ada', 'Ben', 'Cleo', 'Dev', 'Eli'];

  it.each([
    [1, 1, 'Just me'],
    [1, 3, 'Just me'],
    [2, 3, 'Maya and Sam'],
    [3, 3, 'Everyone'],
    [3, 4, 'Maya, Sam and Noor'],
    [4, 8, 'Maya, Sam, Noor and Ada'],
    [6, 8, 'Everyone but Dev and Eli'],
  ])('names the first %i of %i members "%s"', (setSize, householdSize, expected) => {
    const members = NAMES.slice(0, householdSize).map((name) => ({ id: name, displayName: name }));

    expect(formatMemberSetName({ members }, NAMES.slice(0, setSize), 'Maya')).toBe(expected);
  });
});

describe('formatReadingProgress', () => {
  it.each([
    [[false, false], 'Nobody has finished yet'],
    [[true, false, false], '1 of 3 finished'],
    [[true, true], 'Everyone has finished'],
  ])('formats %j as "%s"', (finishedFlags, expected) => {
    const members = finishedFlags.map((hasFinishedReading) => ({ hasFinishedReading }));

    expect(formatReadingProgress(members)).toBe(expected);
  });
});

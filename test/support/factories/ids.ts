/** Returns an id that a test can spell out in a path: `night-desk` for "Night Desk". */
export function createId(name: string): string {
  return name.toLowerCase().replace(/\W+/g, '-');
}

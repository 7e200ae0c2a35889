/** Returns "New York time" for `America/New_York`, and "Local time" for a zone with no city. */
export function formatTimeZone(timeZone: string): string {
  const [area, ...locations] = timeZone.split('/');
  const city = area === 'Etc' ? undefined : locations.at(-1);
  return `${city?.replaceAll('_', ' ') ?? 'Local'} time`;
}

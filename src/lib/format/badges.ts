// A wider badge would cover the icon of its tab.
const MAX_DISPLAYED_COUNT = 9;

export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

/** Returns the accessibility label of a control that shows `count` new entries. */
export function formatBadgeLabel(label: string, count: number): string {
  return count > 0 ? `${label}, ${formatBadgeCount(count)} new` : label;
}

import type { EntryFields } from '../../../lib/import-types.js';

/** Returns the file's own title, or else the id by which the file names the entry. */
export function getEntryTitle(fields: EntryFields): string {
  const [externalId] = fields.externalIds ?? [];
  const idLabel = externalId && `${externalId.source.toUpperCase()} ${externalId.id}`;
  return fields.title ?? fields.alternateTitle ?? idLabel ?? fields.morrowId ?? '';
}

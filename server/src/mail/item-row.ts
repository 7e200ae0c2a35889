import type { ItemLabel } from '../modules/tracking/items/schemas.js';
import type { MailRow } from './render-mail.js';

export function createItemRow(
  { id, title, coverUrl }: Pick<ItemLabel, 'id' | 'title' | 'coverUrl'>,
  publicUrl: string,
  text: Pick<MailRow, 'detail' | 'badge'>,
): MailRow {
  return { title, coverUrl, url: `${publicUrl}/titles/${id}`, ...text };
}

import { createAlertIdentity, type Alert } from '../../../lib/alert.js';
import { groupBy, removeDuplicates } from '../../../lib/collections.js';
import { formatList } from '../../../lib/text.js';
import { DAY_MS } from '../../../lib/time.js';
import type { OutboxMail } from '../../../mail/outbox.js';
import { createItemRow, summarizeTitles, type MailContent } from '../../../mail/render-mail.js';
import type { ItemLabel } from '../../tracking/items/schemas.js';
import type { FamilyBatch } from './queries.js';

const FAMILY_ALERT_LIFETIME_MS = 7 * DAY_MS;
const MAX_NAMED_TITLE_COUNT = 3;

function formatActors(additions: FamilyBatch['additions']): string {
  return formatList(new Map(additions.map(({ actor }) => [actor.id, actor.displayName])).values());
}

function getItems({ additions }: FamilyBatch): ItemLabel[] {
  return removeDuplicates(additions, ({ item }) => item.id).map(({ item }) => item);
}

/** "Sam added a show" or "Sam and Noor added 5 titles". */
function formatHeading(batch: FamilyBatch): string {
  const items = getItems(batch);
  const singleItemText = items[0]?.category === 'tv' ? 'a show' : 'a movie';
  const itemsText = items.length === 1 ? singleItemText : `${items.length} titles`;
  return `${formatActors(batch.additions)} added ${itemsText}`;
}

function formatTitles(batch: FamilyBatch): string {
  const titles = getItems(batch).map((item) => item.title);
  return summarizeTitles(titles, MAX_NAMED_TITLE_COUNT);
}

export function isPushEnabled({ familyChannel }: FamilyBatch): boolean {
  return familyChannel === 'push' || familyChannel === 'both';
}

/** `itemId` is null for several items, and the app then opens the household. */
export function getAlertContent(batch: FamilyBatch): Pick<Alert, 'itemId' | 'title' | 'body'> {
  const [firstItem, ...otherItems] = getItems(batch);
  return {
    itemId: firstItem && otherItems.length === 0 ? firstItem.id : null,
    title: formatHeading(batch),
    body: formatTitles(batch),
  };
}

/** Stores no name or title. `filterValidJobs` adds the text whenever the alert is read. */
export function createFamilyAlert(batch: FamilyBatch, now: number): Alert {
  return {
    ...createAlertIdentity(batch.recipientId, 'family', null, String(batch.id)),
    title: '',
    body: '',
    sendAt: now,
    expiresAt: now + FAMILY_ALERT_LIFETIME_MS,
    localDate: null,
    localHour: null,
    details: { eventId: batch.id },
  };
}

export function createFamilyMail({ id, recipientId }: FamilyBatch): OutboxMail {
  return { userId: recipientId, list: 'family', content: { familyBatchId: id } };
}

export function createFamilyMailContent(batch: FamilyBatch, publicUrl: string): MailContent {
  const rows = [...groupBy(batch.additions, ({ item }) => item.id).values()].map((additions) =>
    createItemRow(additions[0].item, publicUrl, { detail: `Added by ${formatActors(additions)}` }),
  );
  return {
    subject: `${formatActors(batch.additions)} added ${formatTitles(batch)}`,
    heading: formatHeading(batch),
    paragraphs: ['Open Household in the Morrow app to choose who watches.'],
    sections: [{ rows }],
    footnote: 'You chose to get an email when someone in your household adds a show or movie.',
  };
}

import { Eta } from 'eta';
import path from 'node:path';

import type { Item } from '../database/models/catalog.js';
import { formatList } from '../lib/text.js';
import type { MailMessage } from './transport.js';

const MAX_SUBJECT_TITLE_COUNT = 2;

export interface MailRow {
  title: string;
  detail: string;
  url: string;
  coverUrl: string | null;
  /** Shown as an amber chip. */
  badge?: string;
}

/** The content of any email, as plain text; the layout escapes it. */
export interface MailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  sections?: { rows: MailRow[] }[];
  action?: { label: string; url: string };
  /** Says why the recipient gets this email. */
  footnote: string;
  unsubscribeUrl?: string;
}

const views = path.join(import.meta.dirname, 'templates');
const htmlTemplates = new Eta({ views, cache: true });
const textTemplates = new Eta({ views, cache: true, autoEscape: false, autoTrim: false });

export function createItemRow(
  { id, title, coverUrl }: Pick<Item, 'id' | 'title' | 'coverUrl'>,
  publicUrl: string,
  text: Pick<MailRow, 'detail' | 'badge'>,
): MailRow {
  return { title, coverUrl, url: `${publicUrl}/titles/${id}`, ...text };
}

/** "A", "A and B" or, with more than `maxCount` titles, "A, B and 3 more". */
export function summarizeTitles(titles: string[], maxCount = MAX_SUBJECT_TITLE_COUNT): string {
  const otherCount = titles.length - maxCount;
  return formatList(otherCount > 0 ? [...titles.slice(0, maxCount), `${otherCount} more`] : titles);
}

export function renderMail(content: MailContent): Pick<MailMessage, 'subject' | 'text' | 'html'> {
  return {
    subject: content.subject,
    text: textTemplates.render('text', content),
    html: htmlTemplates.render('html', content),
  };
}

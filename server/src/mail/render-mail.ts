import { Eta } from 'eta';
import path from 'node:path';

import type { MailMessage } from './transport.js';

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

export function renderMail(content: MailContent): Pick<MailMessage, 'subject' | 'text' | 'html'> {
  return {
    subject: content.subject,
    text: textTemplates.render('text', content),
    html: htmlTemplates.render('html', content),
  };
}

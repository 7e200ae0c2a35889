import type { PageView } from '../page.js';

export interface PageLink {
  label: string;
  href: string;
}

/** The content of an empty, error or confirmation state. */
export interface Message {
  icon: string;
  heading: string;
  text: string;
  link?: PageLink;
}

export function createMessageView(message: Message, status = 200): PageView {
  return { template: 'message', title: message.heading, status, data: { message } };
}

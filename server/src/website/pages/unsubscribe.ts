import { MAILING_LISTS } from '../../mail/mailing-lists.js';
import {
  endMailSubscription,
  findMailSubscription,
  type MailSubscription,
} from '../../mail/unsubscribe.js';
import type { PageView, PublicPageInput } from '../page.js';
import { createPath, readToken } from '../paths.js';
import { createMessageView, type Message } from '../views/message.js';

const SETTINGS_LINK = { label: 'Email settings', href: '/settings#emails' };

const INVALID_LINK_MESSAGE: Message = {
  icon: 'link-break-bold',
  heading: 'Link no longer valid',
  text: 'You can switch off any of these emails in Settings.',
  link: SETTINGS_LINK,
};

function createUnsubscribedView({ list }: MailSubscription): PageView {
  return createMessageView({
    icon: 'check-bold',
    heading: 'You are unsubscribed',
    text: `Morrow will send you no more ${MAILING_LISTS[list].label}. You can switch them back on in Settings.`,
    link: SETTINGS_LINK,
  });
}

export async function showUnsubscribeForm({
  context,
  request,
}: PublicPageInput): Promise<PageView> {
  const token = readToken(request.query);
  const subscription = await findMailSubscription(context.database, token);
  if (!subscription) return createMessageView(INVALID_LINK_MESSAGE, 404);

  const mailingList = MAILING_LISTS[subscription.list];
  if (!mailingList.isSubscribed(subscription.user)) return createUnsubscribedView(subscription);
  return {
    template: 'unsubscribe',
    title: 'Unsubscribe',
    data: { listLabel: mailingList.label, formPath: createPath('/unsubscribe', { token }) },
  };
}

/** Also answers a mail client's RFC 8058 post, which has no cookie and must not be redirected. */
export async function submitUnsubscribeForm({
  context,
  request,
}: PublicPageInput): Promise<PageView> {
  const subscription = await endMailSubscription(context.database, readToken(request.query));
  return subscription
    ? createUnsubscribedView(subscription)
    : createMessageView(INVALID_LINK_MESSAGE, 404);
}

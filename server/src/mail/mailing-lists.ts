import type { User } from '../database/models/accounts.js';
import type { MailingListName } from '../lib/user-enums.js';

interface MailingList {
  /** Completes "Unsubscribe from". */
  label: string;
  isSubscribed(user: User): boolean;
  /** Returns the preferences that stop the emails and leave push alerts as they are. */
  getUnsubscribeUpdate(user: User): Partial<User>;
}

export const MAILING_LISTS: Record<MailingListName, MailingList> = {
  release: {
    label: 'release emails',
    isSubscribed: (user) => user.isReleaseEmailEnabled,
    getUnsubscribeUpdate: () => ({ isReleaseEmailEnabled: false }),
  },
  digest: {
    label: 'digest emails',
    isSubscribed: (user) => user.digest !== 'off',
    getUnsubscribeUpdate: () => ({ digest: 'off' }),
  },
  family: {
    label: 'family alert emails',
    isSubscribed: (user) => ['email', 'both'].includes(user.familyChannel),
    getUnsubscribeUpdate: (user) => ({
      familyChannel: ['push', 'both'].includes(user.familyChannel) ? 'push' : 'none',
    }),
  },
};

import { Op } from 'sequelize';

import { formatInstant } from '../../../lib/time.js';
import { defineSection, type ExportSection } from './define-section.js';
import { SOCIAL_SECTIONS } from './social-sections.js';
import { TRACKING_SECTIONS } from './tracking-sections.js';

/** Fields are listed one by one, so that no token and no other person's address is ever exported. */
export const EXPORT_SECTIONS: Record<string, ExportSection> = {
  ...TRACKING_SECTIONS,
  ...SOCIAL_SECTIONS,
  // A family alert or email describes other members' follows, which may have become private since.
  alerts: defineSection('AlertJob', {
    where: { kind: { [Op.ne]: 'family' } },
    createRecord: ({ kind, title, body, state, sendAt }) => ({
      kind,
      title,
      body,
      state,
      sendAt: formatInstant(sendAt),
    }),
  }),
  queuedEmails: defineSection('OutboxMail', {
    where: { list: { [Op.ne]: 'family' } },
    createRecord: ({ list, content }) => ({
      list,
      subject: 'subject' in content ? content.subject : null,
      releases: 'releases' in content ? content.releases : null,
    }),
  }),
  watchPromptAnswers: defineSection('WatchPromptAnswer', {
    createRecord: ({ dedupeKey, answeredAt }) => ({
      alertKey: dedupeKey,
      answeredAt: formatInstant(answeredAt),
    }),
  }),
  purchases: defineSection('Purchase', {
    createRecord: ({ period, isActive, isRenewing, expiresAt }) => ({
      period,
      isActive,
      isRenewing,
      expiresAt: formatInstant(expiresAt),
    }),
  }),
  planGrants: defineSection('PlanGrant', {
    createRecord: ({ createdAt }) => ({ createdAt: formatInstant(createdAt) }),
  }),
  digests: defineSection('User', {
    userKeys: ['id'],
    where: { lastDigestDate: { [Op.ne]: '' } },
    createRecord: ({ lastDigestDate }) => ({ lastDate: lastDigestDate }),
  }),
  exportedCalendarEvents: defineSection('CalendarRevision', {
    createRecord: ({ content, sequence }) => ({ content, sequence }),
  }),
  sessions: defineSection('Session', {
    createRecord: ({ expiresAt }) => ({ expiresAt: formatInstant(expiresAt) }),
  }),
  devices: defineSection('Device', {
    userKeys: ['$session.user_id$'],
    include: ['session'],
    createRecord: ({ hasNotificationPermission, scheduledAlertKeys }) => ({
      hasNotificationPermission,
      scheduledAlertKeys,
    }),
  }),
  appliedMutations: defineSection('AppliedMutation', {
    createRecord: ({ appliedAt }) => ({ appliedAt: formatInstant(appliedAt) }),
  }),
};

import { Op } from 'sequelize';

import type { Creator, Episode, Item } from '../../../database/models/catalog.js';
import type { TargetType } from '../../../lib/catalog-enums.js';
import { splitIntoChunks } from '../../../lib/collections.js';
import { formatInstant } from '../../../lib/time.js';
import { catalogSection } from './catalog-section.js';
import { defineManagedUserSection, defineSection, type ExportSection } from './define-section.js';

const SHOWS_PER_BATCH = 10;

interface TargetRow {
  targetType: TargetType;
  targetId: string;
  item: Item | null;
  creator: Creator | null;
}

function getTargetFields({ targetType, targetId, item, creator }: TargetRow): object {
  return { targetType, targetId, name: item?.title ?? creator?.name ?? null };
}

function getItemFields({ itemId, item }: { itemId: string; item: Item }): object {
  return { itemId, title: item.title };
}

function getEpisodeFields({ season, number, title, airDate, deletedAt }: Episode): object {
  return { season, number, title, airDate, isRemoved: deletedAt !== null };
}

/** A user can have hundreds of thousands of marks, so they are read a few shows at a time. */
const episodeMarks: ExportSection = {
  modelName: 'EpisodeMark',
  async *generateBatches({ EpisodeMark }, userId) {
    const shows = await EpisodeMark.findAll({
      attributes: ['itemId'],
      where: { userId },
      group: 'itemId',
    });
    for (const batch of splitIntoChunks(shows, SHOWS_PER_BATCH)) {
      const marks = await EpisodeMark.findAll({
        attributes: ['itemId', 'isDone', 'completedAt', 'updatedAt'],
        where: { userId, itemId: batch.map(({ itemId }) => itemId) },
        include: [
          { association: 'item', attributes: ['title'] },
          {
            association: 'episode',
            attributes: ['season', 'number', 'title', 'airDate', 'deletedAt'],
          },
        ],
        raw: true,
        nest: true,
      });
      yield marks.map((mark) => ({
        itemId: mark.itemId,
        title: mark.item.title,
        isDone: Number(mark.isDone) === 1,
        completedAt: mark.completedAt === null ? null : formatInstant(mark.completedAt),
        updatedAt: formatInstant(mark.updatedAt),
        episode: getEpisodeFields(mark.episode),
      }));
    }
  },
};

const itemMarks = defineSection('ItemMark', {
  fields: ['isDone', 'completedAt', 'updatedAt'],
  include: ['item'],
  deriveFields: getItemFields,
});

const viewingGroups = defineSection('ViewingGroupMember', {
  fields: ['kind', 'joinedAt'],
  include: ['item'],
  deriveFields: getItemFields,
});

/**
 * Fields are listed one by one, so that no token and no other person's address is ever exported.
 * Nor is the author of a mark, whom a block may hide from the user.
 */
export const EXPORT_SECTIONS: Record<string, ExportSection> = {
  follows: defineSection('Follow', {
    fields: ['isFollowed', 'isMuted', 'alertMode', 'isPrivate', 'followedAt', 'updatedAt'],
    include: ['item', 'creator'],
    deriveFields: getTargetFields,
  }),
  episodeMarks,
  itemMarks,
  hiddenItems: defineSection('HiddenItem', {
    fields: ['hiddenAt'],
    include: ['item'],
    deriveFields: getItemFields,
  }),
  loves: defineSection('ItemLove', {
    fields: ['isLoved', 'updatedAt'],
    include: ['item'],
    deriveFields: getItemFields,
  }),
  catalog: catalogSection,
  customItems: defineSection('CustomItem', {
    fields: [
      'id',
      'category',
      'title',
      'creatorName',
      'date',
      'datePrecision',
      'isSearchEnabled',
      'createdAt',
    ],
  }),
  customItemMatches: defineSection('CustomItemMatch', {
    userKeys: ['$customItem.user_id$'],
    fields: ['customId', 'isDeclined', 'createdAt'],
    include: ['customItem', 'item'],
    deriveFields: getItemFields,
  }),
  countdowns: defineSection('Countdown', {
    include: ['item'],
    deriveFields: (countdown) => ({ ...getItemFields(countdown), release: countdown.releaseKey }),
  }),
  eventLocations: defineSection('EventLocation', {
    fields: ['name', 'latitude', 'longitude', 'radiusKm'],
  }),
  friends: defineSection('Friendship', {
    userKeys: ['ownerId'],
    fields: ['categories', 'isFinishedIncluded', 'isTogetherEnabled', 'createdAt'],
    include: ['viewer'],
    deriveFields: ({ viewer }) => ({ name: viewer.displayName }),
  }),
  invites: defineSection('Invite', {
    userKeys: ['inviterId'],
    fields: ['categories', 'isFinishedIncluded', 'createdAt', 'expiresAt', 'closedAt'],
  }),
  // A row in which the user is only the excluded person would reveal a block.
  inviteExclusions: defineSection('InviteExclusion', {
    userKeys: ['actorId'],
    fields: ['createdAt'],
  }),
  recommendations: defineSection('Recommendation', {
    userKeys: ['recipientId', 'senderId'],
    fields: ['note', 'createdAt'],
    include: ['item', 'sender', 'recipient'],
    deriveFields: (recommendation) => ({
      ...getItemFields(recommendation),
      sender: recommendation.sender.displayName,
      recipient: recommendation.recipient.displayName,
    }),
  }),
  feedEvents: defineSection('FeedEvent', {
    userKeys: ['actorId'],
    fields: ['kind', 'createdAt'],
    include: ['item', 'creator'],
    deriveFields: getTargetFields,
  }),
  feedReadMarkers: defineSection('FeedReadMarker', { fields: ['seenUntil'] }),
  blocks: defineSection('Block', {
    userKeys: ['blockerId'],
    fields: ['createdAt'],
    include: ['blocked'],
    deriveFields: ({ blocked }) => ({ name: blocked.displayName }),
  }),
  reports: defineSection('Report', {
    userKeys: ['reporterId'],
    fields: ['reason', 'details', 'createdAt'],
    include: ['target'],
    deriveFields: ({ target }) => ({ name: target.displayName }),
  }),
  shareLinks: defineSection('ShareLink', {
    userKeys: ['ownerId'],
    fields: ['categories', 'createdAt', 'revokedAt'],
  }),
  calendarSubscriptions: defineSection('CalendarSubscription', { fields: ['createdAt'] }),
  households: defineSection('HouseholdMember', {
    include: ['household'],
    deriveFields: ({ household }) => ({ name: household.name }),
  }),
  householdJoinAttempts: defineSection('HouseholdJoinAttempt', { fields: ['attemptedAt'] }),
  viewingGroups,
  managedUsers: defineManagedUserSection(
    defineSection('User', { userKeys: ['id'], fields: ['createdAt'] }),
  ),
  managedUserEpisodeMarks: defineManagedUserSection(episodeMarks),
  managedUserItemMarks: defineManagedUserSection(itemMarks),
  managedUserViewingGroups: defineManagedUserSection(viewingGroups),
  readingInvitations: defineSection('ReadingInvitation', {
    userKeys: ['inviterId', 'inviteeId'],
    fields: ['createdAt'],
    include: ['item', 'inviter', 'invitee'],
    deriveFields: (invitation) => ({
      ...getItemFields(invitation),
      inviter: invitation.inviter.displayName,
      invitee: invitation.invitee.displayName,
    }),
  }),
  // A family alert or email describes other members' follows, which may have become private since.
  alerts: defineSection('AlertJob', {
    where: { kind: { [Op.ne]: 'family' } },
    fields: ['kind', 'title', 'body', 'state', 'sendAt', 'isEmailed'],
  }),
  queuedEmails: defineSection('OutboxMail', {
    where: { list: { [Op.ne]: 'family' } },
    fields: ['list'],
    deriveFields: ({ content }) => ({
      subject: 'subject' in content ? content.subject : null,
      releases: 'releases' in content ? content.releases : null,
      notices: 'notices' in content ? content.notices : null,
    }),
  }),
  watchPromptAnswers: defineSection('WatchPromptAnswer', {
    fields: ['answeredAt'],
    deriveFields: ({ dedupeKey }) => ({ alertKey: dedupeKey }),
  }),
  purchases: defineSection('Purchase', {
    fields: ['period', 'isActive', 'isRenewing', 'expiresAt'],
  }),
  planGrants: defineSection('PlanGrant', { fields: ['createdAt'] }),
  digests: defineSection('User', {
    userKeys: ['id'],
    where: { lastDigestDate: { [Op.ne]: '' } },
    deriveFields: ({ lastDigestDate }) => ({ lastDate: lastDigestDate }),
  }),
  exportedCalendarEvents: defineSection('CalendarRevision', { fields: ['content', 'sequence'] }),
  sessions: defineSection('Session', { fields: ['expiresAt'] }),
  devices: defineSection('Device', {
    userKeys: ['$session.user_id$'],
    fields: ['hasNotificationPermission', 'scheduledAlertKeys', 'syncedAt'],
    include: ['session'],
  }),
  imports: defineSection('Import', {
    fields: ['status', 'contents', 'result', 'createdAt', 'confirmedAt'],
  }),
  appliedMutations: defineSection('AppliedMutation', { fields: ['appliedAt'] }),
};

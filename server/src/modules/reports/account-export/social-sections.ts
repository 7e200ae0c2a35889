import { formatInstant } from '../../../lib/time.js';
import { defineSection } from './define-section.js';
import { getItemFields, getTargetFields } from './tracking-sections.js';

export const SOCIAL_SECTIONS = {
  friends: defineSection('Friendship', {
    userKeys: ['ownerId'],
    include: ['viewer'],
    createRecord: (friendship) => ({
      name: friendship.viewer.displayName,
      categories: friendship.categories,
      isFinishedIncluded: friendship.isFinishedIncluded,
      isTogetherEnabled: friendship.isTogetherEnabled,
      createdAt: formatInstant(friendship.createdAt),
    }),
  }),
  invites: defineSection('Invite', {
    userKeys: ['inviterId'],
    createRecord: ({ categories, isFinishedIncluded, createdAt, expiresAt, closedAt }) => ({
      categories,
      isFinishedIncluded,
      createdAt: formatInstant(createdAt),
      expiresAt: formatInstant(expiresAt),
      closedAt: closedAt === null ? null : formatInstant(closedAt),
    }),
  }),
  recommendations: defineSection('Recommendation', {
    userKeys: ['recipientId', 'senderId'],
    include: ['item', 'sender', 'recipient'],
    createRecord: (recommendation) => ({
      ...getItemFields(recommendation),
      sender: recommendation.sender.displayName,
      recipient: recommendation.recipient.displayName,
      note: recommendation.note,
      createdAt: formatInstant(recommendation.createdAt),
    }),
  }),
  feedEvents: defineSection('FeedEvent', {
    userKeys: ['actorId'],
    include: ['item', 'creator'],
    createRecord: (event) => ({
      kind: event.kind,
      ...getTargetFields(event),
      createdAt: formatInstant(event.createdAt),
    }),
  }),
  feedReadMarkers: defineSection('FeedReadMarker', {
    createRecord: ({ seenUntil }) => ({ seenUntil: formatInstant(seenUntil) }),
  }),
  blocks: defineSection('Block', {
    userKeys: ['blockerId'],
    include: ['blocked'],
    createRecord: ({ blocked, createdAt }) => ({
      name: blocked.displayName,
      createdAt: formatInstant(createdAt),
    }),
  }),
  reports: defineSection('Report', {
    userKeys: ['reporterId'],
    include: ['target'],
    createRecord: ({ target, reason, details, createdAt }) => ({
      name: target.displayName,
      reason,
      details,
      createdAt: formatInstant(createdAt),
    }),
  }),
  shareLinks: defineSection('ShareLink', {
    userKeys: ['ownerId'],
    createRecord: ({ categories, createdAt, revokedAt }) => ({
      categories,
      createdAt: formatInstant(createdAt),
      revokedAt: revokedAt === null ? null : formatInstant(revokedAt),
    }),
  }),
  households: defineSection('HouseholdMember', {
    include: ['household'],
    createRecord: ({ household }) => ({ name: household.name }),
  }),
  householdJoinAttempts: defineSection('HouseholdJoinAttempt', {
    createRecord: ({ attemptedAt }) => ({ attemptedAt: formatInstant(attemptedAt) }),
  }),
  viewingGroups: defineSection('ViewingGroupMember', {
    include: ['item'],
    createRecord: (member) => ({
      ...getItemFields(member),
      kind: member.kind,
      joinedAt: formatInstant(member.joinedAt),
    }),
  }),
  readingInvitations: defineSection('ReadingInvitation', {
    userKeys: ['inviterId', 'inviteeId'],
    include: ['item', 'inviter', 'invitee'],
    createRecord: (invitation) => ({
      ...getItemFields(invitation),
      inviter: invitation.inviter.displayName,
      invitee: invitation.invitee.displayName,
      createdAt: formatInstant(invitation.createdAt),
    }),
  }),
};

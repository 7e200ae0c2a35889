import type { Models } from './index.js';

function defineAccountAssociations(models: Models): void {
  models.Session.belongsTo(models.User, { as: 'user', foreignKey: 'userId' });
  models.Purchase.belongsTo(models.User, { as: 'user', foreignKey: 'userId' });
  models.PlanGrant.belongsTo(models.User, { as: 'user', foreignKey: 'userId' });
}

function defineCatalogAssociations(models: Models): void {
  models.Item.hasMany(models.Release, { as: 'releases', foreignKey: 'itemId' });
  models.Item.hasMany(models.Episode, { as: 'episodes', foreignKey: 'itemId' });
  models.Release.belongsTo(models.Item, { as: 'item', foreignKey: 'itemId' });
  models.Episode.belongsTo(models.Item, { as: 'item', foreignKey: 'itemId' });
  models.Trailer.belongsTo(models.Item, { as: 'item', foreignKey: 'itemId' });
  models.CreatorItem.belongsTo(models.Creator, { as: 'creator', foreignKey: 'creatorId' });
  models.CreatorItem.belongsTo(models.Item, { as: 'item', foreignKey: 'itemId' });
  models.ExternalId.belongsTo(models.Item, { as: 'item', foreignKey: 'targetId' });
  models.ExternalId.belongsTo(models.Creator, { as: 'creator', foreignKey: 'targetId' });
  models.RefreshState.belongsTo(models.Item, { as: 'item', foreignKey: 'targetId' });
  models.RefreshState.belongsTo(models.Creator, { as: 'creator', foreignKey: 'targetId' });
  models.CatalogChange.belongsTo(models.Item, { as: 'item', foreignKey: 'itemId' });
  models.PopularItem.belongsTo(models.Item, { as: 'item', foreignKey: 'itemId' });
}

function defineTrackingAssociations(models: Models): void {
  models.Follow.belongsTo(models.User, { as: 'user', foreignKey: 'userId' });
  models.Follow.belongsTo(models.Item, { as: 'item', foreignKey: 'targetId' });
  models.Follow.belongsTo(models.Creator, { as: 'creator', foreignKey: 'targetId' });
  models.EpisodeMark.belongsTo(models.User, { as: 'user', foreignKey: 'userId' });
  models.EpisodeMark.belongsTo(models.Item, { as: 'item', foreignKey: 'itemId' });
  models.EpisodeMark.belongsTo(models.Episode, { as: 'episode', foreignKey: 'episodeId' });
  models.EpisodeMark.belongsTo(models.User, { as: 'markedBy', foreignKey: 'markedByUserId' });
  models.ItemMark.belongsTo(models.User, { as: 'markedBy', foreignKey: 'markedByUserId' });
  models.ItemMark.belongsTo(models.User, { as: 'user', foreignKey: 'userId' });
  models.ItemMark.belongsTo(models.Item, { as: 'item', foreignKey: 'itemId' });
  models.ItemLove.belongsTo(models.User, { as: 'user', foreignKey: 'userId' });
  models.ItemLove.belongsTo(models.Item, { as: 'item', foreignKey: 'itemId' });
  models.CreatorItem.hasMany(models.ItemLove, {
    as: 'loves',
    sourceKey: 'itemId',
    foreignKey: 'itemId',
  });
  models.AppliedMutation.belongsTo(models.User, { as: 'user', foreignKey: 'userId' });
  models.EventLocation.belongsTo(models.User, { as: 'user', foreignKey: 'userId' });
  models.Countdown.belongsTo(models.User, { as: 'user', foreignKey: 'userId' });
  models.Countdown.belongsTo(models.Item, { as: 'item', foreignKey: 'itemId' });
  models.CalendarRevision.belongsTo(models.User, { as: 'user', foreignKey: 'userId' });
}

function defineFriendAssociations(models: Models): void {
  models.Friendship.belongsTo(models.User, { as: 'owner', foreignKey: 'ownerId' });
  models.Friendship.belongsTo(models.User, { as: 'viewer', foreignKey: 'viewerId' });
  models.Invite.belongsTo(models.User, { as: 'inviter', foreignKey: 'inviterId' });
  models.Block.belongsTo(models.User, { as: 'blocker', foreignKey: 'blockerId' });
  models.Block.belongsTo(models.User, { as: 'blocked', foreignKey: 'blockedId' });
  models.Report.belongsTo(models.User, { as: 'reporter', foreignKey: 'reporterId' });
  models.Report.belongsTo(models.User, { as: 'target', foreignKey: 'targetId' });
  models.Recommendation.belongsTo(models.User, { as: 'sender', foreignKey: 'senderId' });
  models.Recommendation.belongsTo(models.User, { as: 'recipient', foreignKey: 'recipientId' });
  models.Recommendation.belongsTo(models.Item, { as: 'item', foreignKey: 'itemId' });
  models.FeedEvent.belongsTo(models.User, { as: 'actor', foreignKey: 'actorId' });
  models.FeedEvent.belongsTo(models.Item, { as: 'item', foreignKey: 'targetId' });
  models.FeedEvent.belongsTo(models.Creator, { as: 'creator', foreignKey: 'targetId' });
  models.FeedReadMarker.belongsTo(models.User, { as: 'user', foreignKey: 'userId' });
  models.ShareLink.belongsTo(models.User, { as: 'owner', foreignKey: 'ownerId' });
}

function defineHouseholdAssociations(models: Models): void {
  models.Household.hasMany(models.HouseholdMember, { as: 'members', foreignKey: 'householdId' });
  models.HouseholdMember.belongsTo(models.Household, {
    as: 'household',
    foreignKey: 'householdId',
  });
  models.HouseholdMember.belongsTo(models.User, { as: 'user', foreignKey: 'userId' });
  models.HouseholdJoinAttempt.belongsTo(models.User, { as: 'user', foreignKey: 'userId' });
  models.ViewingGroupMember.belongsTo(models.User, { as: 'user', foreignKey: 'userId' });
  models.ViewingGroupMember.belongsTo(models.Item, { as: 'item', foreignKey: 'itemId' });
  models.ReadingInvitation.belongsTo(models.User, { as: 'inviter', foreignKey: 'inviterId' });
  models.ReadingInvitation.belongsTo(models.User, { as: 'invitee', foreignKey: 'inviteeId' });
  models.ReadingInvitation.belongsTo(models.Item, { as: 'item', foreignKey: 'itemId' });
  models.FamilyAddition.belongsTo(models.User, { as: 'actor', foreignKey: 'actorId' });
  models.FamilyAddition.belongsTo(models.User, { as: 'recipient', foreignKey: 'recipientId' });
  models.FamilyAddition.belongsTo(models.Item, { as: 'item', foreignKey: 'itemId' });
}

function defineAlertAssociations(models: Models): void {
  models.Device.belongsTo(models.Session, { as: 'session', foreignKey: 'sessionTokenHash' });
  models.AlertJob.belongsTo(models.User, { as: 'user', foreignKey: 'userId' });
  models.WatchPromptAnswer.belongsTo(models.User, { as: 'user', foreignKey: 'userId' });
  models.OutboxMail.belongsTo(models.User, { as: 'user', foreignKey: 'userId' });
}

export function defineAssociations(models: Models): void {
  defineAccountAssociations(models);
  defineCatalogAssociations(models);
  defineTrackingAssociations(models);
  defineFriendAssociations(models);
  defineHouseholdAssociations(models);
  defineAlertAssociations(models);
}

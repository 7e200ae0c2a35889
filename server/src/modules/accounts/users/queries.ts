import type { FindOptions } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import { createJsonBooleanSql } from '../../../database/sql.js';
import { HttpError } from '../../../http/errors.js';
import { presentPerson } from './person.js';
import { getAlertHoursByKind, getEnabledAlertKinds, getFollowLimit } from './policy.js';
import type { CurrentUser, Person } from './schemas.js';

/** A `users` row as the JSON of a `User`, for hot reads that skip model instances. */
export const USER_JSON_SQL = `json_object(
  'id', users.id, 'email', users.email, 'displayName', users.display_name, 'plan', users.plan,
  'theme', users.theme, 'timeZone', users.time_zone, 'region', users.region,
  'language', users.language, 'alertHour', users.alert_hour,
  'alertKinds', json(users.alert_kinds), 'alertHoursByKind', json(users.alert_hours_by_kind),
  'digest', users.digest, 'familyChannel', users.family_channel,
  'isFeedEnabled', ${createJsonBooleanSql('users.is_feed_enabled')},
  'isReleaseEmailEnabled', ${createJsonBooleanSql('users.is_release_email_enabled')},
  'nextAlertAt', users.next_alert_at, 'createdAt', users.created_at)`;

/** A `users` row as the JSON of a `Person`. An email address never stands in for a missing name. */
export const PERSON_JSON_SQL = `json_object(
  'id', users.id, 'displayName', coalesce(users.display_name, 'Someone'))`;

export async function getUser(database: Database, userId: string): Promise<User> {
  const user = await database.models.User.findByPk(userId);
  if (!user) throw new HttpError('not_found', `User ${userId} does not exist`);
  return user.get();
}

export async function listUsers(database: Database, options: FindOptions<User>): Promise<User[]> {
  const users = await database.models.User.findAll(options);
  return users.map((user) => user.get());
}

export async function getPerson(database: Database, userId: string): Promise<Person> {
  return presentPerson(await getUser(database, userId));
}

/** Counts the follows to which the plan's limit applies. */
export function countFollows(database: Database, userId: string): Promise<number> {
  return database.models.Follow.count({ where: { userId, isFollowed: true } });
}

export async function getCurrentUser(database: Database, user: User): Promise<CurrentUser> {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    plan: user.plan,
    timeZone: user.timeZone,
    region: user.region,
    language: user.language,
    theme: user.theme,
    alertHour: user.alertHour,
    alertKinds: getEnabledAlertKinds(user),
    alertHoursByKind: getAlertHoursByKind(user),
    digest: user.digest,
    familyChannel: user.familyChannel,
    isFeedEnabled: user.isFeedEnabled,
    isReleaseEmailEnabled: user.isReleaseEmailEnabled,
    followCount: await countFollows(database, user.id),
    followLimit: getFollowLimit(user),
  };
}

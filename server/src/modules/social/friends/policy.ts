import { createTargetCategorySql } from '../../tracking/follows/sql.js';
import { createIsFinishedSql } from '../../tracking/progress/sql.js';

/** SQL expressions for what an owner shares with a friend, a household or a share link. */
interface VisibilityGrant {
  ownerIdSql: string;
  /** A JSON array of categories. */
  categoriesSql: string;
  isFinishedIncludedSql: string;
}

/**
 * The visibility policy: whether a grant covers the item or creator `targetIdSql`. The outer
 * `follows` row is the owner's follow of that target, or NULL if they never followed it.
 * `targetIdSql` must not name `items` or `creators`, because the subqueries shadow those tables.
 */
export function createIsVisibleSql(
  grant: VisibilityGrant,
  targetIdSql = 'follows.target_id',
): string {
  return `(instr(${grant.categoriesSql}, '"' || ${createTargetCategorySql(targetIdSql)} || '"')
    AND follows.is_private IS NOT TRUE
    AND (${grant.isFinishedIncludedSql} OR NOT EXISTS (
      SELECT 1 FROM items INDEXED BY items_id_category
      WHERE items.id = ${targetIdSql} AND ${createIsFinishedSql(grant.ownerIdSql)})))`;
}

/** Applies the policy to one target, for a query that has no outer `follows` row. */
export function createIsTargetVisibleSql(
  grant: VisibilityGrant,
  targetIdSql: string,
  targetTypeSql = "'item'",
): string {
  return `(
    SELECT 1 FROM (SELECT 1)
    LEFT JOIN follows ON follows.user_id = ${grant.ownerIdSql}
      AND follows.target_type = ${targetTypeSql} AND follows.target_id = ${targetIdSql}
    WHERE ${createIsVisibleSql(grant, targetIdSql)})`;
}

/** The grant in the outer `friendships` row. */
export const FRIENDSHIP_GRANT: VisibilityGrant = {
  ownerIdSql: 'friendships.owner_id',
  categoriesSql: 'friendships.categories',
  isFinishedIncludedSql: 'friendships.is_finished_included',
};

/** What the user `ownerIdSql` shares with their household. */
export function createHouseholdGrant(ownerIdSql: string): VisibilityGrant {
  return { ownerIdSql, categoriesSql: `'["tv","movie"]'`, isFinishedIncludedSql: 'false' };
}

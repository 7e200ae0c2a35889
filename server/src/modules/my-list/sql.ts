/** `FROM` for follows joined with their target: `items` or `creators` is NULL, by `target_type`. */
export const FROM_FOLLOW_TARGETS_SQL = `FROM follows
  LEFT JOIN items INDEXED BY items_id_category
    ON follows.target_type = 'item' AND items.id = follows.target_id
  LEFT JOIN creators ON follows.target_type = 'creator' AND creators.id = follows.target_id`;

/** The category under which a row of `FROM_FOLLOW_TARGETS_SQL` is listed. */
export const FOLLOW_CATEGORY_SQL = `coalesce(items.category,
  CASE creators.kind WHEN 'author' THEN 'book' WHEN 'artist' THEN 'music' ELSE 'event' END)`;

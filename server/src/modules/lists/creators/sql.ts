/** `FROM` and `WHERE` for the items of `$creatorId`, joined with the `users` row of `$userId`. */
export const FROM_CREATOR_ITEMS_SQL = `FROM creator_items
  JOIN items ON items.id = creator_items.item_id
  JOIN users ON users.id = $userId
  WHERE creator_items.creator_id = $creatorId`;

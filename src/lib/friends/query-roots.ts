/** Its data is `Friend[]`. */
export const FRIENDS_QUERY_ROOT = 'friends';
/** Followed by the friend's id. Its data is `Friend`. */
export const FRIEND_QUERY_ROOT = 'friend';

import { Op, type WhereOptions } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { StoredRecommendation } from '../../../database/models/friends.js';
import { formatInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { PERSON_ATTRIBUTES, presentPerson } from '../../accounts/users/person.js';
import { getItemSummariesById } from '../../tracking/items/queries.js';
import type { Recommendation } from './schemas.js';

const MAX_NOTE_LINE_COUNT = 5;

/** Drops blank lines and joins those from `MAX_NOTE_LINE_COUNT` on, which bounds a card's height. */
function compactNote(note: string): string {
  const lines = note.split(/[\n\v\f\r\x85\u2028\u2029]/).filter((line) => line.trim() !== '');
  const lastLine = lines.splice(MAX_NOTE_LINE_COUNT - 1).join(' ');
  return [...lines, lastLine].join('\n').trimEnd();
}

/** Returns the viewer's undismissed recommendations that match `where`, newest first. */
export async function listRecommendations(
  database: Database,
  viewer: Viewer,
  where: WhereOptions<StoredRecommendation>,
  limit: number,
): Promise<Recommendation[]> {
  const rows = await database.models.Recommendation.findAll({
    where: { [Op.and]: [{ recipientId: viewer.userId, isDismissed: false }, where] },
    include: { association: 'sender', attributes: PERSON_ATTRIBUTES },
    order: [
      ['createdAt', 'DESC'],
      ['id', 'DESC'],
    ],
    limit,
  });
  const itemsById = await getItemSummariesById(
    database,
    viewer,
    rows.map(({ itemId }) => itemId),
  );
  return rows.flatMap(({ id, sender, itemId, note, isSeen, createdAt }) => {
    const item = itemsById.get(itemId);
    if (!item) return [];
    return {
      id,
      sender: presentPerson(sender),
      item,
      note: note && compactNote(note),
      isSeen,
      createdAt: formatInstant(createdAt),
    };
  });
}

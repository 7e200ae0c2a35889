import { col, Op } from 'sequelize';

import type { AppContext } from '../../context.js';
import type { User } from '../../database/models/accounts.js';
import type { Models } from '../../database/models/index.js';
import { leaveHousehold } from '../social/leave-household.js';

/** A mark that `userId` set for a co-viewer becomes that co-viewer's own. */
async function transferSharedMarks(models: Models, userId: string): Promise<void> {
  const values = { markedByUserId: col('user_id') };
  const where = { markedByUserId: { [Op.eq]: userId, [Op.ne]: col('user_id') } };
  await models.EpisodeMark.update(values, { where });
  await models.ItemMark.update(values, { where });
}

/** Deletes the user and, through cascading foreign keys, every row that belongs to them. */
export function deleteAccount(context: AppContext, { id, email }: User): Promise<void> {
  return context.database.runWriteTransaction(async () => {
    const { models } = context.database;
    await models.SignInToken.destroy({ where: { email } });
    await models.Invite.update({ email: null }, { where: { email } });
    await transferSharedMarks(models, id);
    await leaveHousehold(context, id);
    await models.User.destroy({ where: { id } });
  });
}

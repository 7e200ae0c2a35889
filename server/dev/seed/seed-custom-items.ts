import { randomUUID } from 'node:crypto';

import { putCustomItem } from '../../src/commands/tracking/edit-custom-items.js';
import { addDays, formatInstant } from '../../src/lib/time.js';
import type { CustomItemFields } from '../../src/modules/tracking/custom-items/schemas.js';
import type { SampleSeed } from './sample-seeder.js';

/** Gives Omar a book that no catalog lists, and one for which a match is offered. */
export async function seedCustomItems({
  context,
  today,
  getUser,
  getItemId,
}: SampleSeed): Promise<void> {
  const now = context.clock.getNow();
  const createItem = async (fields: CustomItemFields): Promise<string> => {
    const id = randomUUID();
    const mutation = { ...fields, mutationId: id, updatedAt: formatInstant(now) };
    await putCustomItem(context, { id, userId: getUser('plus').id }, mutation);
    return id;
  };

  await createItem({
    category: 'book',
    title: 'Ash and Oath',
    creatorName: 'Sunniva Marrack',
    date: addDays(today, 500),
    datePrecision: 'quarter',
  });
  await context.database.models.CustomItemMatch.create({
    customId: await createItem({ category: 'book', title: 'How rivers think' }),
    itemId: getItemId('how-rivers-think'),
    createdAt: now,
  });
}

import type { Database } from '../../../database/database.js';
import type { StoredImport } from '../../../database/models/imports.js';
import { HttpError } from '../../../http/errors.js';
import { listCandidates } from '../matching/queries.js';
import { getFollowChoices, type FollowChoices } from './follow-queries.js';
import type { FollowSelection } from './schemas.js';

type Choices = FollowChoices['choices'];

/** Returns the first of `requestedChoices` that are unselected and fit within the plan's limit. */
function listAddableChoices(
  { choices, availableCount }: FollowChoices,
  requestedChoices: Choices,
): Choices {
  const selectedCount = choices.filter(({ isSelected }) => isSelected).length;
  const remainingCount = Math.max((availableCount ?? Infinity) - selectedCount, 0);
  return requestedChoices.filter(({ isSelected }) => !isSelected).slice(0, remainingCount);
}

/** Also ends the recommendation, so that a later default never overrides the user's choice. */
async function setSelected(
  { models }: Database,
  importId: string,
  choices: Choices,
  isSelected: boolean,
): Promise<void> {
  const where = { importId, targetId: choices.map(({ targetId }) => targetId) };
  await models.ImportFollow.update({ isSelected, isRecommended: false }, { where });
}

/** Selects the recommended follows, or only that of `targetId`, as far as the limit allows. */
export async function setRecommendedFollows(
  database: Database,
  stored: StoredImport,
  targetId?: string,
): Promise<void> {
  const follows = await getFollowChoices(database, stored);
  const recommendedChoices = follows.choices.filter(
    (choice) => choice.isRecommended && (!targetId || choice.targetId === targetId),
  );
  await setSelected(database, stored.id, listAddableChoices(follows, recommendedChoices), true);
}

export async function saveFollowSelection(
  database: Database,
  stored: StoredImport,
  { targetId, isSelected }: FollowSelection,
): Promise<void> {
  const follows = await getFollowChoices(database, stored);
  const choices = follows.choices.filter((choice) =>
    targetId ? choice.targetId === targetId : choice.kind === 'titles',
  );
  if (targetId && choices.length === 0) {
    throw new HttpError('not_found', `Import ${stored.id} offers no follow of ${targetId}`);
  }
  const changedChoices = isSelected ? listAddableChoices(follows, choices) : choices;
  if (targetId && changedChoices.length === 0 && !choices[0]?.isSelected) {
    throw new HttpError('follow_limit_reached', 'selectedCount has reached availableCount');
  }
  await setSelected(database, stored.id, changedChoices, isSelected);
}

/** Records a problem for each of `offerIds`, whose follow the plan's limit refuses. */
export async function saveRefusedOffers(
  database: Database,
  userId: string,
  offerIds: number[],
): Promise<void> {
  if (offerIds.length === 0) return;
  const offers = await database.models.ImportFollow.findAll({
    where: { id: offerIds },
    include: { association: 'entry', attributes: ['fields'] },
  });
  const targets = await listCandidates(
    database,
    offers.map(({ targetId }) => targetId),
    userId,
  );
  const titlesById = new Map(targets.map(({ id, title }) => [id, title]));
  await database.models.ImportProblem.bulkCreate(
    offers.map(({ importId, entryId, targetId, entry }) => ({
      importId,
      entryId,
      reason: 'follow_limit_reached' as const,
      title: titlesById.get(targetId) ?? entry.fields.customItem?.title ?? null,
    })),
  );
}

/** Refuses the least preferred follows that a downgrade or newer follows have left no room for. */
export async function refuseExcessFollows(database: Database, stored: StoredImport): Promise<void> {
  const { choices, availableCount } = await getFollowChoices(database, stored);
  const excessChoices = choices
    .filter(({ isSelected }) => isSelected)
    .slice(availableCount ?? Infinity);
  await setSelected(database, stored.id, excessChoices, false);
  await saveRefusedOffers(
    database,
    stored.userId,
    excessChoices.map(({ id }) => id),
  );
}

import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import { listRestrictedCategories } from '../../../lib/release-preferences.js';
import { SETUP_STEPS, type SetupStep } from '../../../lib/user-enums.js';

/** Returns nothing once the user's setup is no longer pending. */
export async function listCompletedSetupSteps(
  { models }: Database,
  user: User,
): Promise<SetupStep[]> {
  if (!user.isSetupPending) return [];
  const where = { userId: user.id };
  const isCompletedByStep: Record<SetupStep, boolean> = {
    import: user.hasImported,
    release_preferences: listRestrictedCategories(user.releasePreferences).length > 0,
    event_location: (await models.EventLocation.count({ where })) > 0,
    household: (await models.HouseholdMember.count({ where })) > 0,
  };
  return SETUP_STEPS.filter((step) => isCompletedByStep[step]);
}

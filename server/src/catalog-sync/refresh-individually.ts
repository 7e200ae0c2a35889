import type { RefreshOutcome } from '../modules/catalog/refresh/service.js';

/** After this many failures in a row, the provider counts as down. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 2;

type Target = Pick<RefreshOutcome, 'targetId'>;
type FailedOutcome = Target & { status: 'failed' };

export function createFailedOutcome({ targetId }: Target): FailedOutcome {
  return { targetId, status: 'failed' };
}

/**
 * Refreshes the `targets` of a failed batch query one by one. Once the provider counts as down, the
 * rest fail without a request, so that an outage does not use up its quota.
 */
export async function refreshIndividually<Outcome extends { status: string }>(
  targets: Target[],
  refreshTarget: (targetId: string) => Promise<Outcome[]>,
): Promise<(Outcome | FailedOutcome)[]> {
  const outcomes: (Outcome | FailedOutcome)[] = [];
  for (const target of targets) {
    const failureCount =
      outcomes.length - 1 - outcomes.findLastIndex(({ status }) => status !== 'failed');
    if (failureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) outcomes.push(createFailedOutcome(target));
    else outcomes.push(...(await refreshTarget(target.targetId)));
  }
  return outcomes;
}

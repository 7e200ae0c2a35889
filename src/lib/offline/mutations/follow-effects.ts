import type { MutationDefinition, MutationTarget, Resources } from './definition';
import { followDefinition, type FollowMutation } from './follow';

/** Defines the effects of a mutation that changes the lists as the follows from `listFollows` would. */
export function createFollowEffects<Mutation extends MutationTarget>(
  listFollows: (mutation: Mutation) => FollowMutation[],
): Omit<MutationDefinition<Mutation>, 'send'> {
  const listOwnFollows = (mutation: Mutation): FollowMutation[] =>
    listFollows(mutation).filter(({ targetId }) => targetId === mutation.targetId);
  return {
    apply: {
      follow: (state, mutation) => applyFollows('follow', state, listOwnFollows(mutation)),
      upNext: (resource, mutation) => applyFollows('upNext', resource, listOwnFollows(mutation)),
      brief: (pages, mutation) => applyFollows('brief', pages, listFollows(mutation)),
      calendarMonth: (month, mutation) =>
        applyFollows('calendarMonth', month, listFollows(mutation)),
      myList: (list, mutation) => applyFollows('myList', list, listFollows(mutation)),
      widgetReleases: (releases, mutation) =>
        applyFollows('widgetReleases', releases, listFollows(mutation)),
    },
    getAffectedQueryKeys: (mutation) =>
      listFollows(mutation).flatMap(followDefinition.getAffectedQueryKeys),
  };
}

export function applyFollows<Name extends keyof Resources>(
  name: Name,
  resource: Resources[Name],
  follows: FollowMutation[],
): Resources[Name] {
  const applyFollow = followDefinition.apply[name];
  return follows.reduce((result, follow) => applyFollow?.(result, follow) ?? result, resource);
}

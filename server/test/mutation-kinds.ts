import fc from 'fast-check';

/** Whether `write` has the same effect whoever follows its item or is in a group for it. */
function isPersonal({ kind, fields }) {
  return kind === 'love' || fields.isPersonal === true;
}

/** An unmark for other people reverts only the marks that its user set, so it depends on their author. */
function isIndependentOfMarks({ kind, fields }) {
  // Only a mark that is set can be dated.
  if (kind === 'completionDate') return false;
  return fields.isDone !== false || (fields.isPersonal && !fields.memberIndexes);
}

function getMemberIds(memberIndexes, members) {
  return memberIndexes?.map((index) => members[index].id);
}

/** The last member is a managed user. */
const MEMBER_INDEXES = [0, 1, 2, 3];

const MARK_FIELDS = {
  isDone: fc.boolean(),
  isPersonal: fc.boolean(),
  memberIndexes: fc.oneof(fc.constant(undefined), fc.subarray(MEMBER_INDEXES, { minLength: 1 })),
};

/** Another user's love of a custom item is refused whether or not the item exists. */
function isIndependentOfExistence({ kind, userIndex }) {
  return kind === 'love' && userIndex !== 0;
}

const CUSTOM_ITEM_FIELDS = fc.record({
  category: fc.constantFrom('tv', 'book'),
  title: fc.constantFrom('Ash', 'Ember'),
  date: fc.constantFrom(null, '2027-03-01'),
  isSearchEnabled: fc.boolean(),
});

/**
 * Every kind of mutation, for the properties of Undo and replay.
 *
 * - `categories`: those of the items to which it applies. `custom` is a custom item of user 0.
 * - `fields`: generates the input of `createRequest`, which returns `[method, path, body]`.
 * - `isIndependent`: whether a later write to the same item would do the same without the mutation
 *   of user 0. Undo keeps what any other write did, so it cannot then equal no action.
 */
export const MUTATION_KINDS = {
  follow: {
    categories: ['tv', 'movie', 'book'],
    fields: fc.record({ isFollowed: fc.boolean() }),
    createRequest: (item, fields) => ['put', `/follows/item/${item.id}`, fields],
    isIndependent: isPersonal,
  },
  followOptions: {
    categories: ['tv', 'movie', 'book'],
    fields: fc.oneof(
      fc.record({ isMuted: fc.boolean() }),
      fc.record({ isPrivate: fc.boolean() }),
      fc.record({ alertMode: fc.constantFrom('episodes', 'premieres') }),
    ),
    createRequest: (item, fields) => ['patch', `/follows/item/${item.id}`, fields],
    isIndependent: isPersonal,
  },
  watchGroup: {
    categories: ['tv', 'movie'],
    fields: fc.record({ memberIndexes: fc.subarray(MEMBER_INDEXES) }),
    createRequest: (item, { memberIndexes }, members) => [
      'put',
      `/items/${item.id}/viewing-group`,
      { memberIds: getMemberIds(memberIndexes, members) },
    ],
    isIndependent: isPersonal,
  },
  episodeMarks: {
    categories: ['tv'],
    fields: fc.record({
      episodeIndexes: fc.subarray([0, 1, 2], { minLength: 1 }),
      ...MARK_FIELDS,
    }),
    createRequest: (item, { episodeIndexes, memberIndexes, ...fields }, members) => [
      'put',
      `/items/${item.id}/episode-marks`,
      {
        ...fields,
        episodeIds: episodeIndexes.map((index) => item.episodes[index].id),
        userIds: getMemberIds(memberIndexes, members),
      },
    ],
    isIndependent: isIndependentOfMarks,
  },
  itemMark: {
    categories: ['movie', 'book'],
    fields: fc.record(MARK_FIELDS),
    createRequest: (item, { memberIndexes, ...fields }, members) => [
      'put',
      `/items/${item.id}/mark`,
      { ...fields, userIds: getMemberIds(memberIndexes, members) },
    ],
    isIndependent: isIndependentOfMarks,
  },
  watchPromptAnswer: {
    categories: ['tv'],
    fields: fc.record({ episodeIndex: fc.nat(2), isWatched: fc.boolean(), isRepeat: fc.boolean() }),
    createRequest: (item, { episodeIndex, ...fields }) => {
      const { id: episodeId, airDate: providerDate } = item.episodes[episodeIndex];
      const body = { ...fields, episodeId, providerDate };
      return ['put', `/items/${item.id}/watch-prompt-answer`, body];
    },
    isIndependent: isIndependentOfMarks,
  },
  hide: {
    categories: ['tv', 'movie', 'book'],
    fields: fc.constant({}),
    createRequest: (item, fields) => ['put', `/items/${item.id}/hidden`, fields],
    isIndependent: () => true,
  },
  completionDate: {
    categories: ['tv', 'movie', 'book'],
    fields: fc.record({ date: fc.constantFrom('2026-06-01', '2027-01-20', null) }),
    createRequest: (item, fields) => ['put', `/items/${item.id}/completion-date`, fields],
    isIndependent: ({ kind, fields }) => kind !== 'completionDate' && fields.isDone !== false,
  },
  customItem: {
    categories: ['custom'],
    fields: CUSTOM_ITEM_FIELDS,
    createRequest: (item, fields) => ['put', `/custom-items/${item.id}`, fields],
    isIndependent: isIndependentOfExistence,
  },
  customItemUpdate: {
    categories: ['custom'],
    fields: CUSTOM_ITEM_FIELDS,
    createRequest: (item, fields) => ['patch', `/custom-items/${item.id}`, fields],
    isIndependent: isPersonal,
  },
  customItemDeletion: {
    categories: ['custom'],
    fields: fc.constant({}),
    createRequest: (item) => ['put', `/custom-items/${item.id}/deletion`, {}],
    isIndependent: isIndependentOfExistence,
  },
  customItemMatchAnswer: {
    categories: ['custom'],
    fields: fc.record({ isAccepted: fc.boolean() }),
    createRequest: (item, fields) => [
      'put',
      `/custom-items/${item.id}/match-answer`,
      { ...fields, itemId: item.matchId },
    ],
    isIndependent: isIndependentOfExistence,
  },
  love: {
    categories: ['tv', 'movie', 'book', 'custom'],
    fields: fc.record({ isLoved: fc.boolean() }),
    createRequest: (item, fields) => ['put', `/items/${item.id}/love`, fields],
    isIndependent: () => true,
  },
};

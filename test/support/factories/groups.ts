import type {
  GroupCandidate,
  GroupMember,
  Household,
  HouseholdItemPage,
  ItemLabel,
  MemberSet,
  MemberSetKind,
  Person,
  ReadingGroup,
  ReadingInvitation,
  ReadingOverview,
  ViewingGroup,
} from '@/lib/api/generated';

export function createMemberSet(
  kind: MemberSetKind,
  members: Person[],
  items: ItemLabel[] = [],
): MemberSet {
  const key = members
    .map(({ id }) => id)
    .sort()
    .join();
  return { key, kind, members, itemCount: items.length, previewItems: items };
}

/** The first of `people` is the owner. */
export function createHousehold(people: Person[], fields: Partial<Household> = {}): Household {
  return {
    id: 'household',
    name: 'Oak Lane',
    joinCode: 'ABC234',
    members: people.map((person, index) => ({ isManaged: false, ...person, isOwner: index === 0 })),
    blockedMembers: [],
    unfollowedItems: [],
    memberSets: [createMemberSet('everyone', people)],
    ...fields,
  };
}

export function createHouseholdItemPage(items: ItemLabel[]): HouseholdItemPage {
  return { items, totalCount: items.length, nextOffset: null };
}

function createGroupMember(person: Person): GroupMember {
  return { ...person, hasFinishedReading: false };
}

/** Returns a household member by default, who needs no consent. */
export function createGroupCandidate(
  person: Person,
  fields: Partial<GroupCandidate> = {},
): GroupCandidate {
  return {
    ...person,
    isHouseholdMember: true,
    isEligible: true,
    hasOutgoingConsent: false,
    hasIncomingConsent: false,
    invitationId: null,
    ...fields,
  };
}

export function createViewingGroup(
  people: Person[],
  fields: Partial<ViewingGroup> = {},
): ViewingGroup {
  return { kind: 'watch', members: people.map(createGroupMember), candidates: [], ...fields };
}

export function createReadingGroup(item: ItemLabel, people: Person[]): ReadingGroup {
  return { item, members: people.map(createGroupMember) };
}

export function createReadingInvitation(inviter: Person, item: ItemLabel): ReadingInvitation {
  return { id: 'invitation', inviter, item, memberCount: 1 };
}

export function createReadingOverview(fields: Partial<ReadingOverview> = {}): ReadingOverview {
  return { invitations: [], groups: [], ...fields };
}

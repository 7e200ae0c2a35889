import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { PeopleRail, PeopleRailTile, RAIL_AVATAR_SIZE } from '@/components/people/people-rail';
import { PersonAvatar } from '@/components/people/person-avatar';
import { IconCircle } from '@/components/ui/icon-circle';
import { useSheetValue } from '@/components/ui/use-sheet-value';
import type { Household, Person } from '@/lib/api/generated';
import { MAX_HOUSEHOLD_MEMBER_COUNT } from '@/lib/api/generated/constants.gen';
import { formatShortName } from '@/lib/format/friends';

import { AddMemberSheet } from './add-member-sheet';
import { ManagedUserSheet } from './managed-user-sheet';

interface HouseholdMembersProps {
  household: Household;
}

export function HouseholdMembers({ household }: HouseholdMembersProps): ReactElement {
  const navigation = useNavigation();
  const [isAdding, setIsAdding] = useState(false);
  const sheet = useSheetValue<Person>();

  return (
    <>
      <PeopleRail accessibilityLabel="Members">
        {household.members.map((member) => (
          <PeopleRailTile
            key={member.id}
            label={formatShortName(member)}
            accessibilityLabel={`${member.isManaged ? 'Profile' : 'Member'} ${member.displayName}`}
            onPress={() =>
              member.isManaged ? sheet.open(member) : navigation.navigate('HouseholdSettings')
            }
          >
            <PersonAvatar person={member} size={RAIL_AVATAR_SIZE} />
          </PeopleRailTile>
        ))}
        {household.members.length < MAX_HOUSEHOLD_MEMBER_COUNT && (
          <PeopleRailTile
            label="Add"
            accessibilityLabel="Add someone"
            onPress={() => setIsAdding(true)}
          >
            <IconCircle icon="plus" size={RAIL_AVATAR_SIZE} color="text" />
          </PeopleRailTile>
        )}
      </PeopleRail>
      <AddMemberSheet household={household} isOpen={isAdding} onClose={() => setIsAdding(false)} />
      {sheet.value && (
        <ManagedUserSheet managedUser={sheet.value} isOpen={sheet.isOpen} onClose={sheet.close} />
      )}
    </>
  );
}

import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { PeopleRail, PeopleRailTile, RAIL_AVATAR_SIZE } from '@/components/people/people-rail';
import { PersonAvatar } from '@/components/people/person-avatar';
import { Avatar } from '@/components/ui/avatar';
import { CheckCircle } from '@/components/ui/check-circle';
import type { Person } from '@/lib/api/generated';
import { formatShortName } from '@/lib/format/friends';
import { playSelectionHaptic } from '@/lib/haptics';

const BADGE_SIZE = 20;

interface ViewerPickerProps {
  members: Person[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function ViewerPicker({ members, selectedIds, onChange }: ViewerPickerProps): ReactElement {
  return (
    <PeopleRail accessibilityLabel="Who is watching">
      {members.map((member) => {
        const isChecked = selectedIds.includes(member.id);
        return (
          <PeopleRailTile
            key={member.id}
            label={formatShortName(member)}
            accessibilityLabel={member.displayName}
            isChecked={isChecked}
            onPress={() => {
              playSelectionHaptic();
              onChange(
                isChecked
                  ? selectedIds.filter((id) => id !== member.id)
                  : [...selectedIds, member.id],
              );
            }}
          >
            {isChecked ? (
              <View position="relative">
                <PersonAvatar person={member} size={RAIL_AVATAR_SIZE} />
                <View
                  position="absolute"
                  right={-6}
                  bottom={-4}
                  padding={2}
                  borderRadius="full"
                  backgroundColor="background"
                >
                  <CheckCircle isChecked size={BADGE_SIZE} />
                </View>
              </View>
            ) : (
              <Avatar name={member.displayName} size={RAIL_AVATAR_SIZE} isMuted />
            )}
          </PeopleRailTile>
        );
      })}
    </PeopleRail>
  );
}

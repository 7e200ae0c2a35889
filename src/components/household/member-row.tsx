import { useState, type ReactElement } from 'react';

import { ModerationSheet } from '@/components/moderation/moderation-sheet';
import { PersonRow } from '@/components/people/person-row';
import { useSession } from '@/hooks/use-session';
import { removeHouseholdMember, type HouseholdMember } from '@/lib/api/generated';
import { joinDetails } from '@/lib/format/text';

import { ManagedUserSheet } from './managed-user-sheet';

interface MemberRowProps {
  member: HouseholdMember;
  isRemovable: boolean;
}

export function MemberRow({ member, isRemovable }: MemberRowProps): ReactElement {
  const isCurrentUser = useSession().userId === member.id;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sheetProps = { isOpen: isSheetOpen, onClose: () => setIsSheetOpen(false) };
  const removal = {
    title: `Remove ${member.displayName}?`,
    description:
      'They leave the household and its groups, and keep their list and what they have watched. The join code changes.',
    sendRequest: removeHouseholdMember,
  };

  return (
    <>
      <PersonRow
        person={member}
        description={joinDetails(
          isCurrentUser && 'You',
          member.isOwner && 'Owner',
          member.isManaged && 'Profile',
        )}
        onPress={isCurrentUser ? undefined : () => setIsSheetOpen(true)}
      />
      {member.isManaged ? (
        <ManagedUserSheet managedUser={member} {...sheetProps} />
      ) : (
        <ModerationSheet
          person={member}
          description="Sees your shows and movies, except private ones."
          removal={isRemovable ? removal : undefined}
          {...sheetProps}
        />
      )}
    </>
  );
}

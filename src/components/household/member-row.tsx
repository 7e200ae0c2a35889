import { useState, type ReactElement } from 'react';

import { ModerationButtons } from '@/components/moderation/moderation-buttons';
import { Avatar } from '@/components/ui/avatar';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { useSession } from '@/hooks/use-session';
import { removeHouseholdMember, type HouseholdMember } from '@/lib/api/generated';
import { joinDetails } from '@/lib/format/text';

interface MemberRowProps {
  member: HouseholdMember;
  isRemovable: boolean;
}

export function MemberRow({ member, isRemovable }: MemberRowProps): ReactElement {
  const { client, userId } = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, displayName, isOwner } = member;
  const isCurrentUser = id === userId;
  const closeSheet = (): void => setIsSheetOpen(false);
  const removal = {
    title: `Remove ${displayName}?`,
    description:
      'They leave the household and its groups, and keep their list and what they have watched. The join code changes.',
    onRemove: () => removeHouseholdMember({ client, path: { id }, throwOnError: true }),
  };

  return (
    <>
      <SettingsRow
        leading={<Avatar name={displayName} />}
        label={displayName}
        description={joinDetails(isCurrentUser && 'You', isOwner && 'Owner')}
        onPress={isCurrentUser ? undefined : () => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={displayName}
        description="Sees your shows and movies, except private ones."
        onClose={closeSheet}
      >
        <ModerationButtons
          person={member}
          removal={isRemovable ? removal : undefined}
          onDone={closeSheet}
        />
      </Sheet>
    </>
  );
}

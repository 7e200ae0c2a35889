import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';

import { Icon } from '@/components/icons/icon';
import { ModerationSheet } from '@/components/moderation/moderation-sheet';
import { PersonRow } from '@/components/people/person-row';
import { Button } from '@/components/ui/button';
import { useSession } from '@/hooks/use-session';
import { useDeleteReadingInvitation } from '@/hooks/queries/use-viewing-groups';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { GroupMember, Person, ViewingGroup } from '@/lib/api/generated';

interface ReaderRowProps {
  member: GroupMember;
}

/** Another member's invitee need not be the user's friend, so this row offers Block and Report. */
function ReaderRow({ member }: ReaderRowProps): ReactElement {
  const isCurrentUser = useSession().userId === member.id;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { hasFinishedReading } = member;
  const rowProps = { person: member, description: hasFinishedReading ? 'Finished' : 'Reading' };
  const finishedIcon = hasFinishedReading && <Icon name="checkCircle" size={24} color="accent" />;
  if (isCurrentUser) return <PersonRow {...rowProps} label="You" trailing={finishedIcon} />;

  return (
    <>
      <PersonRow
        {...rowProps}
        trailing={
          <>
            {finishedIcon}
            <Icon name="more" size={24} color="textMuted" />
          </>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <ModerationSheet
        person={member}
        description="Sees your name in this group, and when you have finished."
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

interface InviteeRowProps {
  invitee: Person;
  invitationId: string;
}

function InviteeRow({ invitee, invitationId }: InviteeRowProps): ReactElement {
  const { mutate, isPending, error } = useDeleteReadingInvitation(invitationId);

  return (
    <PersonRow
      person={invitee}
      description={error ? getErrorMessage(error) : 'Invited'}
      control={
        <Button
          label="Cancel"
          accessibilityLabel={`Cancel the invitation to ${invitee.displayName}`}
          variant="plain"
          size="small"
          isLoading={isPending}
          onPress={mutate}
        />
      }
    />
  );
}

interface ReaderRowsProps {
  group: ViewingGroup;
}

/** The user and the other members of a reading group, then the people whom the user has invited to it. */
export function ReaderRows({ group }: ReaderRowsProps): ReactElement {
  const { userId } = useSession();
  const orderedMembers = [
    ...group.members.filter(({ id }) => id === userId),
    ...group.members.filter(({ id }) => id !== userId),
  ];

  return (
    <YStack>
      {orderedMembers.map((member) => (
        <ReaderRow key={member.id} member={member} />
      ))}
      {group.candidates.map(
        ({ invitationId, ...invitee }) =>
          invitationId !== null && (
            <InviteeRow key={invitee.id} invitee={invitee} invitationId={invitationId} />
          ),
      )}
    </YStack>
  );
}

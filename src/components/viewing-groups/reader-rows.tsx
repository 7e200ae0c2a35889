import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { SettingsRow } from '@/components/ui/settings-row';
import { useSession } from '@/hooks/use-session';
import { useDeleteReadingInvitation } from '@/hooks/use-viewing-groups';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { ViewingGroup } from '@/lib/api/generated';

const AVATAR_SIZE = 36;

interface InviteeRowProps {
  displayName: string;
  invitationId: string;
}

function InviteeRow({ displayName, invitationId }: InviteeRowProps): ReactElement {
  const { mutate, isPending, error } = useDeleteReadingInvitation(invitationId);

  return (
    <SettingsRow
      leading={<Avatar name={displayName} size={AVATAR_SIZE} />}
      label={displayName}
      description={error ? getErrorMessage(error) : 'Invited'}
      trailing={
        <Button
          label="Cancel"
          accessibilityLabel={`Cancel the invitation to ${displayName}`}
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

/** The members of a reading group, then the people whom the user has invited to it. */
export function ReaderRows({ group }: ReaderRowsProps): ReactElement {
  const { userId } = useSession();

  return (
    <YStack>
      {group.members.map(({ id, displayName, hasFinishedReading }) => (
        <SettingsRow
          key={id}
          leading={<Avatar name={displayName} size={AVATAR_SIZE} />}
          label={id === userId ? 'You' : displayName}
          trailing={
            hasFinishedReading ? (
              <Chip icon="check" label="Finished" tone="accent" />
            ) : (
              <Chip label="Reading" />
            )
          }
        />
      ))}
      {group.candidates.map(
        ({ id, displayName, invitationId }) =>
          invitationId !== null && (
            <InviteeRow key={id} displayName={displayName} invitationId={invitationId} />
          ),
      )}
    </YStack>
  );
}

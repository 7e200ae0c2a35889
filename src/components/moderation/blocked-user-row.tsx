import type { ReactElement } from 'react';

import { PersonAvatar } from '@/components/people/person-avatar';
import { Button } from '@/components/ui/button';
import { MetaLine } from '@/components/ui/meta-line';
import { RowCard } from '@/components/ui/row-card';
import { useUnblockUser } from '@/hooks/queries/use-moderation';
import type { Person } from '@/lib/api/generated';

interface BlockedUserRowProps {
  person: Person;
  onReport: () => void;
}

export function BlockedUserRow({ person, onReport }: BlockedUserRowProps): ReactElement {
  const { mutate, isPending, variables } = useUnblockUser();
  const { id, displayName } = person;

  return (
    <RowCard
      title={displayName}
      leading={<PersonAvatar person={person} />}
      hasWideControl
      control={
        <Button
          label="Unblock"
          variant="secondary"
          size="small"
          accessibilityLabel={`Unblock ${displayName}`}
          isLoading={isPending && variables.id === id}
          onPress={() => mutate(person)}
        />
      }
      onPress={onReport}
    >
      <MetaLine text="Report" isAccented />
    </RowCard>
  );
}

import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { SettingsRow } from '@/components/ui/settings-row';
import { useHasLargeText } from '@/hooks/use-layout';
import type { Person } from '@/lib/api/generated';

import { PersonAvatar } from './person-avatar';

export const ROW_AVATAR_SIZE = 36;

interface PersonRowProps extends Partial<ComponentProps<typeof SettingsRow>> {
  person: Person;
  /** A button after the name, or below it at large font sizes. */
  control?: ReactNode;
}

/** A `SettingsRow` with the avatar of `person`, labeled with their name by default. */
export function PersonRow({ person, control, ...rowProps }: PersonRowProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <>
      <SettingsRow
        leading={<PersonAvatar person={person} size={ROW_AVATAR_SIZE} />}
        label={person.displayName}
        trailing={hasLargeText ? undefined : control}
        {...rowProps}
      />
      {hasLargeText && control}
    </>
  );
}

import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { SettingsRow } from '@/components/ui/settings-row';
import { useHasLargeText } from '@/hooks/use-layout';
import type { Person } from '@/lib/api/generated';

export const ROW_AVATAR_SIZE = 36;

interface PersonRowProps extends Partial<ComponentProps<typeof SettingsRow>> {
  person: Person;
  /** A button after the name, or below it at large font sizes. */
  control?: ReactNode;
}

/** A `SettingsRow` with the avatar of `person`, labeled with their name by default. */
export function PersonRow({
  person: { displayName },
  control,
  ...rowProps
}: PersonRowProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <>
      <SettingsRow
        leading={<Avatar name={displayName} size={ROW_AVATAR_SIZE} />}
        label={displayName}
        trailing={hasLargeText ? undefined : control}
        {...rowProps}
      />
      {hasLargeText && control}
    </>
  );
}

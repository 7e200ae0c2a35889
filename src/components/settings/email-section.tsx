import type { ReactElement } from 'react';

import type { SheetOption } from '@/components/ui/option-sheet';
import { RowGroup } from '@/components/ui/panel';
import { SectionHeader } from '@/components/ui/section-header';
import { useCurrentUser, useUpdatePreferences } from '@/hooks/queries/use-current-user';
import type { DigestFrequency, FamilyChannel } from '@/lib/api/generated';

import { OptionRow } from './option-row';

const DIGEST_OPTIONS: SheetOption<DigestFrequency>[] = [
  { value: 'off', label: 'Off' },
  { value: 'weekly', label: 'Weekly', description: 'On Mondays' },
  { value: 'monthly', label: 'Monthly', description: 'On the 1st' },
];

const FAMILY_CHANNEL_OPTIONS: SheetOption<FamilyChannel>[] = [
  { value: 'push', label: 'Push' },
  { value: 'email', label: 'Email' },
  { value: 'both', label: 'Push and email' },
  { value: 'none', label: 'Off' },
];

export function EmailSection(): ReactElement {
  const user = useCurrentUser();
  const updatePreferences = useUpdatePreferences();
  return (
    <>
      <SectionHeader title="Email and family" />
      <RowGroup>
        <OptionRow
          label="Digest"
          description={`What’s coming up, sent to ${user.email} at your alert time. Skipped when nothing is due.`}
          options={DIGEST_OPTIONS}
          value={user.digest}
          onChange={(digest) => updatePreferences({ digest })}
        />
        <OptionRow
          label="Family alerts"
          description="When your household adds a show or movie."
          options={FAMILY_CHANNEL_OPTIONS}
          value={user.familyChannel}
          onChange={(familyChannel) => updatePreferences({ familyChannel })}
        />
      </RowGroup>
    </>
  );
}

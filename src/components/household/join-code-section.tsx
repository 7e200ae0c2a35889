import type { ReactElement } from 'react';

import { ConfirmActionRow } from '@/components/ui/confirm-action-row';
import { RowGroup } from '@/components/ui/panel';
import { SectionHeader } from '@/components/ui/section-header';
import { SettingsRow } from '@/components/ui/settings-row';
import { useReplaceJoinCode } from '@/hooks/queries/use-household';
import { useJoinCodeSharing } from './use-join-code-sharing';
import type { Household } from '@/lib/api/generated';
import { MAX_HOUSEHOLD_MEMBER_COUNT } from '@/lib/api/generated/constants.gen';

import { JoinCodeText } from './join-code-text';

interface JoinCodeSectionProps {
  household: Household;
  isOwner: boolean;
}

export function JoinCodeRows({ household }: Pick<JoinCodeSectionProps, 'household'>): ReactElement {
  const { copyJoinCode, shareJoinCode } = useJoinCodeSharing(household);

  return (
    <>
      <SettingsRow
        icon="copy"
        label="Copy"
        trailing={<JoinCodeText joinCode={household.joinCode} />}
        onPress={copyJoinCode}
      />
      <SettingsRow icon="share" label="Send to someone" trailing={null} onPress={shareJoinCode} />
    </>
  );
}

export function JoinCodeSection({ household, isOwner }: JoinCodeSectionProps): ReactElement {
  const replaceJoinCode = useReplaceJoinCode(household.joinCode);

  return (
    <>
      <SectionHeader
        title="Join code"
        description={`Anyone with the code can join, up to ${MAX_HOUSEHOLD_MEMBER_COUNT} people.`}
      />
      <RowGroup>
        <JoinCodeRows household={household} />
        {isOwner && (
          <ConfirmActionRow
            icon="refresh"
            label="Replace the code"
            title="Replace the code?"
            description="The old code stops working. Everyone listed under Members stays. Anyone hidden from you by a block is removed."
            confirmLabel="Replace"
            mutation={replaceJoinCode}
          />
        )}
      </RowGroup>
    </>
  );
}

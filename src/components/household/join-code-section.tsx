import type { ReactElement } from 'react';

import { ConfirmActionRow } from '@/components/ui/confirm-action-row';
import { RowGroup } from '@/components/ui/panel';
import { SectionHeader } from '@/components/ui/section-header';
import { SettingsRow } from '@/components/ui/settings-row';
import { Text } from '@/components/ui/text';
import { useReplaceJoinCode } from '@/hooks/use-household';
import { useJoinCodeSharing } from '@/hooks/use-join-code-sharing';
import type { Household } from '@/lib/api/generated';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/metrics';

interface JoinCodeSectionProps {
  household: Household;
  isOwner: boolean;
}

export function JoinCodeSection({ household, isOwner }: JoinCodeSectionProps): ReactElement {
  const { copyJoinCode, shareJoinCode } = useJoinCodeSharing(household);
  const replaceJoinCode = useReplaceJoinCode();

  return (
    <>
      <SectionHeader
        title="Join code"
        description="Anyone with the code can join, up to 10 people."
      />
      <RowGroup>
        <SettingsRow
          icon="copy"
          label="Copy"
          trailing={
            <Text variant="code" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {household.joinCode}
            </Text>
          }
          onPress={copyJoinCode}
        />
        <SettingsRow icon="share" label="Send to someone" trailing={null} onPress={shareJoinCode} />
        {isOwner && (
          <ConfirmActionRow
            icon="refresh"
            label="Replace the code"
            title="Replace the code?"
            description="The old code stops working. The members listed here stay, and anyone else in the household, such as someone hidden by a block, is removed."
            confirmLabel="Replace"
            mutation={replaceJoinCode}
          />
        )}
      </RowGroup>
    </>
  );
}

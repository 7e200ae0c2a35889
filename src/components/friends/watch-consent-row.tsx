import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ToggleRow } from '@/components/ui/settings-row';
import { Text } from '@/components/ui/text';
import type { Friend } from '@/lib/api/generated';
import { formatShortName, formatTogetherConsent, formatTogetherStatus } from '@/lib/format/friends';

interface WatchConsentRowProps {
  friend: Friend;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** Ending mutual consent separates the two in their groups for good, so it asks first. */
export function WatchConsentRow({
  friend,
  isChecked,
  onChange,
}: WatchConsentRowProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const name = formatShortName(friend);
  const hasFriendConsent = friend.incomingSettings.isTogetherEnabled;

  function withdrawConsent(): void {
    setIsConfirming(false);
    onChange(false);
  }

  return (
    <>
      <ToggleRow
        label="Watch Together"
        description={formatTogetherStatus(name, isChecked, hasFriendConsent)}
        isChecked={isChecked}
        onChange={isChecked && hasFriendConsent ? () => setIsConfirming(true) : onChange}
      />
      <Text variant="meta">
        {`When you watch a title together, one mark counts for both of you. ${formatTogetherConsent(name)}`}
      </Text>
      <ConfirmSheet
        isOpen={isConfirming}
        title={`Stop watching with ${name}?`}
        description="Everything you watch together ends, unless you share a household. You each keep what you have already marked as watched."
        confirmLabel="Turn off Watch Together"
        isDestructive
        onConfirm={withdrawConsent}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { SettingsRow, ToggleRow } from '@/components/ui/settings-row';
import { useGroupExitConfirmation } from '@/components/viewing-groups/use-group-exit-confirmation';
import { useFollowActions } from '@/hooks/use-follow-actions';
import {
  type FollowOptions,
  type FollowTarget,
  getTargetName,
  isItem,
} from '@/lib/offline/follow-target';

interface FollowControlProps {
  target: FollowTarget & FollowOptions;
}

export function DetailsFollowButton({ target }: FollowControlProps): ReactElement {
  const { followTarget, unfollowTarget } = useFollowActions(target);
  const { runAfterConfirmation, confirmationSheet } = useGroupExitConfirmation(target.id);
  if (!target.isFollowed) return <Button label="Follow" icon="plus" onPress={followTarget} />;

  return (
    <>
      <Button
        label="Following"
        icon="check"
        variant="secondary"
        accessibilityLabel={`Following. Unfollow ${getTargetName(target)}`}
        onPress={() => runAfterConfirmation('Unfollow', unfollowTarget)}
      />
      {confirmationSheet}
    </>
  );
}

interface FollowMenuRowsProps extends FollowControlProps {
  onClose: () => void;
}

/** The follow options in the overflow sheet of a details page. */
export function FollowMenuRows({ target, onClose }: FollowMenuRowsProps): ReactElement {
  const { followTarget, unfollowTarget, setOptions } = useFollowActions(target);
  const { runAfterConfirmation, confirmationSheet } = useGroupExitConfirmation(target.id);

  const isAlwaysPrivate = isItem(target) && target.customItem !== undefined;
  const privacyRow = !isAlwaysPrivate && (
    <ToggleRow
      icon="eyeOff"
      label="Keep private"
      description="Hidden from friends, household and shared links."
      isChecked={target.isPrivate}
      onChange={(isPrivate) =>
        isPrivate
          ? runAfterConfirmation('Keep private', () => setOptions({ isPrivate }))
          : setOptions({ isPrivate })
      }
    />
  );

  if (!target.isFollowed) {
    return (
      <>
        <SettingsRow
          icon="plus"
          label="Follow"
          description="Then you can mute it or keep it private."
          trailing={null}
          onPress={followTarget}
        />
        {target.isPrivate && privacyRow}
      </>
    );
  }
  return (
    <>
      <ToggleRow
        icon="bellOff"
        label="Mute alerts"
        description="It stays in your brief and list."
        isChecked={target.isMuted}
        onChange={(isMuted) => setOptions({ isMuted })}
      />
      {privacyRow}
      <SettingsRow
        icon="minus"
        label="Unfollow"
        isDestructive
        trailing={null}
        onPress={() =>
          runAfterConfirmation('Unfollow', () => {
            onClose();
            unfollowTarget();
          })
        }
      />
      {confirmationSheet}
    </>
  );
}

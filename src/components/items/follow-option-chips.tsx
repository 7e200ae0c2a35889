import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import type { AlertMode } from '@/lib/api/generated';
import type { FollowOptions } from '@/lib/offline/follow-target';

const ALERT_MODE_LABELS: Partial<Record<AlertMode, string>> = {
  premieres: 'Premieres only',
  season_complete: 'Whole seasons',
};

interface FollowOptionChipsProps {
  options: FollowOptions;
}

export function FollowOptionChips({ options }: FollowOptionChipsProps): ReactElement {
  const alertModeLabel = ALERT_MODE_LABELS[options.alertMode];
  return (
    <>
      {alertModeLabel && !options.isMuted ? <Chip icon="bell" label={alertModeLabel} /> : null}
      {options.isMuted && <Chip icon="bellOff" label="Muted" />}
      {options.isPrivate && <Chip icon="eyeOff" label="Private" />}
    </>
  );
}

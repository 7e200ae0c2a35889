import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import type { FollowOptions } from '@/lib/offline/follow-target';

interface FollowOptionChipsProps {
  options: FollowOptions;
}

export function FollowOptionChips({ options }: FollowOptionChipsProps): ReactElement {
  return (
    <>
      {options.isMuted && <Chip icon="bellOff" label="Muted" />}
      {options.isPrivate && <Chip icon="eyeOff" label="Private" />}
    </>
  );
}

import type { ReactElement } from 'react';

import { IconCircle } from './icon-circle';

interface CheckCircleProps {
  isChecked: boolean;
  size?: number;
}

/** The indicator only. Wrap it, or its row, in a `Pressable` with a `role` and `aria-checked`. */
export function CheckCircle({ isChecked, size = 34 }: CheckCircleProps): ReactElement {
  return isChecked ? (
    <IconCircle icon="check" size={size} color="onAccent" fill="accent" />
  ) : (
    <IconCircle size={size} fill="control" />
  );
}

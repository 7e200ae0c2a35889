import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/metrics';

interface JoinCodeTextProps {
  joinCode: string;
}

/** Screen readers spell it out. */
export function JoinCodeText({ joinCode }: JoinCodeTextProps): ReactElement {
  return (
    <Text
      variant="code"
      aria-label={Array.from(joinCode).join(' ')}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    >
      {joinCode}
    </Text>
  );
}

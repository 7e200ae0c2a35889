import type { ComponentProps, ReactElement } from 'react';

import { Text } from '@/components/ui/text';

// The width of a word of eleven letters at font scale 1.
const LONG_WORD_WIDTH = 85;

interface TileTitleProps extends ComponentProps<typeof Text> {
  tileWidth: number;
}

/** Stops following the font scale where a long word would break across lines. */
export function TileTitle({ tileWidth, ...textProps }: TileTitleProps): ReactElement {
  const maxFontScale = Math.max(1, tileWidth / LONG_WORD_WIDTH);
  return <Text variant="label" maxFontSizeMultiplier={maxFontScale} {...textProps} />;
}

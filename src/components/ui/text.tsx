import type { ReactElement, Ref } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useColors } from '@/hooks/use-colors';
import type { ColorName } from '@/lib/theme/colors';
import { FONT_FAMILIES, type FontName } from '@/lib/theme/fonts';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/metrics';

const { regular, medium, semibold, bold, extrabold, mono } = FONT_FAMILIES;

export const TEXT_STYLES = StyleSheet.create({
  title: { fontFamily: extrabold, fontSize: 28, lineHeight: 32, letterSpacing: -0.5 },
  section: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  number: { fontFamily: bold, fontSize: 22, lineHeight: 26, fontVariant: ['tabular-nums'] },
  rowTitle: { fontFamily: semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  rowLabel: { fontFamily: medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 18, letterSpacing: -0.1 },
  meta: { fontFamily: regular, fontSize: 13, lineHeight: 18, fontVariant: ['tabular-nums'] },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  chip: { fontFamily: semibold, fontSize: 12, lineHeight: 16, fontVariant: ['tabular-nums'] },
  code: { fontFamily: mono, fontSize: 17, lineHeight: 24, letterSpacing: 2 },
});

type TextVariant = keyof typeof TEXT_STYLES;

// Headings grow less than body text, so that a title stays larger than a section heading.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: COMPACT_MAX_FONT_SCALE,
  section: 1.65,
};

type TextLayoutProps = Pick<TextStyle, 'textAlign' | 'flex' | 'flexShrink'>;

interface TextProps extends NativeTextProps, TextLayoutProps {
  variant?: TextVariant;
  /** Defaults to `textMuted` for the `meta` variant and to `text` for the others. */
  color?: ColorName;
  /** Overrides the variant's font. */
  font?: FontName;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  color = variant === 'meta' ? 'textMuted' : 'text',
  font,
  textAlign,
  flex,
  flexShrink,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign, flex, flexShrink },
        font && { fontFamily: FONT_FAMILIES[font] },
        style,
      ]}
      {...textProps}
    />
  );
}

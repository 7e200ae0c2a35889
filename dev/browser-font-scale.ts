import type { ForwardRefRenderFunction } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  return {
    ...props,
    style: [
      props.style,
      fontSize !== undefined && { fontSize: fontSize * multiplier },
      lineHeight !== undefined && { lineHeight: lineHeight * multiplier },
    ],
  };
}

/**
 * Simulates a phone's text size setting in react-native-web, which always reports a `fontScale` of
 * 1 and ignores the font scaling props. Call it before the first render.
 */
export function simulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });

  for (const component of [Text, TextInput]) {
    const render: ForwardRefRenderFunction<unknown, TextProps> = Reflect.get(component, 'render');
    const renderScaled: typeof render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
    Reflect.set(component, 'render', renderScaled);
  }
}

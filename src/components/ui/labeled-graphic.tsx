import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

interface LabeledGraphicProps {
  label: string;
  style?: ViewStyle;
  children: ReactNode;
}

/** Adds `label` to what screen readers say for the row or tile that contains the graphic. */
export function LabeledGraphic({ label, style, children }: LabeledGraphicProps): ReactElement {
  // A view with only a role and a label would be flattened, and the label lost.
  return (
    <View collapsable={false} role="img" aria-label={label} style={style}>
      {children}
    </View>
  );
}

import 'react-native-svg';

// Phosphor's per-icon modules are TypeScript source that passes className to Svg.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}

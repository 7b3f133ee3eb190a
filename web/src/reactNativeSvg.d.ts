import type { SvgProps as NativeSvgProps } from 'react-native-svg/lib/typescript/elements/Svg';

// The package's web declarations omit `SvgProps`, which lucide's icon props extend.
declare module 'react-native-svg' {
  export type SvgProps = NativeSvgProps;
}

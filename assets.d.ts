declare module '*.svg' {
  import type { ComponentType } from 'react';
  import type { SvgProps } from 'react-native-svg';

  const SvgImage: ComponentType<SvgProps>;
  export default SvgImage;
}

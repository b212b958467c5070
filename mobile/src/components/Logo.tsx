import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';
import { logoSvg } from '../theme/logo';

export function Logo({ size }: { size: number }): ReactElement {
  return <SvgXml xml={logoSvg} width={size} height={size} />;
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

/** Import each one by itself, from `lucide-react-native/icons/<name>`, to keep the rest out of the bundle. */
export type Glyph = LucideIcon;

interface Props {
  icon: Glyph;
  tone?: Tone;
  size?: number;
  /** For an icon that says something which no text beside it does. */
  label?: string;
}

export function Icon({ icon: Shape, tone = 'accent', size = 20, label }: Props): ReactElement {
  const theme = useTheme();
  return (
    <View {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}>
      <Shape color={theme[tone]} size={size} />
    </View>
  );
}

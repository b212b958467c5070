import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';

interface Props {
  value: number;
  /** The scale, shared by bars that are to be compared. Below 0, a line marks where bars start. */
  min?: number;
  max: number;
  color: string;
  thick?: boolean;
}

/** A horizontal bar for a value that is written out beside it. */
export function ValueBar({ value, min = 0, max, color, thick }: Props): ReactElement {
  const styles = useStyles();
  const share = (length: number): `${number}%` => `${Math.round((length * 1000) / (max - min || 1)) / 10}%`;
  const place = { left: share(Math.min(value, 0) - min), width: share(Math.abs(value)), backgroundColor: color };
  return (
    <View aria-hidden style={[styles.track, thick && styles.thick]}>
      {value !== 0 && <View style={[styles.bar, place]} />}
      {min < 0 && <View style={[styles.zero, { left: share(-min) }]} />}
    </View>
  );
}

/** The key to a colour of a bar or chart. */
export function Dot({ color }: { color: string }): ReactElement {
  return <View style={[useStyles().dot, { backgroundColor: color }]} />;
}

const useStyles = themedStyles((theme) => ({
  track: { height: 6, borderRadius: space.xs, backgroundColor: theme.hairline },
  thick: { height: space.md },
  bar: { position: 'absolute', top: 0, bottom: 0, minWidth: 2, borderRadius: space.xs },
  zero: { position: 'absolute', top: -3, bottom: -3, width: 1, backgroundColor: theme.border },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
}));

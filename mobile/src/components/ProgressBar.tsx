import type { ReactElement } from 'react';
import { View } from 'react-native';
import { brand, radius } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';

export function ProgressBar({
  percent,
  label,
  color = brand.orange,
}: {
  percent: number;
  label: string;
  color?: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.bar}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: theme.track },
}));

import { LinearGradient } from 'expo-linear-gradient';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';

interface Props extends ViewProps {
  /** The lighter ground of figures and totals. */
  raised?: boolean;
  /** No padding, for content that reaches the edge. */
  bare?: boolean;
}

export function Card({ raised, bare, style, children, ...props }: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View {...props} style={[styles.card, !bare && styles.padded, style]}>
      {raised && <LinearGradient colors={theme.raised} style={StyleSheet.absoluteFill} />}
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divided} />;
}

/** A card of rows with hairlines between them. */
export function CardList({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card bare style={styles.list}>
      {(Children.toArray(children) as ReactElement[]).filter(Boolean).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
  list: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  divided: { borderTopWidth: 1, borderColor: theme.hairline },
}));

import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { size, space } from '../theme/tokens';

export const ColumnWidth = createContext<number>(size.readable);

/** Keeps its content within the screen's margins, and to a readable width in the middle of a wide window. */
export function Column({ style, ...props }: ViewProps): ReactElement {
  const maxWidth = useContext(ColumnWidth);
  return <View {...props} style={[styles.column, { maxWidth }, style]} />;
}

const styles = StyleSheet.create({ column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg } });

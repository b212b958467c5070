import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, statusColors } from '../theme/tokens';

/** The colour of a request status or project stage, to go beside its name. */
export function StatusDot({ status }: { status: keyof typeof statusColors }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: statusColors[status] }]} />;
}

const styles = StyleSheet.create({ dot: { width: space.md, height: space.md, borderRadius: radius.pill } });

import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { space, type Space } from '../theme/tokens';

interface Props extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes an equal share of its parent's free room. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, justify, grow, style, ...props }: Props): ReactElement {
  return (
    <View
      {...props}
      style={[
        { rowGap: space[gap], columnGap: space[gap], alignItems: align, justifyContent: justify },
        grow && styles.grow,
        style,
      ]}
    />
  );
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...props }: Props & { wrap?: boolean }): ReactElement {
  return <Stack {...props} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({ grow: { flex: 1 }, row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Text } from './Text';

function initialsOf(name: string): string {
  const [first = '', ...rest] = name.split(' ');
  return [first, rest.at(-1) ?? ''].map(([letter = '']) => letter.toUpperCase()).join('');
}

export function Avatar({ name, large }: { name: string; large?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, large && styles.large]}>
      <Text variant={large ? 'strong' : 'tag'} allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  avatar: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: theme.track,
  },
  large: { width: 44, height: 44 },
}));

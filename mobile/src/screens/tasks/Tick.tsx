import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { brand, radius, size } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

const RING = 26;

interface Props {
  label: string;
  isDone: boolean;
  onPress(): unknown;
}

/** A round checkbox that starts a row. Its target reaches into the card's margin, so that the ring lines up with the text. */
export function Tick({ label, isDone, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-label={label} aria-checked={isDone} onPress={onPress} style={styles.target}>
      <View style={[styles.ring, isDone && styles.done]}>
        {isDone && <Icon icon={Check} tone="onFill" size={16} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  target: {
    width: size.touch,
    minHeight: size.touch,
    marginLeft: (RING - size.touch) / 2,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: RING,
    height: RING,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: theme.border,
  },
  done: { borderColor: brand.orange, backgroundColor: brand.orange },
}));
